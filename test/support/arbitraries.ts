import fc from 'fast-check';

import { BUDGET_CATEGORIES, getMaxAmountMinor } from '../../src/domain/budget/budgetItem';
import { CURRENCY_CODES } from '../../src/domain/budget/currencies';
import { addDaysToDate, MAX_DATE, MIN_DATE } from '../../src/domain/dates';
import { EVENT_LISTS } from '../../src/domain/events/event';
import { BUILT_IN_GENRES } from '../../src/domain/genres/builtInGenres';

const SPECIAL_CHARACTERS = Array.from('"\'\\\n\r\0\u2028\uFEFF%# 夏🎆\ud83c');
/** The length limits of names, titles and destinations. */
const BOUNDARY_LENGTHS = [30, 100, 200];

const characterArbitrary = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...SPECIAL_CHARACTERS),
);
const shortTextArbitrary = fc.string({ unit: characterArbitrary });
const nameArbitrary = shortTextArbitrary.map(text => `${text}x${text}`);
const timeArbitrary = fc.constantFrom('00:00', '19:30', '23:59');

const textArbitrary = fc.oneof(
  { weight: 3, arbitrary: nameArbitrary },
  fc
    .constantFrom(...BOUNDARY_LENGTHS)
    .chain(length => fc.string({ unit: characterArbitrary, minLength: length, maxLength: length })),
);

const dateArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.nat(90).map(dayCount => addDaysToDate('2026-12-01', dayCount)) },
  fc.constantFrom(MIN_DATE, '2028-02-29', '2199-11-30', MAX_DATE),
);

const amountArbitrary = fc.constantFrom(...CURRENCY_CODES).chain(currency =>
  fc.record({
    currency: fc.constant(currency),
    minor: fc.integer({ min: 1, max: getMaxAmountMinor(currency) }),
  }),
);

const budgetItemArbitrary = amountArbitrary.chain(({ currency, minor }) =>
  fc.record({
    category: fc.constantFrom(...BUDGET_CATEGORIES),
    label: shortTextArbitrary,
    budgetMinor: fc.constantFrom(0, minor),
    actualMinor: fc.constantFrom(null, 0, minor),
    currency: fc.constant(currency),
  }),
);

const destinationArbitrary = fc.record({
  name: nameArbitrary,
  query: shortTextArbitrary,
  address: fc.option(shortTextArbitrary),
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

/** A value of every kind that a user can enter. Each action uses those that it needs. */
export const userInputArbitrary = fc.record({
  text: textArbitrary,
  notes: textArbitrary,
  list: fc.constantFrom(...EVENT_LISTS),
  date: dateArbitrary,
  endOffsetDays: fc.option(fc.nat(40)),
  time: timeArbitrary,
  endTime: fc.option(timeArbitrary),
  genreId: fc.option(fc.constantFrom(...BUILT_IN_GENRES.map(genre => genre.id))),
  isEnabled: fc.boolean(),
  scope: fc.constantFrom('thisOne', 'allFuture'),
  tagNames: fc.array(nameArbitrary, { maxLength: 3 }),
  photoCount: fc.nat(2),
  budgetItems: fc.array(budgetItemArbitrary, { maxLength: 3 }),
  destinations: fc.array(destinationArbitrary, { maxLength: 3 }),
  amounts: fc.tuple(amountArbitrary, amountArbitrary),
  rule: fc.record({
    freq: fc.constantFrom('weekly', 'monthly', 'yearly'),
    interval: fc.integer({ min: 4, max: 12 }),
    repeatBy: fc.constantFrom('dayOfMonth', 'weekday', 'lastWeekday'),
    until: fc.constantFrom(null, '2027-12-31'),
  }),
});
