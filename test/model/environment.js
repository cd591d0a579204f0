const fastCheck = require('fast-check');
const { testEnvironment } = require('jest-expo/ios/jest-preset');

const { TestEnvironment } = require(testEnvironment);

/** fast-check ships only as an ES module, which Node can load and Jest's sandbox cannot. */
module.exports = class FastCheckEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.fastCheck = fastCheck;
  }
};
