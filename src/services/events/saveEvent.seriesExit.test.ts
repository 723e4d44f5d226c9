import { noop } from 'es-toolkit';

import { restoreArchive } from '../../../test/support/backupArchives';
import { createTestContext } from '../../../test/support/createTestContext';
import { readEvent, seedEvent } from '../../../test/support/seedData';
import { createTuesdayFixture } from '../../../test/support/seriesFixture';
import { SOMEDAY_FIELDS } from '../../domain/events/event';
import { createBackup } from '../backup/createBackup';

let series;
let eventId;

beforeEach(async () => {
  series = await createTuesdayFixture();
  await series.editOccurrence('2027-02-09', 'allFuture', { recurrence: null });
  eventId = (await series.readOccurrence('2027-02-09')).id;
});

async function joinTrip() {
  const trip = { list: 'want', date: '2027-02-08', endDate: '2027-02-10' };
  const tripId = await seedEvent(series.context, trip);
  await series.editOccurrence('2027-02-09', 'thisOne', { tripId });
  return tripId;
}

test('an event leaves its ended series by becoming Someday', async () => {
  await series.editOccurrence('2027-02-09', 'thisOne', SOMEDAY_FIELDS);

  expect(await readEvent(series.context, eventId)).toMatchObject({
    date: null,
    recurrenceId: null,
  });
});

test('an event leaves its ended series by joining a trip', async () => {
  const tripId = await joinTrip();

  expect(await readEvent(series.context, eventId)).toMatchObject({ tripId, recurrenceId: null });
});

test('an event that has left its series has no parent', async () => {
  await joinTrip();

  expect(await series.readParentIds()).toEqual([null, null, null]);
});

test('an event that has left its series restores from a backup', async () => {
  const tripId = await joinTrip();
  const target = await createTestContext();

  await restoreArchive(target, (await createBackup(series.context, noop)).path);

  expect(await readEvent(target, eventId)).toMatchObject({ tripId, recurrenceId: null });
});

test('a resumed series skips the period of the event that has left', async () => {
  await series.editOccurrence('2027-02-09', 'thisOne', SOMEDAY_FIELDS);

  await series.changeRule('2027-02-02', { until: '2027-02-16' });

  expect(await series.readField('date')).toEqual([null, '2027-02-02', '2027-02-16']);
});

test('an event that still shows a rule cannot become Someday', async () => {
  const result = series.editOccurrence('2027-02-02', 'thisOne', {
    ...SOMEDAY_FIELDS,
    recurrence: null,
  });

  await expect(result).rejects.toThrow('date must not be null for the repeating event');
});
