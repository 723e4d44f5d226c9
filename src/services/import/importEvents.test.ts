import { noop } from 'es-toolkit';

import { buildCalendarText, buildEventText } from '../../../test/builders/calendars';
import { importCalendarText, previewCalendarText } from '../../../test/support/calendarFiles';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { editEvent, readAllEvents, seedEvent } from '../../../test/support/seedData';
import { setTimeZone } from '../../../test/support/timeZones';
import { BUILT_IN_GENRES } from '../../domain/genres/builtInGenres';
import { writeCalendarFile } from '../exchange/calendarFiles';
import { importEvents } from './importEvents';

const START = 'DTSTART:20270301T200000Z';
const concertText = buildCalendarText(
  buildEventText('UID:1', START, 'SUMMARY:Concert', 'LOCATION:Hall', 'CATEGORIES:live'),
);

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function addEvents(text: string) {
  return (await importCalendarText(context, text)).addedEvents;
}

async function exportCalendarText() {
  const { path } = await writeCalendarFile(context, noop);
  return context.fileStorage.readText(path);
}

test('stores an event with its tag and destination', async () => {
  await addEvents(concertText);

  expect(await readAllEvents(context)).toMatchObject([
    { title: 'Concert', list: 'want', tagNames: ['live'], destinations: [{ name: 'Hall' }] },
  ]);
});

test('stores the text and the links of an HTML description', async () => {
  const description = 'DESCRIPTION:<b>Hall A</b><br><a href="https://example.com/t">Tickets</a>';

  await addEvents(buildCalendarText(buildEventText(START, description)));

  expect(await readAllEvents(context)).toMatchObject([
    { notes: 'Hall A\nTickets (https://example.com/t)' },
  ]);
});

test('names an event without a summary', async () => {
  const events = await addEvents(buildCalendarText(buildEventText(START)));

  expect(events).toMatchObject([{ title: 'Untitled event' }]);
});

test('gives the chosen genre only to a candidate without its own', async () => {
  const [ownGenre, chosenGenre] = BUILT_IN_GENRES;
  const text = buildCalendarText(buildEventText(START, 'RRULE:FREQ=DAILY;COUNT=2'));
  const { candidates } = await previewCalendarText(context, text);
  candidates[0].content.genreId = ownGenre.id;

  await importEvents(context, { candidates, genreId: chosenGenre.id }, noop);

  expect(await readAllEvents(context)).toMatchObject([
    { genreId: ownGenre.id },
    { genreId: chosenGenre.id },
  ]);
});

test('adds nothing when a later batch fails', async () => {
  const event = buildEventText('DTSTART:20250101', 'RRULE:FREQ=DAILY;COUNT=501');
  const { candidates } = await previewCalendarText(context, buildCalendarText(event));
  candidates[500].content.date = 'invalid';

  await expect(importEvents(context, { candidates, genreId: null }, noop)).rejects.toThrow();

  expect(await readAllEvents(context)).toEqual([]);
});

test('adds nothing when the same preview is submitted again', async () => {
  const { candidates } = await previewCalendarText(context, concertText);
  await importEvents(context, { candidates, genreId: null }, noop);

  const { addedEvents } = await importEvents(context, { candidates, genreId: null }, noop);

  expect(addedEvents).toEqual([]);
});

describe('a second import adds nothing', () => {
  test.each([
    ['events without a UID', ['A', 'B'].map(title => buildEventText(START, `SUMMARY:${title}`))],
    [
      'events that share a UID',
      ['A', 'B'].map(title => buildEventText('UID:1', START, `SUMMARY:${title}`)),
    ],
    ['a rule', [buildEventText('UID:1', START, 'RRULE:FREQ=DAILY;COUNT=2')]],
  ])('for %s', async (_description, eventTexts) => {
    const text = buildCalendarText(...eventTexts);

    expect(await addEvents(text)).toHaveLength(2);
    expect(await addEvents(text)).toEqual([]);
  });

  test('after the device changes zone', async () => {
    await addEvents(concertText);
    setTimeZone('America/Los_Angeles');

    expect(await addEvents(concertText)).toEqual([]);
  });

  test('after the user edits the event', async () => {
    const [{ id }] = await addEvents(concertText);
    await editEvent(context, id, { title: 'Renamed', date: '2027-04-01' });

    expect(await addEvents(concertText)).toEqual([]);
  });

  test('for the export of an event that was created in the app', async () => {
    await seedEvent(context);

    expect(await addEvents(await exportCalendarText())).toEqual([]);
  });

  test('for the export of an imported event', async () => {
    await addEvents(concertText);

    expect(await addEvents(await exportCalendarText())).toEqual([]);
  });
});

test('adds an event from another file that reuses a UID on another date', async () => {
  await addEvents(concertText);
  const text = buildCalendarText(buildEventText('UID:1', 'DTSTART:20270601', 'SUMMARY:Play'));

  expect(await addEvents(text)).toMatchObject([{ title: 'Play' }]);
});
