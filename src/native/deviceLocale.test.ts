import { getCountry, getCurrencies } from 'react-native-localize';

import { getDeviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(() => 'DE'),
  getCurrencies: jest.fn(() => ['EUR', 'JPY']),
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'ja-JP' }],
  getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
  uses24HourClock: () => true,
  usesMetricSystem: () => true,
}));

test('reads the preferred language and the regional settings', () => {
  expect(getDeviceLocale()).toEqual({
    languageTag: 'de-DE',
    currency: 'EUR',
    decimalSeparator: ',',
    groupingSeparator: '.',
    usesMetricSystem: true,
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test('starts the week on Saturday in Egypt', () => {
  getCountry.mockReturnValueOnce('EG');

  expect(getDeviceLocale().firstWeekday).toBe(6);
});

test('defaults to USD in a region without a currency', () => {
  getCurrencies.mockReturnValueOnce([]);

  expect(getDeviceLocale().currency).toBe('USD');
});
