import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

import { FALLBACK_CURRENCY } from '../domain/budget/currencies';
import { getFirstWeekday } from '../domain/weeks';
import type { DeviceLocale } from '../interfaces/DeviceLocale';

export function getDeviceLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    currency: getCurrencies()[0] ?? FALLBACK_CURRENCY,
    ...getNumberFormatSettings(),
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
    // Neither Hermes nor react-native-localize reports the first weekday.
    firstWeekday: getFirstWeekday(getCountry()),
  };
}
