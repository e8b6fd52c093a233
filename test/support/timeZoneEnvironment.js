const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in the `timeZone` of its options. A test cannot set it, as its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
