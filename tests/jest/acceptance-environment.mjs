import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';

let serverModule;

/** Provides the server from outside the React Native sandbox, where Node's modules and `fetch` are the real ones. */
export default class AcceptanceEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    serverModule ??= await tsImport('../acceptance/support/server-module.mts', import.meta.url);
    this.global.serverModule = serverModule;
    this.global.nodeFetch = fetch;
  }
}
