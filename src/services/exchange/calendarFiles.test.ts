import { noop, pick } from 'es-toolkit';
import fc from 'fast-check';

import { buildDestination, buildRule } from '../../../test/builders/events';
import { importCalendarText } from '../../../test/support/calendarFiles';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { readEvent, seedEvent } from '../../../test/support/seedData';
import { deleteEvents } from '../../database/repositories/eventWriteRepository';
import { addDaysToDate, MIN_DATE } from '../../domain/dates';
import { calculateEndDate } from '../../domain/events/eventDates';
import type { EventDraft } from '../../domain/events/eventDraft';
import { writeCalendarFile, writeEventFile } from './calendarFiles';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function exportEvent(fields: Partial<EventDraft>) {
  const event = await readEvent(context, await seedEvent(context, fields));
  const { path } = await writeEventFile(context, event);
  return { event, text: await context.fileStorage.readText(path) };
}

test('writes a calendar with a UID from the event id and a floating time', async () => {
  const { event, text } = await exportEvent({ date: '2027-06-01', startTime: '19:30' });

  expect(text.split('\r\n')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Wend//Wend//EN',
    'BEGIN:VEVENT',
    `UID:${event.id}@wend`,
    'DTSTAMP:20270109T000000Z',
    'DTSTART:20270601T193000',
    'SUMMARY:Summer Fest',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test('writes an exclusive end date for an all-day event', async () => {
  const { text } = await exportEvent({ date: '2027-05-01', endDate: '2027-05-31' });

  expect(text).toContain('DTSTART;VALUE=DATE:20270501\r\nDTEND;VALUE=DATE:20270601\r\n');
});

test.each([
  { endTime: '23:30', endDate: null, expectedEnd: '20270601T233000' },
  { endTime: '01:00', endDate: null, expectedEnd: '20270602T010000' },
  { endTime: '10:00', endDate: '2027-06-03', expectedEnd: '20270603T100000' },
])('writes endTime $endTime with endDate $endDate', async ({ expectedEnd, ...fields }) => {
  const { text } = await exportEvent({ date: '2027-06-01', startTime: '22:00', ...fields });

  expect(text).toContain(`DTSTART:20270601T220000\r\nDTEND:${expectedEnd}\r\n`);
});

test('writes only the first destination as the location', async () => {
  const destinations = [buildDestination(), buildDestination({ name: 'Hotel' })];

  const { text } = await exportEvent({ destinations });

  expect(text).toContain(
    'LOCATION:Yoyogi Park\\, Shibuya\\, Tokyo\\, Japan\r\nGEO:35.671500;139.694900\r\nEND:VEVENT',
  );
});

test('writes the typed address of a destination without a search result', async () => {
  const hotel = buildDestination({ name: 'Hotel', query: '2 High Street', address: null });

  const { text } = await exportEvent({ destinations: [hotel] });

  expect(text).toContain('LOCATION:Hotel\\, 2 High Street\r\n');
});

test('writes tags as categories', async () => {
  const { text } = await exportEvent({ tagNames: ['live', 'rock, pop'] });

  expect(text).toContain('CATEGORIES:live,rock\\, pop\r\n');
});

test('folds lines at 75 bytes', async () => {
  const { text } = await exportEvent({ notes: '花火🎆'.repeat(40) + 'a'.repeat(200) });

  expect(Math.max(...text.split('\r\n').map(line => Buffer.byteLength(line)))).toBe(75);
});

test('writes each occurrence as a single event', async () => {
  const recurrence = buildRule({ freq: 'monthly', until: '2027-03-31' });
  await seedEvent(context, { date: '2027-01-31', recurrence });

  const { path } = await writeCalendarFile(context, noop);

  expect((await context.fileStorage.readText(path)).match(/(DTSTART|RRULE).*/g)).toEqual([
    'DTSTART;VALUE=DATE:20270131',
    'DTSTART;VALUE=DATE:20270228',
    'DTSTART;VALUE=DATE:20270331',
  ]);
});

test('export then import keeps the title, dates, time, notes and tags', async () => {
  const characters = [...'an ,;:\\"^<é祭🎆\t\u2028'];
  const createText = (units: string[], maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...units), maxLength, size: 'max' });
  const isVisible = (text: string) => text.trim() !== '';
  const fieldsArbitrary = fc.record({
    title: createText(characters, 100).filter(isVisible),
    date: fc.nat(109_572).map(dayCount => addDaysToDate(MIN_DATE, dayCount)),
    endOffsetDays: fc.option(fc.integer({ min: 1, max: 400 }), { freq: 2 }),
    startTime: fc.constantFrom(null, '00:00', '02:30', '23:59'),
    notes: createText([...characters, '\n', 'END:VEVENT', 'BEGIN:VEVENT'], 200),
    tagNames: fc.array(createText(characters, 30).filter(isVisible), { maxLength: 5 }),
  });
  const keys = ['title', 'date', 'endDate', 'startTime', 'notes', 'tagNames'] as const;

  await fc.assert(
    fc.asyncProperty(fieldsArbitrary, async ({ endOffsetDays, ...fields }) => {
      const endDate = calculateEndDate(fields.date, endOffsetDays);
      fc.pre(endDate !== fields.date);
      const { event, text } = await exportEvent({ ...fields, endDate });
      await deleteEvents(context.database, [event.id]);

      const [{ id }] = (await importCalendarText(context, text)).addedEvents;

      expect(pick(await readEvent(context, id), keys)).toEqual(pick(event, keys));
    }),
    { seed: 8, numRuns: 150 },
  );
});
