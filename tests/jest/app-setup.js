/* global beforeEach */
const { configure } = require('@testing-library/react-native');

// These libraries have native code, and each ships its own mock of it.
require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // Synchronization updates screens between test steps, outside of act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
