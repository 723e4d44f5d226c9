import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { buildBudgetItem } from '../../test/builders/events';
import { createTestContext } from '../../test/support/createTestContext';
import { readAllPages } from '../../test/support/eventListing';
import { seedRate } from '../../test/support/rates';
import { seedEvent } from '../../test/support/seedData';
import { seedActivity } from '../../test/support/trips';
import { EVENT_LISTS } from '../domain/events/event';
import { parseSearchQuery } from '../domain/search';
import { loadInsights } from '../services/insights/loadInsights';
import { getMonthlyBudgetUsage } from './repositories/monthlyBudgetRepository';

// Each test compares the app with `sumItems`, a model that shares no code with it.

const RUN_PARAMETERS = { seed: 20270402, numRuns: 25 };
const CURRENCIES = ['GBP', 'JPY', 'KWD'];
const AMOUNT_FIELDS = ['budgetMinor', 'actualMinor'];
const DATES = ['2026-12-31', '2027-01-01', '2027-03-30', '2027-04-02'];
/** Matches every generated event, which gives each activity its own card. */
const SEARCH = parseSearchQuery('event');

// The amounts are small enough for the model to multiply them exactly as doubles.
const amountArbitrary = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 1000000 }));
const rateAmountArbitrary = fc.integer({ min: 1, max: 20000 });
const eventFields = {
  date: fc.constantFrom(...DATES),
  items: fc.array(
    fc.record({
      currency: fc.constantFrom(...CURRENCIES),
      budgetMinor: amountArbitrary,
      actualMinor: fc.option(amountArbitrary),
    }),
    { maxLength: 4 },
  ),
};
const ratesArbitrary = fc.constantFrom(...CURRENCIES).chain(targetCurrency =>
  fc.uniqueArray(
    fc.record({
      sourceCurrency: fc.constantFrom(...CURRENCIES.filter(code => code !== targetCurrency)),
      sourceMinor: rateAmountArbitrary,
      targetCurrency: fc.constant(targetCurrency),
      targetMinor: rateAmountArbitrary,
    }),
    { selector: rate => rate.sourceCurrency, maxLength: 2 },
  ),
);
const eventsArbitrary = fc.array(
  fc.record({
    ...eventFields,
    list: fc.constantFrom(...EVENT_LISTS),
    rates: ratesArbitrary,
    activities: fc.array(fc.record(eventFields), { maxLength: 3 }),
  }),
  { minLength: 1, maxLength: 6 },
);

/** Sums one field of the items of `event` and its activities, in or converted to `currency`. */
function sumItems(event, currency, field) {
  const items = [event, ...event.activities].flatMap(member => member.items);
  return sumBy(CURRENCIES, itemCurrency => {
    const total = sumBy(items, item => (item.currency === itemCurrency ? (item[field] ?? 0) : 0));
    const rate = event.rates.find(({ sourceCurrency }) => sourceCurrency === itemCurrency);
    const amount = rate ? Math.round((total * rate.targetMinor) / rate.sourceMinor) : total;
    return (rate?.targetCurrency ?? itemCurrency) === currency ? amount : 0;
  });
}

function sumEvents(events, { list, datePrefix = '' }, currency, field) {
  const matches = events.filter(event => event.list === list && event.date.startsWith(datePrefix));
  return sumBy(matches, event => sumItems(event, currency, field));
}

/** Makes each activity an event of its own, with the list and the rates of its trip. */
function separateActivities(events) {
  return events.flatMap(event =>
    [event, ...event.activities].map(member => ({ ...event, ...member, activities: [] })),
  );
}

function getAmount(totals, currency, field) {
  return totals.find(total => total.currency === currency)?.[field] ?? 0;
}

