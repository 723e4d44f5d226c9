import { buildBudgetItem } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { buildFilter, readAllPages, seedNumberedEvents } from '../../../test/support/eventListing';
import { explainQueries } from '../../../test/support/queryInspection';
import { seedEvent } from '../../../test/support/seedData';
import { parseSearchQuery } from '../../domain/search';
import { selectEvents } from '../eventSelection';
import { listMonthEvents } from './monthSummaryRepository';
import { updateSettings } from './settingsRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function buildMayEvent(overrides = {}) {
  const budgetItems = [
    buildBudgetItem({ budgetMinor: 8000, actualMinor: 8500 }),
    buildBudgetItem({ budgetMinor: 2000, actualMinor: null }),
  ];
  return { date: '2026-05-31', budgetItems, ...overrides };
}

function buildMaySummary(eventCount, actualMinor, budgetMinor = 0) {
  return { month: '2026-05', eventCount, totals: [{ currency: 'JPY', actualMinor, budgetMinor }] };
}

async function readFirstPageMonths(filterOverrides = {}) {
  const [firstPage] = await readAllPages(context, filterOverrides);
  return firstPage.months;
}

test.each([
  ['actuals in Went', 'went', buildMaySummary(1, 8500)],
  ['budgets in Want', 'want', buildMaySummary(1, null, 10000)],
  ['Went actuals apart from Want budgets in both lists', null, buildMaySummary(2, 8500, 10000)],
])('totals %s', async (_name, list, expectedSummary) => {
  await seedEvent(context, buildMayEvent({ list: 'went' }));
  await seedEvent(context, buildMayEvent({ list: 'want' }));

  expect(await readFirstPageMonths({ list })).toEqual([expectedSummary]);
});

test('never adds different currencies', async () => {
  const budgetItems = [
    buildBudgetItem({ actualMinor: 3000 }),
    buildBudgetItem({ actualMinor: 4500, currency: 'EUR' }),
  ];
  await seedEvent(context, buildMayEvent({ budgetItems }));

  const [summary] = await readFirstPageMonths();

  expect(summary.totals).toEqual([
    { currency: 'EUR', actualMinor: 4500, budgetMinor: 0 },
    { currency: 'JPY', actualMinor: 3000, budgetMinor: 0 },
  ]);
});

test('counts a multi-day event only in the month of its first day', async () => {
  await seedEvent(context, buildMayEvent({ endDate: '2026-06-02' }));
  await seedEvent(context, { date: '2026-06-01' });

  expect(await readFirstPageMonths()).toEqual([
    buildMaySummary(1, 8500),
    { month: '2026-06', eventCount: 1, totals: [] },
  ]);
});

test('counts only matching events, once each', async () => {
  await seedEvent(context, buildMayEvent({ tagNames: ['live', 'live house'] }));
  await seedEvent(context, buildMayEvent({ tagNames: ['cafe'] }));

  const months = await readFirstPageMonths({ search: parseSearchQuery('#live') });

  expect(months).toEqual([buildMaySummary(1, 8500)]);
});

test('counts a month whole on each page that it spans', async () => {
  await seedNumberedEvents(context, 40, () => buildMayEvent());

  const pages = await readAllPages(context);

  expect(pages.map(page => page.months)).toEqual([
    [buildMaySummary(40, 340000)],
    [buildMaySummary(40, 340000)],
  ]);
});

test('summarizes only the months on the page', async () => {
  await seedNumberedEvents(context, 30, () => buildMayEvent());
  await seedEvent(context, { date: '2026-04-30' });

  expect(await readFirstPageMonths()).toEqual([buildMaySummary(30, 255000)]);
});

test('summarizes matches that are years apart', async () => {
  await seedEvent(context, { title: 'Jazz night', date: '2020-03-01' });
  await seedEvent(context, { title: 'Print show', date: '2023-08-15' });
  await seedEvent(context, { title: 'Jazz cruise', date: '2026-05-31' });

  const months = await readFirstPageMonths({ search: parseSearchQuery('jazz') });

  expect(months.map(summary => summary.month)).toEqual(['2020-03', '2026-05']);
});

test('summarizes no month in custom order', async () => {
  await seedEvent(context, buildMayEvent());
  await updateSettings(context.database, { wentSortMode: 'custom' });

  expect(await readFirstPageMonths()).toEqual([]);
});

test.each([
  ['a list', {}],
  ['both lists', { list: null }],
  ['a search', { search: parseSearchQuery('jazz') }],
])('seeks the events of %s by date', async (_description, filterOverrides) => {
  const selection = selectEvents(context.database, buildFilter(filterOverrides));

  const steps = await explainQueries(context.sqlDriver, () =>
    listMonthEvents(context.database, selection, ['2026-05', null]),
  );

  const eventSteps = steps.filter(step => /^(SCAN|SEARCH) event\b/.test(step));
  expect(eventSteps.filter(step => !/\bdate[=>]/.test(step))).toEqual([]);
});
