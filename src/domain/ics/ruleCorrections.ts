import type ICAL from 'ical.js';

/** False for a rule whose dates ical.js computes incorrectly and `isRuleDate` cannot correct. */
export function isSupportedRule({ freq, parts }: ICAL.Recur): boolean {
  const { BYDAY, BYMONTH, BYMONTHDAY, BYSETPOS, BYWEEKNO } = parts;
  const hasOneMonthPeriod = freq === 'MONTHLY' || (freq === 'YEARLY' && BYMONTH?.length === 1);
  const supportsSetPosition = hasOneMonthPeriod && !(BYDAY && BYMONTHDAY);
  const hasTwoDigitOrdinal = BYDAY?.some(weekday => /\d\d/.test(weekday));
  return Boolean(freq) && !BYWEEKNO && !hasTwoDigitOrdinal && (!BYSETPOS || supportsSetPosition);
}

/**
 * Rejects the dates that ical.js generates although `rule` excludes them. It moves a day that the
 * month lacks into the next month, and ignores BYSETPOS beside BYMONTHDAY.
 */
export function isRuleDate(
  { freq, parts }: ICAL.Recur,
  start: ICAL.Time,
  time: ICAL.Time,
): boolean {
  const { BYDAY, BYMONTH, BYMONTHDAY = [start.day], BYSETPOS, BYYEARDAY } = parts;
  if (BYMONTH && !BYMONTH.includes(time.month)) {
    return false;
  }
  const selectsMonthDays = (freq === 'MONTHLY' || freq === 'YEARLY') && !BYDAY && !BYYEARDAY;
  if (!selectsMonthDays) {
    return true;
  }
  const dayCount = time.endOfMonth().day;
  const days = BYMONTHDAY.map(day => (day < 0 ? dayCount + day + 1 : day))
    .filter(day => day >= 1 && day <= dayCount)
    .sort((firstDay, secondDay) => firstDay - secondDay);
  const selectedDays = BYSETPOS?.map(position => days.at(position > 0 ? position - 1 : position));
  return (selectedDays ?? days).includes(time.day);
}
