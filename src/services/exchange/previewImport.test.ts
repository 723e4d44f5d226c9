import { AbortError, noop } from 'es-toolkit';

import { buildCalendarText, buildEventText } from '../../../test/builders/calendars';
import {
  importCalendarText,
  previewCalendarText,
  writeCalendarText,
} from '../../../test/support/calendarFiles';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { previewImport } from './previewImport';

const monthlyText = buildCalendarText(
  buildEventText('SUMMARY:Club', 'DTSTART:20271201', 'RRULE:FREQ=MONTHLY'),
);

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

test.each([
  ['an accepted', monthlyText],
  ['a refused', 'plain text'],
])('deletes the cache copy of %s file', async (_description, text) => {
  const file = await writeCalendarText(context, text);

  await Promise.allSettled([previewImport(context, file, noop)]);

  expect(await context.fileStorage.pathExists(file.path)).toBe(false);
});

test('refuses a file over 20 MB without reading it', async () => {
  jest.spyOn(context.fileStorage, 'getFileSize').mockResolvedValue(20_000_001);
  const readText = jest.spyOn(context.fileStorage, 'readText');

  await expect(previewCalendarText(context, monthlyText)).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
  expect(readText).not.toHaveBeenCalled();
});

test('converts a UTC time with the offset that the device zone had on that date', async () => {
  jest.spyOn(context.clock, 'getTimeZone').mockReturnValue('Asia/Almaty');
  const text = buildCalendarText(buildEventText('DTSTART:20230115T183000Z'));

  const { candidates } = await previewCalendarText(context, text);

  expect(candidates).toMatchObject([{ date: '2023-01-16', startTime: '00:30' }]);
});

test('reports stored events only as already imported', async () => {
  await importCalendarText(context, monthlyText);

  const { issues } = await previewCalendarText(context, monthlyText);

  expect(issues.map(issue => issue.reason)).toEqual(['alreadyImported', 'alreadyImported']);
});

test('stops in the middle of a rule when it is aborted', async () => {
  const file = await writeCalendarText(context, monthlyText);
  const controller = new AbortController();
  let timeMs = context.clock.getCurrentTime().getTime();
  jest.spyOn(context.clock, 'getCurrentTime').mockImplementation(() => new Date((timeMs += 100)));
  const abortDuringExpansion = (fraction: number) => fraction >= 0.5 && controller.abort();

  await expect(
    previewImport(context, file, abortDuringExpansion, controller.signal),
  ).rejects.toBeInstanceOf(AbortError);
});
