import { createTestContext } from '../../../test/support/createTestContext';
import { buildFilter, seedNumberedEvents } from '../../../test/support/eventListing';
import { seedEvent } from '../../../test/support/seedData';
import { createSeriesFixture } from '../../../test/support/seriesFixture';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { previewEventMove } from './eventMoveRepository';
import { listMatchingEventIds } from './selectionRepository';

const WANT_FILTER = buildFilter({ list: 'want' });

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('listMatchingEventIds', () => {
  test('lists the matches of every page', async () => {
    await seedNumberedEvents(context, 100, index => ({ list: index < 70 ? 'want' : 'went' }));

    expect(await listMatchingEventIds(context.database, WANT_FILTER)).toHaveLength(70);
  });

  test('omits the activities that have no card', async () => {
    const tripId = await seedTrip(context);
    await seedActivity(context, tripId);

    expect(await listMatchingEventIds(context.database, WANT_FILTER)).toEqual([tripId]);
  });

  test('omits the occurrences that collapseDate hides', async () => {
    const series = await createSeriesFixture();

    const eventIds = await listMatchingEventIds(series.context.database, WANT_FILTER, '2027-01-09');

    expect(eventIds).toEqual([(await series.readOccurrence('2027-03-01')).id]);
  });
});

describe('previewEventMove', () => {
  let tripId;
  let activityId;

  beforeEach(async () => {
    tripId = await seedTrip(context);
    activityId = await seedActivity(context, tripId);
    await seedActivity(context, tripId);
  });

  test('counts every activity of a selected trip as moving', async () => {
    expect(await previewEventMove(context.database, [tripId, activityId], 'went')).toMatchObject({
      events: [{ id: tripId }],
      activityCount: 2,
      loneActivityCount: 0,
    });
  });

  test('skips an activity without its trip', async () => {
    expect(await previewEventMove(context.database, [activityId], 'went')).toMatchObject({
      events: [],
      loneActivityCount: 1,
    });
  });

  test('skips a Someday event', async () => {
    const eventId = await seedEvent(context, { list: 'want', date: null });

    expect(await previewEventMove(context.database, [eventId], 'went')).toMatchObject({
      events: [],
      somedayCount: 1,
    });
  });

  test('counts no event that is already in the list', async () => {
    expect(await previewEventMove(context.database, [tripId, activityId], 'want')).toEqual({
      list: 'want',
      events: [],
      activityCount: 0,
      loneActivityCount: 0,
      somedayCount: 0,
    });
  });
});
