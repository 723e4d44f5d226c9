import { noop } from 'es-toolkit';

import { buildRule } from '../../../test/builders/events';
import {
  createSampleArchiveFiles,
  parseDataFile,
  readArchive,
  restoreArchive,
  writeArchive,
} from '../../../test/support/backupArchives';
import { createTestContext, launchContext } from '../../../test/support/createTestContext';
import {
  corruptStoredDrafts,
  countStoredDrafts,
  listStagedFiles,
  seedEditorDraft,
} from '../../../test/support/editorDrafts';
import { seedEvent, stagePhoto } from '../../../test/support/seedData';
import { createId } from '../../domain/ids';
import { createBackup } from '../backup/createBackup';
import { deleteEvent } from '../events/deleteEvent';
import { saveEvent } from '../events/saveEvent';
import { getStagedPhotoPath } from '../photos/photoPaths';
import { getRecoveryDirectory } from '../recovery/recoveryDirectory';
import { discardEditorDraft, listResumableDrafts, storeEditorDraft } from './editorDrafts';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function readDraftValues() {
  return (await listResumableDrafts(context)).map(({ draft }) => draft.values);
}

test('keeps text that Save would refuse or trim', async () => {
  const text = { title: ' ', notes: 'a'.repeat(5001), tagText: 'b'.repeat(31) };

  await seedEditorDraft(context, text);

  expect(await readDraftValues()).toMatchObject([text]);
});

test('deletes a draft whose changes were reverted', async () => {
  const draft = await seedEditorDraft(context, { title: 'Picnic' });

  await storeEditorDraft(context, { ...draft, values: { ...draft.values, title: '' } });

  expect(await countStoredDrafts(context)).toBe(0);
});

test('drops a genre that has been deleted', async () => {
  await seedEditorDraft(context, { title: 'Picnic', genreId: createId() });

  expect(await readDraftValues()).toMatchObject([{ title: 'Picnic', genreId: null }]);
});

test('drops a trip that has been deleted', async () => {
  await seedEditorDraft(context, { title: 'Picnic', tripId: createId() });

  expect(await readDraftValues()).toMatchObject([{ title: 'Picnic', tripId: null }]);
});

describe('the draft of a deleted event', () => {
  test('keeps only its new photos', async () => {
    const savedPhoto = await stagePhoto(context);
    const eventId = await seedEvent(context, { photos: [savedPhoto] });
    const newPhoto = await stagePhoto(context);
    await seedEditorDraft(
      context,
      { photos: [{ ...savedPhoto, isStaged: false }, newPhoto] },
      eventId,
    );

    await deleteEvent(context, { eventId });

    expect(await readDraftValues()).toMatchObject([{ photos: [newPhoto] }]);
  });

  test('starts no second series', async () => {
    const eventId = await seedEvent(context, { recurrence: buildRule({ until: '2027-01-23' }) });
    await seedEditorDraft(context, { notes: 'Row F' }, eventId);

    await deleteEvent(context, { eventId });

    expect(await readDraftValues()).toMatchObject([{ notes: 'Row F', recurrence: null }]);
  });
});

describe('a draft with a new photo', () => {
  let photo;
  let draft;

  beforeEach(async () => {
    photo = await stagePhoto(context);
    draft = await seedEditorDraft(context, { title: 'Picnic', photos: [photo] });
  });

  test('survives launch cleanup and a purge of the cache', async () => {
    await launchContext(context);
    await context.fileStorage.deletePath(context.fileStorage.cacheDirectory);

    expect(await readDraftValues()).toMatchObject([{ photos: [photo] }]);
  });

  test('protects no other staged file from launch cleanup', async () => {
    await stagePhoto(context);

    await launchContext(context);

    expect((await listStagedFiles(context)).sort()).toEqual([photo.thumbnailUri, photo.fileUri]);
  });

  test('drops the photo when its file is missing', async () => {
    await context.fileStorage.deletePath(getStagedPhotoPath(context.fileStorage, photo.fileUri));

    expect(await readDraftValues()).toMatchObject([{ title: 'Picnic', photos: [] }]);
  });

  test('is in no backup', async () => {
    const { path } = await createBackup(context, noop);

    const files = readArchive(path);
    expect(Object.keys(files)).not.toContain(`photos/${photo.fileUri}`);
    expect(JSON.stringify(parseDataFile(files))).not.toContain(draft.eventId);
  });

  test.each([
    [
      'a save',
      () =>
        saveEvent(context, {
          eventId: draft.eventId,
          draft: draft.values,
          editorDraftId: draft.id,
        }),
    ],
    ['a discard', () => discardEditorDraft(context, draft.id, [photo])],
    [
      'a restore',
      async () => restoreArchive(context, writeArchive(await createSampleArchiveFiles())),
    ],
  ])('is cleared with its files by %s', async (_name, runOperation) => {
    await runOperation();

    expect(await countStoredDrafts(context)).toBe(0);
    expect(await listStagedFiles(context)).toEqual([]);
  });

  test.each(['{"id":', '{"values":3}'])('is skipped when its content is %s', async content => {
    await corruptStoredDrafts(context, content);

    expect(await listResumableDrafts(context)).toEqual([]);
  });

  test('is replaced at launch by its recovered photo when it is unreadable', async () => {
    const { fileStorage } = context;
    await corruptStoredDrafts(context);

    await launchContext(context);

    expect(await countStoredDrafts(context)).toBe(0);
    expect(await fileStorage.listDirectory(getRecoveryDirectory(fileStorage))).toEqual([
      photo.fileUri,
    ]);
  });
});
