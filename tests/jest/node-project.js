const { SANDBOX_INJECTED_GLOBALS } = require('./sandbox-globals');

const ESM_ONLY_PACKAGES = [
  'nanoid',
  'unpdf',
  'fontkit',
  'brotli',
  'dfa',
  'unicode-properties',
  'unicode-trie',
  'linebreak',
  '@noble',
  'd3-shape',
  'd3-path',
];

/** Returns a jest project for tests that run on Node without React Native. */
exports.createNodeProject = function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    sandboxInjectedGlobals: SANDBOX_INJECTED_GLOBALS,
    // unpdf exports this entry for `import` only, and jest loads it with `require`.
    moduleNameMapper: { '^unpdf/pdfjs$': '<rootDir>/node_modules/unpdf/dist/pdfjs.mjs' },
    transform: { '\\.([cm]?js|tsx?)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ESM_ONLY_PACKAGES.join('|')})/)`],
  };
};
