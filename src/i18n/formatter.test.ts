import { buildDeviceLocale } from '../../test/support/createTestDependencies';
import { setTimeZone, TEST_TIME_ZONES } from '../../test/support/timeZones';
import { CURRENCY_CODES } from '../domain/budget/currencies';
import { BUILT_IN_GENRES } from '../domain/genres/builtInGenres';
import { createFormatter } from './formatter';

const britishFormatter = createFormatter('en', buildDeviceLocale());
const americanFormatter = createFormatter(
  'en',
  buildDeviceLocale({ languageTag: 'en-US', uses24HourClock: false }),
);
const japaneseFormatter = createFormatter('ja', buildDeviceLocale({ languageTag: 'ja-JP' }));
const germanFormatter = createFormatter(
  'en',
  buildDeviceLocale({ languageTag: 'de-DE', decimalSeparator: ',', groupingSeparator: '.' }),
);

describe('dates', () => {
  test('requests the Gregorian calendar in a region that defaults to another', () => {
    const formatConstructor = jest.spyOn(Intl, 'DateTimeFormat');

    createFormatter('en', buildDeviceLocale({ languageTag: 'th-TH' })).formatYear(2026);

    expect(formatConstructor).toHaveBeenLastCalledWith('en-TH-u-ca-gregory', expect.anything());
  });

  test.each([
    ['formatDate', ['Sat 28 Nov', 'Sat, Nov 28', '11月28日(土)']],
    ['formatDateWithYear', ['Sat 28 Nov 2026', 'Sat, Nov 28, 2026', '2026年11月28日(土)']],
    [
      'formatFullDate',
      ['Saturday 28 November 2026', 'Saturday, November 28, 2026', '2026年11月28日(土)'],
    ],
    ['formatWeekdayInitial', ['S', 'S', '土']],
  ])('%s follows the locale', (method, expectedTexts) => {
    const texts = [britishFormatter, americanFormatter, japaneseFormatter].map(formatter =>
      formatter[method]('2026-11-28'),
    );

    expect(texts).toEqual(expectedTexts);
  });

  test.each([
    [null, ['Sat 14 Nov', 'Sat, Nov 14', '11月14日(土)']],
    ['2026-11-14', ['Sat 14 Nov', 'Sat, Nov 14', '11月14日(土)']],
    ['2026-11-15', ['14–15 Nov', 'Nov 14–15', '11月14日〜15日']],
    ['2026-12-02', ['14 Nov – 2 Dec', 'Nov 14 – Dec 2', '11月14日〜12月2日']],
  ])('formats the range from 2026-11-14 to %s', (endDate, expectedTexts) => {
    const texts = [britishFormatter, americanFormatter, japaneseFormatter].map(formatter =>
      formatter.formatDateRange('2026-11-14', endDate),
    );

    expect(texts).toEqual(expectedTexts);
  });

  test('shows both years of a range that spans a new year', () => {
    expect(britishFormatter.formatDateRange('2026-12-30', '2027-01-02')).toBe(
      '30 Dec 2026 – 2 Jan 2027',
    );
  });

  test('shows the year of a range once', () => {
    expect(americanFormatter.formatDateRangeWithYear('2026-11-14', '2026-11-15')).toBe(
      'Nov 14–15, 2026',
    );
  });

  test('names months in the language of the app, not of the device', () => {
    expect(germanFormatter.formatMonthYear('2026-10')).toBe('October 2026');
  });

  test('abbreviates the month beside its year', () => {
    expect(britishFormatter.formatShortMonthYear('2026-11')).toBe('Nov 2026');
  });

  test('numbers months from 1', () => {
    expect(britishFormatter.formatMonthName(1, 'long')).toBe('January');
  });

  test('uses the number as the narrow name of a Japanese month', () => {
    expect(japaneseFormatter.formatMonthName(11, 'narrow')).toBe('11');
  });

  test.each(TEST_TIME_ZONES)('keeps the calendar date in %s', timeZone => {
    setTimeZone(timeZone);

    expect(britishFormatter.formatDate('2027-06-01')).toBe('Tue 1 Jun');
  });

  test('formats a time on a 24-hour clock', () => {
    expect(britishFormatter.formatTime('00:05')).toBe('00:05');
  });

  test('formats a time on a 12-hour clock', () => {
    expect(americanFormatter.formatTime('19:30')).toMatch(/^7:30\sPM$/);
  });

  test('shows noon as 12 in a region whose default clock has 24 hours', () => {
    const formatter = createFormatter('en', buildDeviceLocale({ uses24HourClock: false }));

    expect(formatter.formatTime('12:30')).toMatch(/^12:30\spm$/);
  });
});

describe('money', () => {
  test.each([
    [8500, 'JPY', '¥8,500'],
    [1999, 'EUR', '€19.99'],
    [5, 'USD', '$0.05'],
    [99_999_999, 'KWD', 'KWD\u00a099,999.999'],
  ])('formats %i %s as %s', (minor, currency, expectedText) => {
    expect(britishFormatter.formatMoney(minor, currency)).toBe(expectedText);
  });

  test('gives no two currencies the same symbol', () => {
    const symbols = new Set(CURRENCY_CODES.map(britishFormatter.getCurrencySymbol));

    expect(symbols.size).toBe(CURRENCY_CODES.length);
  });

  test.each([
    [1900, '+¥1,900'],
    [-1500, '−¥1,500'],
    [0, '¥0'],
  ])('signs the difference %i as %s', (minor, expectedText) => {
    expect(britishFormatter.formatSignedMoney(minor, 'JPY')).toBe(expectedText);
  });

  test('uses the separators of the device', () => {
    expect(germanFormatter.formatAmount(123450, 'EUR')).toBe('1.234,50');
  });

  test('omits grouping from an editable amount', () => {
    expect(germanFormatter.formatEditableAmount(123450, 'EUR')).toBe('1234,50');
  });
});

describe('names', () => {
  test('translates a built-in genre', () => {
    expect(japaneseFormatter.formatGenreName(BUILT_IN_GENRES[0])).toBe('コンサート');
  });

  test('does not translate a user genre', () => {
    expect(japaneseFormatter.formatGenreName({ id: 'user-genre', name: 'Concert' })).toBe(
      'Concert',
    );
  });

  test.each([
    ['yearly', 1, 'Every year'],
    ['weekly', 2, 'Every 2 weeks'],
  ])('describes a %s rule with interval %i', (freq, interval, expectedText) => {
    expect(britishFormatter.formatRecurrenceRule({ freq, interval })).toBe(expectedText);
  });
});
