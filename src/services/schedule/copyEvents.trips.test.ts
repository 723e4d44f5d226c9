import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { copyEvents } from './copyEvents';

let context;
let tripId;
let activityId;

beforeEach(async () => {
  context = await createTestContext();
  tripId = await seedTrip(context);
  activityId = await seedActivity(context, tripId);
  await seedActivity(context, tripId, { title: 'Market lunch', date: '2027-04-04' });
});

/** Copies from the first day of the trip, and reads the events from `targetDate` on. */
async function copyTo(targetDate: string, eventIds: string[]) {
  await copyEvents(context, { eventIds, sourceDate: '2027-04-02', targetDate, list: 'went' });
  return (await readAllEvents(context)).filter(event => event.date >= targetDate);
}

test('copies a trip with its activities', async () => {
  const [trip, ...activities] = await copyTo('2028-05-10', [tripId]);

  expect(activities).toMatchObject([
    { title: 'Tea ceremony', date: '2028-05-10', list: 'went', tripId: trip.id },
    { title: 'Market lunch', date: '2028-05-12', list: 'went', tripId: trip.id },
  ]);
});

test('copies an activity once when it is selected with its trip', async () => {
  const copies = await copyTo('2028-05-10', [activityId, tripId]);

  expect(copies.map(copy => copy.title)).toEqual([
    'Spring in Kyoto',
    'Tea ceremony',
    'Market lunch',
  ]);
});

test('clamps the copy of an activity to the last supported date', async () => {
  const copies = await copyTo('2199-12-31', [tripId]);

  expect(copies.map(copy => copy.date)).toEqual(['2199-12-31', '2199-12-31', '2199-12-31']);
});

test('an activity copied to a day of its trip joins it, in its list', async () => {
  expect(await copyTo('2027-04-06', [activityId])).toMatchObject([{ tripId, list: 'want' }]);
});

test('an activity copied to a day after its trip has no trip', async () => {
  expect(await copyTo('2027-04-07', [activityId])).toMatchObject([{ tripId: null, list: 'went' }]);
});

test('an activity copied to Someday has no trip', async () => {
  const request = {
    eventIds: [activityId],
    sourceDate: '2027-04-02',
    targetDate: null,
    list: 'want',
  };

  expect(await copyEvents(context, request)).toMatchObject([{ date: null, tripId: null }]);
});

test('refuses to copy a trip to Someday', async () => {
  const request = { eventIds: [tripId], sourceDate: '2027-04-02', targetDate: null, list: 'want' };

  await expect(copyEvents(context, request)).rejects.toThrow('date must be set');
});
