import { buildRule } from '../../../test/builders/events';
import { readBackupData } from '../../../test/support/backupArchives';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { BackupError } from './BackupError';
import { assertIntegrity } from './integrity';

const INVALID_LINK = new BackupError({ code: 'invalidRow', location: 'events[1].tripId' });

async function createTripTables() {
  const context = await createTestContext();
  await seedActivity(context, await seedTrip(context));
  await seedEvent(context, { list: 'want', recurrence: buildRule({ until: '2027-01-16' }) });
  const tables = await readBackupData(context);
  const [trip, activity, occurrence] = tables.events;
  return { tables, trip, activity, occurrence };
}

test('accepts an activity of an occurrence', async () => {
  const { tables, activity, occurrence } = await createTripTables();
  activity.tripId = occurrence.id;

  await expect(assertIntegrity(tables)).resolves.toBeUndefined();
});

test('refuses an activity of an activity', async () => {
  const { tables, trip, occurrence } = await createTripTables();
  trip.tripId = occurrence.id;

  await expect(assertIntegrity(tables)).rejects.toThrow(INVALID_LINK);
});

test('refuses an activity that is its own trip', async () => {
  const { tables, activity } = await createTripTables();
  activity.tripId = activity.id;

  await expect(assertIntegrity(tables)).rejects.toThrow(INVALID_LINK);
});

test('refuses an activity in another list than its trip', async () => {
  const { tables, activity } = await createTripTables();
  activity.list = 'went';

  await expect(assertIntegrity(tables)).rejects.toThrow(INVALID_LINK);
});

test('refuses an activity that belongs to a series', async () => {
  const { tables, activity, occurrence } = await createTripTables();
  activity.recurrenceId = occurrence.recurrenceId;

  await expect(assertIntegrity(tables)).rejects.toThrow(INVALID_LINK);
});
