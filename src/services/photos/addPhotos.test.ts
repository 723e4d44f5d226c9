import { range } from 'es-toolkit';

import { buildRule } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';
import { readFileTree } from '../../../test/support/storageSnapshot';
import { deleteEvent } from '../events/deleteEvent';
import { addPhotos } from './addPhotos';

let context, eventId;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await seedEvent(context, { recurrence: buildRule({ until: '2027-01-16' }) });
});

function addImages(imageCount) {
  const sourceUris = range(imageCount).map(index => `fake://library/${index}.jpg`);
  return addPhotos(context, { eventId, sourceUris, capacity: 20 });
}

test('appends the photos to one occurrence', async () => {
  await addImages(1);

  await addImages(2);

  expect((await readAllEvents(context)).map(event => event.photos.length)).toEqual([3, 0]);
});

test('skips an unreadable image', async () => {
  context.imageResizer.unreadableUris.add('fake://library/0.jpg');

  expect(await addImages(2)).toEqual({ addedCount: 1, failedCount: 1, excessCount: 0 });
});

test('applies the limit to the stored photos when capacity is outdated', async () => {
  await addImages(19);

  expect(await addImages(3)).toEqual({ addedCount: 1, failedCount: 0, excessCount: 2 });
});

test('leaves no file when the event has been deleted', async () => {
  await deleteEvent(context, { eventId });

  await expect(addImages(1)).rejects.toThrow('does not exist');

  expect(readFileTree(context.fileStorage.documentsDirectory)).toEqual({});
});
