import type { DeviceLocale } from '../interfaces/DeviceLocale';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';
import type { Language } from './resources';

/** Formats dates, times and amounts for display. */
export interface Formatter
  extends DateFormatter, NumberFormatter, Pick<DeviceLocale, 'firstWeekday' | 'uses24HourClock'> {
  language: Language;
}

/** Words follow `language`; field order, separators and the clock follow `deviceLocale`. */
export function createFormatter(language: Language, deviceLocale: DeviceLocale): Formatter {
  return {
    language,
    firstWeekday: deviceLocale.firstWeekday,
    uses24HourClock: deviceLocale.uses24HourClock,
    ...createDateFormatter(language, deviceLocale),
    ...createNumberFormatter(deviceLocale),
  };
}
