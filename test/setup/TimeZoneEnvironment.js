const { TestEnvironment } = require('jest-environment-node');

/** Not UTC, so that code which confuses local and UTC dates fails by default. */
const DEFAULT_TIME_ZONE = 'Asia/Tokyo';

function setProcessTimeZone(timeZone = DEFAULT_TIME_ZONE) {
  process.env.TZ = timeZone;
}

/** Tests receive a copy of `process.env`, so only the environment can change the real `TZ`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setProcessTimeZone();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }
};
