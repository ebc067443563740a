/* global beforeEach */
const { configure } = require('@testing-library/react-native');

// These libraries have native code, and each ships its own mock of it.
require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

configure({ asyncUtilTimeout: 20_000 });

// React's development build captures a stack trace for each element, and jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

beforeEach(() => {
  // Synchronization updates screens between test steps, outside of act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
