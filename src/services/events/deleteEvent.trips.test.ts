import { buildRule } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents, stagePhoto } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { listFileNames } from '../listFileNames';
import { getPhotoDirectory } from '../photos/photoPaths';
import { deleteEvent, previewEventDeletion } from './deleteEvent';

let context;
let eventId;

beforeEach(async () => {
  context = await createTestContext();
  const recurrence = buildRule({ freq: 'yearly', until: '2028-12-31' });
  eventId = await seedTrip(context, { recurrence });
  const [, nextTrip] = await readAllEvents(context);
  await seedActivity(context, eventId, { photos: [await stagePhoto(context)] });
  await seedActivity(context, nextTrip.id, { title: 'Market lunch' });
});

async function readTitles() {
  return (await readAllEvents(context)).map(event => event.title);
}

function listPhotoFiles() {
  return listFileNames(context.fileStorage, getPhotoDirectory(context.fileStorage));
}

test('deletes the activities of the deleted occurrence only', async () => {
  await deleteEvent(context, { eventId });

  expect(await readTitles()).toEqual(['Spring in Kyoto', 'Market lunch']);
});

test('deletes the activities of every occurrence for All future', async () => {
  await deleteEvent(context, { eventId, scope: 'allFuture' });

  expect(await readTitles()).toEqual([]);
});

test('deletes the photo files of deleted activities', async () => {
  await deleteEvent(context, { eventId });

  expect(await listPhotoFiles()).toEqual([]);
});

test('keepsActivities leaves them as events without a trip', async () => {
  await deleteEvent(context, { eventId, scope: 'allFuture', keepsActivities: true });

  expect(await readAllEvents(context)).toMatchObject([
    { title: 'Tea ceremony', tripId: null },
    { title: 'Market lunch', tripId: null },
  ]);
});

test('keepsActivities keeps their photo files', async () => {
  await deleteEvent(context, { eventId, keepsActivities: true });

  expect(await listPhotoFiles()).toHaveLength(2);
});

test('the preview counts the activities apart from their trips', async () => {
  expect(await previewEventDeletion(context, { eventId, scope: 'allFuture' })).toMatchObject({
    eventCount: 2,
    activityCount: 2,
  });
});
