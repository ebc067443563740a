const { SANDBOX_INJECTED_GLOBALS } = require('./sandbox-globals');

const ESM_ONLY_PACKAGES = ['nanoid', 'd3-', 'lucide-react-native', 'react-error-boundary', 'jotai'];

/** Returns a jest project that runs React Native code under the jest-expo preset of one platform. */
exports.createAppProject = function createAppProject(displayName, { preset, ...options }) {
  const { transformIgnorePatterns } = require(`jest-expo/${preset}/jest-preset`);
  const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;
  const transformer = ['<rootDir>/tests/jest/app-transformer.js', { platform: preset }];
  return {
    displayName,
    preset: `jest-expo/${preset}`,
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    sandboxInjectedGlobals: SANDBOX_INJECTED_GLOBALS,
    setupFilesAfterEnv: ['<rootDir>/tests/jest/app-setup.js'],
    ...options,
  };
};