/** Resolves with `event`, with the id of each saved row. */
async function seedGeneratedEvent(context, event) {
  const toDraft = ({ date, items }) => ({
    title: 'Event',
    date,
    budgetItems: items.map(buildBudgetItem),
  });
  const id = await seedEvent(context, { ...toDraft(event), list: event.list });
  const activities = [];
  for (const activity of event.activities) {
    activities.push({ ...activity, id: await seedActivity(context, id, toDraft(activity)) });
  }
  for (const rate of event.rates) {
    await seedRate(context, id, rate);
  }
  return { ...event, id, activities };
}

/** Runs `checkCurrency` for each currency of each generated set of events. */
async function assertProperty(checkCurrency) {
  const context = await createTestContext();
  const property = fc.asyncProperty(eventsArbitrary, async generatedEvents => {
    await context.database.deleteFrom('event').execute();
    const events = [];
    for (const event of generatedEvents) {
      events.push(await seedGeneratedEvent(context, event));
    }
    for (const currency of CURRENCIES) {
      await checkCurrency(context, events, currency);
    }
  });
  await fc.assert(property, RUN_PARAMETERS);
}

describe.each([
  ['without a search', null, events => events],
  ['under a search', SEARCH, separateActivities],
])('%s', (_name, search, listCardEvents) => {
  test('each card agrees with the budget items', () =>
    assertProperty(async (context, events, currency) => {
      const [page] = await readAllPages(context, { list: null, search });

      expect(page.events).toHaveLength(listCardEvents(events).length);
      for (const event of listCardEvents(events)) {
        const { costTotals } = page.events.find(card => card.id === event.id);
        expect(AMOUNT_FIELDS.map(field => getAmount(costTotals, currency, field))).toEqual(
          AMOUNT_FIELDS.map(field => sumItems(event, currency, field)),
        );
      }
    }));

  test('each month header agrees with the budget items', () =>
    assertProperty(async (context, events, currency) => {
      const [page] = await readAllPages(context, { list: null, search });

      for (const { month, totals } of page.months) {
        for (const [list, field] of [
          ['went', 'actualMinor'],
          ['want', 'budgetMinor'],
        ]) {
          expect(getAmount(totals, currency, field)).toBe(
            sumEvents(listCardEvents(events), { list, datePrefix: month }, currency, field),
          );
        }
      }
    }));
});

test.each([
  [2027, '2027'],
  ['allTime', ''],
])('the totals of Insights for %s agree with the budget items', (period, datePrefix) =>
  assertProperty(async (context, events, selectedCurrency) => {
    const insights = await loadInsights(context, { period, currency: selectedCurrency }, 2027);

    for (const list of EVENT_LISTS) {
      expect(AMOUNT_FIELDS.map(field => insights[`${list}Totals`][field])).toEqual(
        AMOUNT_FIELDS.map(field =>
          sumEvents(events, { list, datePrefix }, insights.currency, field),
        ),
      );
    }
  }),
);

test('the genres of Insights count each actual once', () =>
  assertProperty(async (context, events, currency) => {
    const insights = await loadInsights(context, { period: 'allTime', currency }, 2027);

    expect(sumBy(insights.genres, genre => genre.actualMinor)).toBe(
      sumEvents(separateActivities(events), { list: 'went' }, insights.currency, 'actualMinor'),
    );
  }));

test('the monthly budget agrees with the budget items', () =>
  assertProperty(async ({ database }, events, currency) => {
    const monthEvents = events.filter(event => event.date.startsWith('2027-03'));
    const actuals = monthEvents.map(event => sumItems(event, currency, 'actualMinor'));
    const unpaidAmounts = monthEvents
      .filter(event => event.list === 'want')
      .map(
        event =>
          sumItems(event, currency, 'budgetMinor') - sumItems(event, currency, 'actualMinor'),
      );

    const usage = await getMonthlyBudgetUsage(database, { amountMinor: 1, currency }, '2027-03');

    expect(usage.spent.amountMinor).toBe(sum(actuals));
    expect(usage.planned.amountMinor).toBe(sum(unpaidAmounts.filter(amount => amount > 0)));
  }));
