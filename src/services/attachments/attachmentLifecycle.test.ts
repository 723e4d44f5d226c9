import { noop, omit } from 'es-toolkit';

import { buildRule } from '../../../test/builders/events';
import { PDF_FILE, seedAttachment } from '../../../test/support/attachments';
import {
  readArchive,
  restoreArchive,
  stageArchive,
  writeArchive,
} from '../../../test/support/backupArchives';
import { createTestContext } from '../../../test/support/createTestContext';
import { editEvent, readAllEvents, readEvent, seedEvent } from '../../../test/support/seedData';
import { readFileTree } from '../../../test/support/storageSnapshot';
import { toEventDraft } from '../../domain/events/eventDraft';
import { createBackup } from '../backup/createBackup';
import { cleanStorage } from '../cleanStorage';
import { deleteEvent, previewEventDeletion } from '../events/deleteEvent';
import { saveEvent } from '../events/saveEvent';
import { listPhotoFiles } from '../photos/photoFiles';
import { copyEvents } from '../schedule/copyEvents';
import { deleteAttachment, renameAttachment } from './editAttachment';

let context;
let eventId;
let attachment;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await seedEvent(context, { list: 'want', date: '2027-02-02' });
  attachment = await seedAttachment(context, eventId);
});

async function readAttachments() {
  return (await readEvent(context, eventId)).attachments;
}

test('renaming changes only the name', async () => {
  await renameAttachment(context, { eventId, attachmentId: attachment.id, name: ' Gate 4 ' });

  expect(await readAttachments()).toEqual([{ ...attachment, name: 'Gate 4' }]);
});

test('deleting an attachment deletes only its row and its file', async () => {
  const otherAttachment = await seedAttachment(context, eventId, PDF_FILE);

  await deleteAttachment(context, { eventId, attachmentId: attachment.id });

  expect(await readAttachments()).toEqual([otherAttachment]);
  expect(await listPhotoFiles(context.fileStorage)).toEqual([otherAttachment.fileUri]);
});

test('deleting the event deletes the file', async () => {
  await deleteEvent(context, { eventId });

  expect(await listPhotoFiles(context.fileStorage)).toEqual([]);
});

test('a deletion summary counts an attachment apart from the photos', async () => {
  expect(await previewEventDeletion(context, { eventId })).toMatchObject({
    photoCount: 0,
    attachmentCount: 1,
  });
});

test('a launch keeps the file', async () => {
  await cleanStorage(context);

  expect(await listPhotoFiles(context.fileStorage)).toEqual([attachment.fileUri]);
});

test('an Editor save keeps an attachment that was added after the draft was read', async () => {
  const draft = { ...toEventDraft(await readEvent(context, eventId)), title: 'Encore' };
  const laterAttachment = await seedAttachment(context, eventId, PDF_FILE);

  await saveEvent(context, { eventId, draft });

  expect(await readAttachments()).toEqual([attachment, laterAttachment]);
  expect(await listPhotoFiles(context.fileStorage)).toHaveLength(2);
});

test('a copy has no attachments', async () => {
  const [copy] = await copyEvents(context, {
    eventIds: [eventId],
    sourceDate: '2027-02-02',
    targetDate: '2027-03-02',
    list: 'want',
  });

  expect((await readEvent(context, copy.id)).attachments).toEqual([]);
});

describe('in a weekly series', () => {
  beforeEach(() => editEvent(context, eventId, { recurrence: buildRule({ until: '2027-02-16' }) }));

  async function countAttachmentsByDate() {
    const events = await readAllEvents(context);
    return Object.fromEntries(events.map(event => [event.date, event.attachments.length]));
  }

  test('new occurrences have no attachments', async () => {
    expect(await countAttachmentsByDate()).toEqual({
      '2027-02-02': 1,
      '2027-02-09': 0,
      '2027-02-16': 0,
    });
  });

  test('"Do not repeat" keeps an occurrence that has an attachment', async () => {
    await seedAttachment(context, (await readAllEvents(context))[2].id);

    await editEvent(context, eventId, { recurrence: null }, 'allFuture');

    expect(await countAttachmentsByDate()).toEqual({ '2027-02-02': 1, '2027-02-16': 1 });
  });

  test('an attachment moves with its occurrence', async () => {
    await seedAttachment(context, (await readAllEvents(context))[2].id);

    await editEvent(context, eventId, { date: '2027-02-04' }, 'allFuture');

    expect(await countAttachmentsByDate()).toEqual({
      '2027-02-04': 1,
      '2027-02-11': 0,
      '2027-02-18': 1,
    });
  });
});

describe('a backup', () => {
  let archiveFiles;

  beforeEach(async () => {
    archiveFiles = readArchive((await createBackup(context, noop)).path);
  });

  test('restores the row and the bytes on a fresh install', async () => {
    const newContext = await createTestContext();

    await restoreArchive(newContext, writeArchive(archiveFiles));

    const [restored] = (await readEvent(newContext, eventId)).attachments;
    expect(restored).toEqual({ ...attachment, fileUri: expect.stringMatching(/-ticket\.png$/) });
    expect(readFileTree(newContext.fileStorage.documentsDirectory)).toEqual({
      [`photos/${restored.fileUri}`]: 'barcode',
    });
  });

  test('is compared with the current attachment count', async () => {
    await seedAttachment(context, eventId, PDF_FILE);

    expect(await stageArchive(context, writeArchive(archiveFiles))).toMatchObject({
      counts: { photos: 0, attachments: 1 },
      currentCounts: { photos: 0, attachments: 2 },
    });
  });

  test('counts a missing attachment file apart from the photos', async () => {
    const archivePath = writeArchive(omit(archiveFiles, [`photos/${attachment.fileUri}`]));

    expect(await stageArchive(context, archivePath)).toMatchObject({
      missingPhotoCount: 0,
      missingAttachmentCount: 1,
    });
  });
});
