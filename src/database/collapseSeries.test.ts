import { buildBudgetItem, buildRule } from '../../test/builders/events';
import { createTestContext } from '../../test/support/createTestContext';
import { buildFilter } from '../../test/support/eventListing';
import { explainQueries } from '../../test/support/queryInspection';
import { editEvent, readAllEvents, seedEvent } from '../../test/support/seedData';
import { parseSearchQuery } from '../domain/search';
import { findEventLocation, getEventPage } from './repositories/eventListRepository';

const TODAY = '2027-01-09';
const WANT_FILTER = buildFilter({ list: 'want' });

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function seedWeeklySeries(date, overrides = {}) {
  const recurrence = buildRule({ until: '2027-02-09' });
  return seedEvent(context, { list: 'want', date, recurrence, ...overrides });
}

function readPage(filter = WANT_FILTER, options = {}) {
  return getEventPage(context.database, filter, { collapseDate: TODAY, ...options });
}

async function readDatesAndCounts(...parameters) {
  const { events } = await readPage(...parameters);
  return events.map(event => [event.date, event.hiddenDates?.count]);
}

test('lists the next date of each series with the number of later ones', async () => {
  await seedWeeklySeries(TODAY);
  await seedWeeklySeries('2027-02-01');

  expect(await readDatesAndCounts()).toEqual([
    [TODAY, 4],
    ['2027-02-01', 1],
  ]);
});

test('keeps the past dates of a series', async () => {
  await seedWeeklySeries('2027-01-01');

  expect(await readDatesAndCounts()).toEqual([
    ['2027-01-01', undefined],
    ['2027-01-08', undefined],
    ['2027-01-15', 3],
  ]);
});

test('an occurrence in progress is the next one', async () => {
  await seedWeeklySeries('2027-01-08', { endDate: TODAY });

  expect(await readDatesAndCounts()).toEqual([['2027-01-08', 4]]);
});

test('the last date of a series hides none', async () => {
  await seedWeeklySeries('2027-02-09');

  expect(await readDatesAndCounts()).toEqual([['2027-02-09', undefined]]);
});

test('the next date follows a This one move', async () => {
  await editEvent(context, await seedWeeklySeries(TODAY), { date: '2027-01-20' });

  expect(await readDatesAndCounts()).toEqual([['2027-01-16', 4]]);
});

test('a search lists the next date that matches', async () => {
  await seedWeeklySeries(TODAY);
  await editEvent(context, (await readAllEvents(context))[3].id, { notes: 'Recital' });

  const filter = { ...WANT_FILTER, search: parseSearchQuery('recital') };

  expect(await readDatesAndCounts(filter)).toEqual([['2027-01-30', undefined]]);
});

test('a later page skips the hidden dates', async () => {
  const precedingEventId = await seedWeeklySeries(TODAY);
  await seedEvent(context, { list: 'want', date: '2027-01-31' });
  await seedEvent(context, { list: 'want', date: null });

  expect(await readDatesAndCounts(WANT_FILTER, { precedingEventId })).toEqual([
    ['2027-01-31', undefined],
    [null, undefined],
  ]);
});

test('a month total counts the hidden dates', async () => {
  await seedWeeklySeries(TODAY, { budgetItems: [buildBudgetItem({ budgetMinor: 2500 })] });

  expect((await readPage()).months).toMatchObject([
    { month: '2027-01', eventCount: 4, totals: [{ budgetMinor: 10000 }] },
  ]);
});

test('a hidden date has no location', async () => {
  await seedWeeklySeries(TODAY);
  const [, hiddenEvent] = await readAllEvents(context);

  expect(await findEventLocation(context.database, WANT_FILTER, hiddenEvent.id, TODAY)).toBeNull();
});

test('scans no table', async () => {
  await seedWeeklySeries(TODAY);

  const steps = await explainQueries(context.sqlDriver, () => readPage());

  expect(steps.filter(step => /^SCAN event\b/.test(step))).toEqual([]);
});
