const { TestEnvironment } = require('jest-environment-node');

/** Adds `setTimeZone`, because assigning to a test's own copy of `process.env` has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  defaultTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = this.defaultTimeZone;
  }
};
