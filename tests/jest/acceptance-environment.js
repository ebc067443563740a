const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { tsImport } = require('tsx/esm/api');

let serverModule;

/** Loads the server outside the React Native sandbox, where Node's modules and `fetch` are the real ones. */
module.exports = class AcceptanceEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    serverModule ??= await tsImport('../acceptance/support/server-module.ts', __filename);
    this.global.serverModule = serverModule;
    this.global.nodeFetch = fetch;
  }
};
