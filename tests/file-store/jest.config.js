const { createNodeProject } = require('../jest/node-project');

// Separate from `npm test`, because it needs SeaweedFS's `weed` on PATH.
module.exports = {
  ...createNodeProject('s3', ['<rootDir>/tests/file-store/s3.contract.ts']),
  rootDir: '../..',
  testTimeout: 60_000,
};
