const ReactNativeEnvironment = require(
  require('@react-native/jest-preset/jest-preset').testEnvironment,
);

/**
 * Tests get a copy of `process.env`, so only the environment can change the
 * time zone.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone = 'Africa/Nairobi') => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone();
  }
};
