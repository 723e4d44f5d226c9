import { noop } from 'es-toolkit';

import { buildCalendarText, buildEventText } from '../../../test/builders/calendars';
import { importCalendarText, previewCalendarText } from '../../../test/support/calendarFiles';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { editEvent, readAllEvents, seedEvent } from '../../../test/support/seedData';
import { setTimeZone } from '../../../test/support/timeZones';
import { writeCalendarFile } from './calendarFiles';
import { importEvents } from './importEvents';

const START = 'DTSTART:20270301T200000Z';
const concertText = buildCalendarText(
  buildEventText('UID:1', START, 'SUMMARY:Concert', 'LOCATION:Hall', 'CATEGORIES:live'),
);

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function exportCalendarText() {
  const { path } = await writeCalendarFile(context, noop);
  return context.fileStorage.readText(path);
}

test('stores an event with its tag and destination', async () => {
  await importCalendarText(context, concertText);

  expect(await readAllEvents(context)).toMatchObject([
    { title: 'Concert', list: 'want', tagNames: ['live'], destinations: [{ name: 'Hall' }] },
  ]);
});

test('names an event without a summary', async () => {
  const events = await importCalendarText(context, buildCalendarText(buildEventText(START)));

  expect(events).toMatchObject([{ title: 'Untitled event' }]);
});

test('adds nothing when a later batch fails', async () => {
  const event = buildEventText('DTSTART:20250101', 'RRULE:FREQ=DAILY;COUNT=501');
  const { candidates } = await previewCalendarText(context, buildCalendarText(event));
  candidates[500].date = 'invalid';

  await expect(importEvents(context, candidates, noop)).rejects.toThrow();

  expect(await readAllEvents(context)).toEqual([]);
});

test('adds nothing when the same preview is submitted again', async () => {
  const { candidates } = await previewCalendarText(context, concertText);
  await importEvents(context, candidates, noop);

  expect(await importEvents(context, candidates, noop)).toEqual([]);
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

    expect(await importCalendarText(context, text)).toHaveLength(2);
    expect(await importCalendarText(context, text)).toEqual([]);
  });

  test('after the device changes zone', async () => {
    await importCalendarText(context, concertText);
    setTimeZone('America/Los_Angeles');

    expect(await importCalendarText(context, concertText)).toEqual([]);
  });

  test('after the user edits the event', async () => {
    const [{ id }] = await importCalendarText(context, concertText);
    await editEvent(context, id, { title: 'Renamed', date: '2027-04-01' });

    expect(await importCalendarText(context, concertText)).toEqual([]);
  });

  test('for the export of an event that was created in the app', async () => {
    await seedEvent(context);

    expect(await importCalendarText(context, await exportCalendarText())).toEqual([]);
  });

  test('for the export of an imported event', async () => {
    await importCalendarText(context, concertText);

    expect(await importCalendarText(context, await exportCalendarText())).toEqual([]);
  });
});

test('adds an event from another file that reuses a UID on another date', async () => {
  await importCalendarText(context, concertText);
  const text = buildCalendarText(buildEventText('UID:1', 'DTSTART:20270601', 'SUMMARY:Play'));

  expect(await importCalendarText(context, text)).toMatchObject([{ title: 'Play' }]);
});
