import {
  createSampleArchiveFiles,
  restoreArchive,
  writeArchive,
} from '../../../test/support/backupArchives';
import { createTestContext } from '../../../test/support/createTestContext';
import { readTagId, seedGenre } from '../../../test/support/genresAndTags';
import { editEvent, seedEvent } from '../../../test/support/seedData';
import { getSettings } from '../../database/repositories/settingsRepository';
import { deleteEvent } from '../events/deleteEvent';
import { moveEvents } from '../events/moveEvents';
import { deleteGenre } from '../genres/userGenres';
import { deleteTag } from '../tags/deleteTag';
import { renameTag } from '../tags/renameTag';
import { createBackup } from './createBackup';
import { exportBackup } from './exportBackup';

let context, eventId, genreId, tagId;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await seedEvent(context, { tagNames: ['live'] });
  genreId = await seedGenre(context, 'Rakugo night');
  tagId = await readTagId(context, 'live');
  context.clock.setCurrentTime('2027-01-20T09:00');
});

async function backUp() {
  await exportBackup(context, { file: await createBackup(context, jest.fn()), method: 'saveFile' });
}

async function readFirstChangeDate() {
  return (await getSettings(context.database)).firstUnbackedChangeDate;
}

test('a later change keeps the date of the first', async () => {
  await editEvent(context, eventId, { title: 'Winter Fest' });

  expect(await readFirstChangeDate()).toBe('2027-01-09');
});

test('a backup clears the date', async () => {
  await backUp();

  expect(await readFirstChangeDate()).toBeNull();
});

test('a restore clears the date', async () => {
  context.clock.setCurrentTime('2027-01-09T09:00');

  await restoreArchive(context, writeArchive(await createSampleArchiveFiles()));

  expect(await readFirstChangeDate()).toBeNull();
});

test.each([
  ['an edit', () => editEvent(context, eventId, { title: 'Winter Fest' })],
  ['a move', () => moveEvents(context, { eventIds: [eventId], list: 'want' })],
  ['a deletion', () => deleteEvent(context, { eventId })],
  ['a renamed tag', () => renameTag(context, { tagId, name: 'gig' })],
  ['a deleted tag', () => deleteTag(context, tagId)],
  ['a new genre', () => seedGenre(context, 'Pottery night')],
  ['a deleted genre', () => deleteGenre(context, genreId)],
])('%s after a backup sets the date', async (_name, changeData) => {
  await backUp();

  await changeData();

  expect(await readFirstChangeDate()).toBe('2027-01-20');
});
