import { memoize } from 'es-toolkit';
import { getTimeZone } from 'react-native-localize';

import type { Clock } from '../interfaces/Clock';

/** Near the end of the range that Hermes caches, so that no earlier lookup is likely to cover it. */
const UNCACHED_INSTANT = new Date('2037-12-01T00:00:00Z');

/**
 * Hermes caches the UTC offset, and React Native does not reset it when the device changes zone.
 * Hermes detects the change itself on a cache miss.
 */
function refreshUtcOffset(): void {
  UNCACHED_INSTANT.getTimezoneOffset();
}

/**
 * Hermes on iOS rejects some names that a device reports, such as `Asia/Kolkata` and `US/Pacific`,
 * until a formatter has had that zone as its default. Returns `deviceZoneName`.
 */
function registerDeviceZone(deviceZoneName: string): string {
  new Intl.DateTimeFormat();
  return deviceZoneName;
}

export function createSystemClock(): Clock {
  const registerZoneOnce = memoize(registerDeviceZone);
  let lastTimeZone = getTimeZone();

  return {
    getTimeZone: () => registerZoneOnce(getTimeZone()),
    getCurrentTime() {
      const timeZone = getTimeZone();
      if (timeZone !== lastTimeZone) {
        lastTimeZone = timeZone;
        refreshUtcOffset();
      }
      return new Date();
    },
  };
}
