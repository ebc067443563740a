const { availableParallelism } = require('node:os');
const { createAppProject } = require('./tests/jest/app-project');
const { createNodeProject } = require('./tests/jest/node-project');

module.exports = {
  testTimeout: 120_000,
  // The default leaves one of two cores idle, and on many cores exceeds PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '2GB',
  globalSetup: '<rootDir>/tests/jest/set-time-zone.js',
  projects: [
    createNodeProject('domain', ['<rootDir>/packages/**/*.test.ts']),
    createNodeProject('server', ['<rootDir>/apps/server/**/*.test.ts']),
    createNodeProject('system', ['<rootDir>/tests/!(acceptance)/**/*.test.ts']),
    createAppProject('ios', { preset: 'ios', testMatch: ['<rootDir>/apps/mobile/**/*.test.{ts,tsx}'] }),
    createAppProject('android', { preset: 'android', testMatch: ['<rootDir>/apps/mobile/**/*.test.{ts,tsx}'] }),
    createAppProject('acceptance', {
      preset: 'ios',
      testMatch: ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'],
      testEnvironment: '<rootDir>/tests/jest/acceptance-environment.mjs',
    }),
  ],
};
