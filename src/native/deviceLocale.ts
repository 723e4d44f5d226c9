import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

import { FALLBACK_CURRENCY } from '../domain/budget/currencies';
import type { DeviceLocale } from '../interfaces/DeviceLocale';

/** From CLDR's week data. Neither Hermes nor react-native-localize reports the first weekday. */
const SUNDAY_FIRST_REGIONS = [
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH',
  'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
].flatMap(regionCodes => regionCodes.split(' '));

export function getDeviceLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    currency: getCurrencies()[0] ?? FALLBACK_CURRENCY,
    ...getNumberFormatSettings(),
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
    firstWeekday: SUNDAY_FIRST_REGIONS.includes(getCountry()) ? 'sunday' : 'monday',
  };
}
