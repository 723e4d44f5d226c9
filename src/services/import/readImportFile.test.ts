import { writeCalendarText } from '../../../test/support/calendarFiles';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { readImportFile } from './readImportFile';

const ZIP_TEXT = 'PK\x03\x04';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

test.each([
  ['an accepted', 'text'],
  ['a refused', ZIP_TEXT],
])('deletes the cache copy of %s file', async (_description, text) => {
  const file = await writeCalendarText(context, text);

  await Promise.allSettled([readImportFile(context, file)]);

  expect(await context.fileStorage.pathExists(file.path)).toBe(false);
});

test('refuses a file over 20 MB without reading it', async () => {
  const file = await writeCalendarText(context, 'text');
  jest.spyOn(context.fileStorage, 'getFileSize').mockResolvedValue(20_000_001);
  const readBytes = jest.spyOn(context.fileStorage, 'readBytes');

  await expect(readImportFile(context, file)).rejects.toMatchObject({ code: 'fileTooLarge' });

  expect(readBytes).not.toHaveBeenCalled();
});

test('refuses a zip archive', async () => {
  const file = await writeCalendarText(context, ZIP_TEXT);

  await expect(readImportFile(context, file)).rejects.toMatchObject({ code: 'zipArchive' });
});
