const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  #timers = [];

  constructor(config, context) {
    super(config, context);
    // Saved before jest-expo stubs the fetch API, so that setup.ts can restore it.
    this.global.nodeFetchApi = { fetch, Headers, Request, Response };
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.#timers.push(timer);
      return timer;
    };
  }

  /** Firebase Auth never clears the 30 s timeout of a failed request, which keeps Jest running. */
  async teardown() {
    this.#timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
