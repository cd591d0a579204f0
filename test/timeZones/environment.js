const { testEnvironment } = require('jest-expo/ios/jest-preset');

const { TestEnvironment } = require(testEnvironment);

/** A test's `process.env` is a copy, and Node changes the time zone only through the original. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
