import { buildBudgetItem, buildRule, getBuiltInGenreId } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { explainQueries } from '../../../test/support/queryInspection';
import { editEvent, seedEvent, stagePhoto } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { listAnniversaryEvents, listEventSummaries } from './eventSummaryRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('listEventSummaries', () => {
  async function summarizeEvent(overrides) {
    await seedEvent(context, overrides);
    const [summary] = await listEventSummaries(
      context.database,
      context.database.selectFrom('event'),
    );
    return summary;
  }

  test('does not mark an event as repeating after Do not repeat', async () => {
    const eventId = await seedEvent(context, { recurrence: buildRule({ freq: 'yearly' }) });
    await editEvent(context, eventId, { recurrence: null }, 'allFuture');
    const { database } = context;

    const summaries = await listEventSummaries(database, database.selectFrom('event'));

    expect(summaries).toMatchObject([{ isRepeating: false }]);
  });

  test('has no genre, tag, thumbnail or total for a bare event', async () => {
    expect(await summarizeEvent({})).toMatchObject({
      genreIconKey: null,
      firstTagName: null,
      thumbnailUri: null,
      costTotals: [],
    });
  });

  test('returns the icon of the genre', async () => {
    const summary = await summarizeEvent({ genreId: getBuiltInGenreId('Art') });

    expect(summary.genreIconKey).toBe('palette-outline');
  });

  test('returns the tag that was entered first', async () => {
    const summary = await summarizeEvent({ tagNames: ['live', 'art', 'zoo', 'cafe'] });

    expect(summary.firstTagName).toBe('live');
  });

  test('returns the thumbnail of the first photo', async () => {
    const photos = [await stagePhoto(context), await stagePhoto(context)];

    const summary = await summarizeEvent({ photos });

    expect(summary.thumbnailUri).toBe(photos[0].thumbnailUri);
  });

  test('totals each currency separately, in item order, with a blank actual as 0', async () => {
    const summary = await summarizeEvent({
      budgetItems: [
        buildBudgetItem({ budgetMinor: 3000, actualMinor: 3200 }),
        buildBudgetItem({ budgetMinor: 4500, actualMinor: 4000, currency: 'EUR' }),
        buildBudgetItem({ budgetMinor: 2000, actualMinor: null }),
      ],
    });

    expect(summary.costTotals).toEqual([
      { currency: 'JPY', budgetMinor: 5000, actualMinor: 3200 },
      { currency: 'EUR', budgetMinor: 4500, actualMinor: 4000 },
    ]);
  });
});

describe('listAnniversaryEvents', () => {
  async function listTitles() {
    const events = await listAnniversaryEvents(context.database, '2027-01-09');
    return events.map(event => event.title);
  }

  test('lists the same month and day of earlier years, newest first', async () => {
    await seedEvent(context, { title: 'In 2020', date: '2020-01-09' });
    await seedEvent(context, { title: 'In 2026', date: '2026-01-09' });

    expect(await listTitles()).toEqual(['In 2026', 'In 2020']);
  });

  test.each([
    ['another day', { date: '2026-01-10' }],
    ['today', { date: '2027-01-09' }],
    ['a later year', { date: '2028-01-09' }],
    ['the Want list', { date: '2026-01-09', list: 'want' }],
  ])('omits an event of %s', async (_name, overrides) => {
    await seedEvent(context, overrides);

    expect(await listTitles()).toEqual([]);
  });

  test('lists a trip without its activities', async () => {
    const tripId = await seedTrip(context, { list: 'went', date: '2026-01-09', endDate: null });
    await seedActivity(context, tripId);

    expect(await listTitles()).toEqual(['Spring in Kyoto']);
  });

  test('seeks through the month and day index', async () => {
    expect(await explainQueries(context.sqlDriver, listTitles)).toContain(
      'SEARCH event USING INDEX eventByMonthAndDay (<expr>=?)',
    );
  });
});
