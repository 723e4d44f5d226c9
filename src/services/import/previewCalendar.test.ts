import { AbortError } from 'es-toolkit';

import { buildCalendarText, buildEventText } from '../../../test/builders/calendars';
import { importCalendarText, previewCalendarText } from '../../../test/support/calendarFiles';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { previewCalendar } from './previewCalendar';

const monthlyText = buildCalendarText(
  buildEventText('SUMMARY:Club', 'DTSTART:20271201', 'RRULE:FREQ=MONTHLY'),
);
const hotelText = buildCalendarText(buildEventText('DTSTART:20270501T190000Z'));

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Each character of `titleBytes` is one byte. */
function buildCalendarBytes(titleBytes: string) {
  const text = buildCalendarText(buildEventText('DTSTART:20270306', `SUMMARY:${titleBytes}`));
  return Buffer.from(text, 'latin1');
}

describe('encoding', () => {
  test.each([
    ['UTF-8', '\xe8\x8a\xb1\xe7\x81\r\n \xab\xe5\xa4\xa7\xe4\xbc\x9a', '花火大会'],
    ['Shift_JIS', '\x89\xd4\x89\r\n \xce\x95\x5c', '花火表'],
    ['Windows-1252', 'Caf\r\n \xe9\r\n  \x80', 'Café €'],
  ])('unfolds the %s bytes before decoding them', async (encoding, titleBytes, title) => {
    const preview = await previewCalendarText(context, buildCalendarBytes(titleBytes), {
      encoding,
    });

    expect(preview.candidates).toMatchObject([{ content: { title } }]);
  });

  test('unfolds UTF-16 after decoding it', async () => {
    const text = buildCalendarText(buildEventText('DTSTART:20270306', 'SUMMARY:花\r\n 火'));

    const preview = await previewCalendarText(context, Buffer.from(text, 'utf16le'), {
      encoding: 'UTF-16',
    });

    expect(preview.candidates).toMatchObject([{ content: { title: '花火' } }]);
  });

  test.each([
    ['Shift_JIS', buildCalendarBytes('\x89\xd4')],
    ['Windows-1252', buildCalendarBytes('Caf\xe9')],
    ['UTF-16 without a byte order mark', Buffer.from(hotelText, 'utf16le')],
  ])('refuses %s as UTF-8', async (_description, bytes) => {
    await expect(previewCalendarText(context, bytes)).rejects.toMatchObject({
      code: 'invalidEncoding',
    });
  });

  test('reports a file that ends inside a character as truncated', async () => {
    const bytes = Buffer.from('BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:花').subarray(0, -1);

    await expect(previewCalendarText(context, bytes)).rejects.toMatchObject({
      code: 'fileTruncated',
    });
  });
});

describe('the zone for UTC times', () => {
  test('is that of the device by default', async () => {
    expect(await previewCalendarText(context, hotelText)).toMatchObject({
      utcZone: 'Asia/Tokyo',
      candidates: [{ content: { date: '2027-05-02', startTime: '04:00', notes: '' } }],
    });
  });

  test('can be chosen', async () => {
    const preview = await previewCalendarText(context, hotelText, { utcZone: 'America/New_York' });

    expect(preview.candidates).toMatchObject([
      { content: { date: '2027-05-01', startTime: '15:00', notes: 'New York time' } },
    ]);
  });

  test('is named in the language of the app', async () => {
    const options = { utcZone: 'America/New_York', language: 'ja' };

    const { candidates } = await previewCalendarText(context, hotelText, options);

    expect(candidates).toMatchObject([{ zoneLabel: 'ニューヨーク時間' }]);
  });

  test('is null for a file without UTC times', async () => {
    expect((await previewCalendarText(context, monthlyText)).utcZone).toBeNull();
  });

  test('applies the offset that it had on the date', async () => {
    jest.spyOn(context.clock, 'getTimeZone').mockReturnValue('Asia/Almaty');
    const text = buildCalendarText(buildEventText('DTSTART:20230115T183000Z'));

    const { candidates } = await previewCalendarText(context, text);

    expect(candidates).toMatchObject([{ content: { date: '2023-01-16', startTime: '00:30' } }]);
  });
});

test('reports stored events only as already imported', async () => {
  await importCalendarText(context, monthlyText);

  const { issues } = await previewCalendarText(context, monthlyText);

  expect(issues.map(issue => issue.reason)).toEqual(['alreadyImported', 'alreadyImported']);
});

test('stops in the middle of a rule when it is aborted', async () => {
  const bytes = Buffer.from(monthlyText);
  const request = { bytes, encoding: 'UTF-8', utcZone: null, language: 'en' };
  const controller = new AbortController();
  const abortDuringExpansion = (fraction: number) => fraction >= 0.5 && controller.abort();

  await expect(
    previewCalendar(context, request, abortDuringExpansion, controller.signal),
  ).rejects.toBeInstanceOf(AbortError);
});
