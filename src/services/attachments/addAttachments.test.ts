import { buildSelectedFile, PDF_FILE } from '../../../test/support/attachments';
import { createTestContext } from '../../../test/support/createTestContext';
import { readEvent, seedEvent } from '../../../test/support/seedData';
import { readFileTree } from '../../../test/support/storageSnapshot';
import { listPhotoFiles } from '../photos/photoFiles';
import { addAttachments } from './addAttachments';

let context;
let eventId;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await seedEvent(context);
});

function addFiles(...fileOptions) {
  const files = fileOptions.map(options => buildSelectedFile(context, options));
  return addAttachments(context, { eventId, files, defaultName: 'Ticket' });
}

async function readAttachmentNames() {
  return (await readEvent(context, eventId)).attachments.map(attachment => attachment.name);
}

test('stores the name, type and size of each file in the order of selection', async () => {
  await addFiles(PDF_FILE, { name: null });

  expect((await readEvent(context, eventId)).attachments).toMatchObject([
    { name: 'Hotel booking', mimeType: 'application/pdf', sizeBytes: 4 },
    { name: 'Ticket', mimeType: 'image/png', sizeBytes: 7 },
  ]);
});

test('stores the file unchanged, under a name that contains no user text', async () => {
  await addFiles({ name: '../../seat.png', content: 'original bytes' });

  const [{ id }] = (await readEvent(context, eventId)).attachments;
  expect(readFileTree(context.fileStorage.documentsDirectory)).toEqual({
    [`photos/${id}-ticket.png`]: 'original bytes',
  });
});

test('accepts a file of exactly 20 MB', async () => {
  expect(await addFiles({ content: 'x'.repeat(20_000_000) })).toEqual([]);
});

test('refuses a reported size over 20 MB without copying the file', async () => {
  const createLocalCopy = jest.fn();

  const failures = await addFiles({ sizeBytes: 20_000_001, createLocalCopy });

  expect(failures).toEqual([{ fileName: 'Seat 12A.png', code: 'tooLarge' }]);
  expect(createLocalCopy).not.toHaveBeenCalled();
});

test('refuses a file over 20 MB whose size was not reported, and deletes its copy', async () => {
  const failures = await addFiles({ sizeBytes: null, content: 'x'.repeat(20_000_001) });

  expect(failures).toMatchObject([{ code: 'tooLarge' }]);
  expect(readFileTree(context.fileStorage.cacheDirectory)).toEqual({});
});

test('refuses the eleventh file', async () => {
  const failures = await addFiles(...Array(10).fill({}), PDF_FILE);

  expect(failures).toEqual([{ fileName: 'Hotel booking.pdf', code: 'tooMany' }]);
  expect(await listPhotoFiles(context.fileStorage)).toHaveLength(10);
});

test.each(['application/zip', 'image/svg+xml', null])('refuses the type %p', async mimeType => {
  expect(await addFiles({ mimeType })).toMatchObject([{ code: 'unsupportedType' }]);
});

test('refuses an empty file', async () => {
  expect(await addFiles({ content: '' })).toMatchObject([{ code: 'unreadable' }]);
});

test('adds the files that follow an unreadable one', async () => {
  const createLocalCopy = () => Promise.reject(new Error('the provider is offline'));

  const failures = await addFiles({ createLocalCopy }, PDF_FILE);

  expect(failures).toEqual([{ fileName: 'Seat 12A.png', code: 'unreadable' }]);
  expect(await readAttachmentNames()).toEqual(['Hotel booking']);
});
