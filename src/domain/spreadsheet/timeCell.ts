import type { LocalTime } from '../dates';
import { localTimeSchema } from '../validation';

const DAY_PERIOD_PATTERN = /^午[前後]|[ap]\.?m\.?$/i;
const RANGE_SEPARATOR_PATTERN = /[-–—~〜]/;
const ALL_DAY_PATTERN = /^(?:all.day|終日)$/i;
/** `19:30`, `19:30:00`, `19.30`, `19時30分` or `19時`. */
const CLOCK_PATTERN = /^(\d{1,2})(?:[:.](\d{2})(?::[\d.]+)?|時(?:(\d{1,2})分)?)?$/;
const LATE_HOUR_PATTERN = /^2[4-9](?=[:時])/;

/** Leaves `7-9pm` whole, because only one of its ends says whether it is before noon. */
export function splitTimeRange(cell: string): { startText: string; endText: string } {
  const [startText = '', endText = ''] = cell
    .normalize('NFKC')
    .replace(ALL_DAY_PATTERN, '')
    .split(RANGE_SEPARATOR_PATTERN)
    .map(text => text.trim());
  const isAmbiguous =
    endText !== '' && DAY_PERIOD_PATTERN.test(startText) !== DAY_PERIOD_PATTERN.test(endText);
  return isAmbiguous ? { startText: cell, endText: '' } : { startText, endText };
}

/** Accepts the 12-hour and the 24-hour clock, and drops seconds. Returns null for other text. */
export function parseTimeCell(cell: string): LocalTime | null {
  const text = cell.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace('時半', ':30');
  const dayPeriod = DAY_PERIOD_PATTERN.exec(text)?.[0];
  const match = CLOCK_PATTERN.exec(text.replace(DAY_PERIOD_PATTERN, ''));
  if (!match) {
    return null;
  }
  let hour = Number(match[1]);
  if (dayPeriod && hour <= 12) {
    hour = (hour % 12) + (/p|後/.test(dayPeriod) ? 12 : 0);
  }
  const minute = match[2] ?? match[3] ?? '';
  const time = `${String(hour).padStart(2, '0')}:${minute.padStart(2, '0')}`;
  return localTimeSchema.safeParse(time).data ?? null;
}

/** Converts the hours 24 to 29, with which Japanese listings write the night after a date. */
export function wrapLateHour(cell: string): { timeText: string; isNextDay: boolean } {
  const text = cell.normalize('NFKC');
  const timeText = text.replace(LATE_HOUR_PATTERN, hour => String(Number(hour) - 24));
  return { timeText, isNextDay: timeText !== text };
}
