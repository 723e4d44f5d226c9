import { buildRule } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import {
  editEvent,
  readAllEvents,
  readEvent,
  seedEvent,
  stagePhoto,
} from '../../../test/support/seedData';
import { listPhotoFiles } from '../photos/photoFiles';
import { deleteEvent } from './deleteEvent';
import { updateEvent } from './updateEvent';

test('keeps the fields that the change omits', async () => {
  const context = await createTestContext();
  const eventId = await seedEvent(context, { tagNames: ['live'] });
  await editEvent(context, eventId, { title: 'Winter Fest' });

  await updateEvent(context, eventId, () => ({ notes: 'Row 3' }));

  expect(await readEvent(context, eventId)).toMatchObject({
    title: 'Winter Fest',
    tagNames: ['live'],
    notes: 'Row 3',
  });
});

test('applies both of two concurrent changes to one field', async () => {
  const context = await createTestContext();
  const eventId = await seedEvent(context);

  await Promise.all(
    ['live', 'jazz'].map(name =>
      updateEvent(context, eventId, event => ({ tagNames: [...event.tagNames, name] })),
    ),
  );

  expect((await readEvent(context, eventId)).tagNames).toEqual(['live', 'jazz']);
});

test('changes no other occurrence of a series', async () => {
  const context = await createTestContext();
  const eventId = await seedEvent(context, {
    date: '2027-03-01',
    recurrence: buildRule({ until: '2027-03-15' }),
  });

  await updateEvent(context, eventId, () => ({ notes: 'Row 3' }));

  expect((await readAllEvents(context)).map(event => event.notes)).toEqual(['Row 3', '', '']);
});

test('deletes the files of a removed row', async () => {
  const context = await createTestContext();
  const eventId = await seedEvent(context, { photos: [await stagePhoto(context)] });

  await updateEvent(context, eventId, () => ({ photos: [] }));

  expect(await listPhotoFiles(context.fileStorage)).toEqual([]);
});

test('rejects for a deleted event', async () => {
  const context = await createTestContext();
  const eventId = await seedEvent(context);
  await deleteEvent(context, { eventId });

  await expect(updateEvent(context, eventId, () => ({ notes: 'Row 3' }))).rejects.toThrow(
    `eventId ${eventId} does not exist`,
  );
});
