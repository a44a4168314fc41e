const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's HTTP client, which jest-expo replaces with a stub, for setup.ts to restore. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworkGlobals = {
      fetch,
      FormData,
      Headers,
      Request,
      Response,
      URL,
      URLSearchParams,
    };
    // Expo patches this class in place, so it gets a subclass and Node's stays intact.
    this.global.FormData = class extends FormData {};
  }
};
