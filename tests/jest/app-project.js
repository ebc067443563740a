/** Returns a jest project that runs React Native code under the jest-expo preset of one platform. */
exports.createAppProject = function createAppProject(displayName, { preset, testMatch }) {
  return { displayName, testMatch, preset: `jest-expo/${preset}` };
};
