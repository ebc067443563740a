const { createNodeProject } = require('../jest/node-project');

// Separate from `npm test`, because it waits minutes for the server's real timeouts.
module.exports = {
  ...createNodeProject('crash', ['<rootDir>/tests/crash/recovery.crash.ts']),
  rootDir: '../..',
  testTimeout: 600_000,
};
