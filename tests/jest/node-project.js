const ESM_ONLY_PACKAGES = [
  'nanoid',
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
    transform: { '\\.(m?js|tsx?)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ESM_ONLY_PACKAGES.join('|')})/)`],
  };
};
