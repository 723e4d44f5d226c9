import { readFileSync } from 'node:fs';

import { buildEventText } from '../../../test/builders/calendars';
import { parseCalendarText, parseParts } from '../../../test/support/calendarFiles';

const ticketText = readFileSync('test/fixtures/calendars/ticket.ics', 'utf8');
const START = 'DTSTART:20270301T190000';
const validEvent = buildEventText('UID:valid', START, 'SUMMARY:Valid');

describe('a ticket file with a byte order mark', () => {
  test.each([
    ['Japanese text and emoji after a parameter', { title: '隅田川花火大会 🎆' }],
    [
      'folded and escaped notes, without the alarm',
      { notes: 'Gate B, row 3; seat 12\nBring the PDF from C:\\tickets' },
    ],
    ['categories as tags', { tagNames: ['花火', 'summer, 2027'] }],
    [
      'LOCATION and GEO as a destination',
      { destinations: [{ name: '隅田公園, 東京都墨田区', lat: 35.7121, lng: 139.8036 }] },
    ],
  ])('reads %s', async (_description, expectedFields) => {
    const { events } = await parseCalendarText(ticketText);

    expect(events).toMatchObject([expectedFields]);
  });

  test.each(['\n', '\r', '\r\r\n'])('gives the same result with line ending %j', async ending => {
    const preview = await parseCalendarText(ticketText.replaceAll('\r\n', ending));

    expect(preview).toEqual(await parseCalendarText(ticketText));
  });
});

test('does not use the description of an alarm as notes', async () => {
  const alarm = ['BEGIN:VALARM', 'DESCRIPTION:Reminder', 'END:VALARM'];

  const { events } = await parseParts(buildEventText(START, ...alarm));

  expect(events).toMatchObject([{ notes: '' }]);
});

test.each(['95;10', '0;0', 'unknown'])('ignores GEO %s', async geo => {
  const { events } = await parseParts(buildEventText(START, 'LOCATION:Hall', `GEO:${geo}`));

  expect(events).toMatchObject([{ destinations: [{ name: 'Hall', lat: null, lng: null }] }]);
});

test.each([
  ['titleTooLong', `SUMMARY:${'🎆'.repeat(101)}`, { title: '🎆'.repeat(100) }],
  ['notesTooLong', `DESCRIPTION:${'n'.repeat(5001)}`, { notes: 'n'.repeat(5000) }],
  ['tagTooLong', `CATEGORIES:${'t'.repeat(31)}`, { tagNames: ['t'.repeat(30)] }],
  ['locationTooLong', `LOCATION:${'l'.repeat(201)}`, { destinations: [{ name: 'l'.repeat(200) }] }],
])('truncates the text and reports %s', async (reason, line, expectedFields) => {
  const preview = await parseParts(buildEventText(START, line));

  expect(preview).toMatchObject({ events: [expectedFields], issues: [{ reason }] });
});

test.each([
  ['no start', 'unreadable', []],
  ['a start on February 30', 'unreadable', ['DTSTART:20270230']],
  ['a start at 25:00', 'unreadable', ['DTSTART:20270301T250000']],
  ['a line without a colon', 'unreadable', [START, 'stray text']],
  ['an unknown frequency', 'unreadable', [START, 'RRULE:FREQ=SOMETIMES']],
  ['a rule without a frequency', 'unreadable', [START, 'RRULE:COUNT=3']],
  ['a lunar rule', 'unreadable', [START, 'RRULE:RSCALE=CHINESE;FREQ=YEARLY']],
  ['a rule by week number', 'unreadable', [START, 'RRULE:FREQ=YEARLY;BYWEEKNO=9;BYDAY=MO']],
  ['a start before 1900', 'dateOutOfRange', ['DTSTART:18991231']],
  ['an end after 2199', 'dateOutOfRange', [START, 'DTEND:99991231T000000']],
  ['a cancelled status', 'cancelled', [START, 'STATUS:CANCELLED']],
])('skips only the event with %s, as %s', async (_description, reason, lines) => {
  const preview = await parseParts(buildEventText('SUMMARY:Bad', ...lines), validEvent);

  expect(preview).toMatchObject({
    events: [{ title: 'Valid' }],
    issues: [{ reason, title: 'Bad' }],
  });
});

test('keeps the complete events of a truncated file', async () => {
  const preview = await parseCalendarText(`BEGIN:VCALENDAR\n${validEvent}\nBEGIN:VEVENT\n${START}`);

  expect(preview).toMatchObject({
    events: [{ title: 'Valid' }],
    issues: [{ reason: 'incomplete' }],
    isTruncated: true,
  });
});

test('skips the events of a cancellation message', async () => {
  const preview = await parseParts('METHOD:CANCEL', validEvent);

  expect(preview).toMatchObject({ events: [], issues: [{ reason: 'cancelled', title: 'Valid' }] });
});

test('uses one copy of an event that the file lists twice', async () => {
  const preview = await parseParts(validEvent, validEvent);

  expect(preview).toMatchObject({
    events: [{ title: 'Valid' }],
    issues: [{ reason: 'duplicate' }],
  });
});

test('accepts a calendar without events', async () => {
  expect(await parseParts()).toMatchObject({ events: [], issues: [] });
});

test('refuses text that is not a calendar', async () => {
  await expect(parseCalendarText('date,title')).rejects.toMatchObject({ code: 'notCalendar' });
});

test('reports a file that ends between two events as truncated', async () => {
  expect((await parseCalendarText(`BEGIN:VCALENDAR\n${validEvent}\nBEG`)).isTruncated).toBe(true);
});
