import type { WeekdayIndex } from '../domain/weeks';

/** The device's language and region settings. */
export interface DeviceLocale {
  /** BCP 47 tag of the preferred language, such as `en-GB`. */
  languageTag: string;
  /** ISO 4217 code of the region's currency. */
  currency: string;
  decimalSeparator: string;
  groupingSeparator: string;
  usesMetricSystem: boolean;
  uses24HourClock: boolean;
  firstWeekday: WeekdayIndex;
}
