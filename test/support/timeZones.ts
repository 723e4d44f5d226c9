/** Defined by `test/setup/TimeZoneEnvironment.js`. */
declare function setProcessTimeZone(timeZone?: string): void;

/** One zone far on each side of UTC, and one with European daylight-saving rules. */
export const TEST_TIME_ZONES = ['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'];

/** Sets the zone of `Date` and `Intl` until the current test ends. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}

export function resetTimeZone(): void {
  setProcessTimeZone();
}
