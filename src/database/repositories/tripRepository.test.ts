import { buildRule } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { explainQueries } from '../../../test/support/queryInspection';
import { readEvent, seedEvent } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { listActivities, listActivityCandidates } from './tripRepository';

let context;
let trip;

beforeEach(async () => {
  context = await createTestContext();
  trip = await readEvent(context, await seedTrip(context));
});

async function readCandidateTitles() {
  return (await listActivityCandidates(context.database, trip)).map(event => event.title);
}

test('lists activities by date and time', async () => {
  await seedActivity(context, trip.id, { title: 'Dinner', startTime: '19:00' });
  await seedActivity(context, trip.id, { title: 'Hike', date: '2027-04-03' });
  await seedActivity(context, trip.id, { title: 'Lunch', startTime: '12:00' });

  const activities = await listActivities(context.database, trip.id);

  expect(activities.map(activity => activity.title)).toEqual(['Lunch', 'Dinner', 'Hike']);
});

test('the candidates are the events of both lists within the dates of the trip', async () => {
  await seedEvent(context, { title: 'Before', date: '2027-04-01', endDate: '2027-04-03' });
  await seedEvent(context, { title: 'First day', date: '2027-04-02', list: 'went' });
  await seedEvent(context, { title: 'Last day', date: '2027-04-06', list: 'want' });
  await seedEvent(context, { title: 'Longer', date: '2027-04-05', endDate: '2027-04-07' });

  expect(await readCandidateTitles()).toEqual(['First day', 'Last day']);
});

test('occurrences, trips and activities are not candidates', async () => {
  await seedEvent(context, { date: '2027-04-03', recurrence: buildRule({ until: '2027-04-10' }) });
  await seedActivity(context, await seedEvent(context, { date: '2027-04-04' }));

  expect(await readCandidateTitles()).toEqual([]);
});

test('reads activities and candidates without scanning the events', async () => {
  const steps = await explainQueries(context.sqlDriver, async () => {
    await listActivities(context.database, trip.id);
    await listActivityCandidates(context.database, trip);
  });

  expect(steps.filter(step => /^SCAN (event|activity)\b/.test(step))).toEqual([]);
});
