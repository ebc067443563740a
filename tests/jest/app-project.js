const ESM_ONLY_PACKAGES = ['nanoid', 'd3-', 'lucide-react-native', 'react-error-boundary', 'jotai'];

/** Returns a jest project that runs React Native code under the jest-expo preset of one platform. */
exports.createAppProject = function createAppProject(displayName, { preset, ...options }) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${preset}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;
  const transformer = [babelJest, { ...babelOptions, presets: ['babel-preset-expo'] }];
  return {
    displayName,
    preset: `jest-expo/${preset}`,
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/jest/app-setup.js'],
    ...options,
  };
};
