import { findBuiltInGenre, type Genre } from '../domain/genres/genre';
import type { RecurrenceRule } from '../domain/recurrence/rule';
import type { DeviceLocale } from '../interfaces/DeviceLocale';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { i18n } from './instance';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';
import type { Language } from './resources';

/** Formats dates, times and amounts for display. */
export interface Formatter
  extends DateFormatter, NumberFormatter, Pick<DeviceLocale, 'firstWeekday' | 'uses24HourClock'> {
  language: Language;
  /** Translates the name of a built-in genre, and returns that of a user genre unchanged. */
  formatGenreName: (genre: Pick<Genre, 'id' | 'name'>) => string;
  /** `Every year` or `Every 2 weeks` */
  formatRecurrenceRule: (rule: Pick<RecurrenceRule, 'freq' | 'interval'>) => string;
}

/** Words follow `language`; field order, separators and the clock follow `deviceLocale`. */
export function createFormatter(language: Language, deviceLocale: DeviceLocale): Formatter {
  const t = i18n.getFixedT(language, ['common', 'genres']);

  return {
    language,
    firstWeekday: deviceLocale.firstWeekday,
    uses24HourClock: deviceLocale.uses24HourClock,
    ...createDateFormatter(language, deviceLocale),
    ...createNumberFormatter(deviceLocale),
    formatGenreName: ({ id, name }) => {
      const builtInGenre = findBuiltInGenre(id);
      return builtInGenre ? t(`genres:builtIn.${builtInGenre.name}`) : name;
    },
    formatRecurrenceRule: ({ freq, interval }) =>
      interval === 1 ? t(`repeatEvery.${freq}`) : t(`repeatInterval.${freq}`, { interval }),
  };
}
