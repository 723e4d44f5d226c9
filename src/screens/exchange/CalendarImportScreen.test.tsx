import { writeFileSync } from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { sql } from 'kysely';

import { buildCalendarText, buildEventText } from '../../../test/builders/calendars';
import { performAction, pressButton, pressControl } from '../../../test/screens/controls';
import { findCard } from '../../../test/screens/homeActions';
import { runWithRealTimers } from '../../../test/screens/realTimers';
import { renderApp } from '../../../test/screens/renderApp';
import { importCalendarText, writeCalendarText } from '../../../test/support/calendarFiles';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { readAllEvents } from '../../../test/support/seedData';

const cancelledEvent = buildEventText('SUMMARY:Picnic', 'DTSTART:20270401', 'STATUS:CANCELLED');
const calendarText = buildCalendarText(
  buildEventText('SUMMARY:Concert', 'DTSTART:20270301T190000'),
  buildEventText('SUMMARY:Ballet', 'DTSTART:20261212'),
  cancelledEvent,
);

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function selectFile(text: string) {
  context.fileExchange.selectedPath = (await writeCalendarText(context, text)).path;
}

async function openImport(text = calendarText) {
  await renderApp(context);
  await selectFile(text);
  await pressButton('Settings');
  await pressButton(/^Import calendar/);
}

test('adds the events and shows the upcoming one on Home', async () => {
  await openImport();

  await pressButton('Add 2 events');

  expect(await screen.findByText('Added 2 events')).toBeOnTheScreen();
  expect(await findCard('Concert')).toBeOnTheScreen();
});

test('Cancel stops a running import and returns to the selection', async () => {
  await openImport();
  await screen.findByRole('button', { name: 'Add 2 events' });
  let resumeImport;
  jest.spyOn(context.sqlDriver, 'execute').mockImplementationOnce(async (...parameters) => {
    await new Promise(resolve => (resumeImport = resolve));
    return context.sqlDriver.execute(...parameters);
  });
  await pressButton('Add 2 events');

  await pressButton('Cancel');
  await performAction(() => resumeImport());

  expect(await screen.findByRole('button', { name: 'Add 2 events' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(await readAllEvents(context)).toEqual([]);
});

test('omits a deselected event', async () => {
  await openImport();

  await pressControl('checkbox', 'Concert, Mon 1 Mar 2027 · 19:00');
  await pressButton('Add 1 event');

  await findCard('Ballet');
  expect(await readAllEvents(context)).toMatchObject([{ title: 'Ballet', list: 'went' }]);
});

test('disables the action after "None"', async () => {
  await openImport();

  await pressButton('Select none in New');

  expect(screen.getByRole('button', { name: 'Select events to import' })).toBeDisabled();
});

test('selects every event with "All"', async () => {
  await openImport();
  await pressButton('Select none in New');

  await pressButton('Select all in New');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('names a skipped event and the reason', async () => {
  await openImport();

  await pressButton('1 skipped, Cancelled');

  expect(await screen.findByText('Picnic')).toBeOnTheScreen();
  expect(screen.getByText('Marked as cancelled in the calendar.')).toBeOnTheScreen();
});

test('keeps the preview after a failed write, so that a retry succeeds', async () => {
  await openImport();
  await sql`PRAGMA query_only = ON`.execute(context.database);
  await pressButton('Add 2 events');
  expect(await screen.findByRole('alert')).toHaveTextContent(/^No events were added/);
  await sql`PRAGMA query_only = OFF`.execute(context.database);

  await pressButton('Add 2 events');

  expect(await findCard('Concert')).toBeOnTheScreen();
});

test('says that an imported file has nothing new', async () => {
  await runWithRealTimers(() => importCalendarText(context, calendarText));

  await openImport();

  expect(await screen.findByRole('heading', { name: 'Nothing new to add' })).toBeOnTheScreen();
});

test.each([
  ['This calendar is empty', buildCalendarText()],
  ['No events can be added', buildCalendarText(cancelledEvent)],
  ['This is not a calendar file', 'date,title'],
  ['This file is cut off', calendarText.slice(0, 60)],
])('offers another file after "%s"', async (name, text) => {
  await openImport(text);
  await screen.findByRole('heading', { name });
  await selectFile(calendarText);

  await pressButton('Choose another file');

  expect(await screen.findByRole('button', { name: 'Add 2 events' })).toBeOnTheScreen();
});

test('reports a file that the picker cannot copy', async () => {
  jest.spyOn(context.fileExchange, 'pickFile').mockRejectedValue(new Error('copy failed'));

  await openImport();

  expect(await screen.findByText(/^That file could not be opened/)).toBeOnTheScreen();
});

test('removes the added events with Undo', async () => {
  await openImport();
  await pressButton('Add 2 events');
  await findCard('Concert');

  await pressButton('Undo');

  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
  expect(await readAllEvents(context)).toEqual([]);
});

test('shows only the rows that match the search', async () => {
  await openImport();

  fireEvent.changeText(await screen.findByLabelText('Search this file'), 'BALL');

  await waitFor(() => expect(screen.queryByText('Concert')).toBeNull());
  expect(screen.getByRole('checkbox', { name: /^Ballet/ })).toBeOnTheScreen();
});

test('gives the new events the chosen genre', async () => {
  await openImport();
  await pressButton('Genre for new events, None');

  await pressControl('radio', 'Concert');
  await pressButton('Add 2 events');

  await screen.findByText('Added 2 events');
  const events = await readAllEvents(context);
  expect(events.map(event => event.genre.name)).toEqual(['Concert', 'Concert']);
});

test('expands a long section', async () => {
  const entries = range(11).map(index => buildEventText(`SUMMARY:${index}`, 'DTSTART:20270301'));
  await openImport(buildCalendarText(...entries));

  await pressButton('Show all 11');

  expect(screen.getAllByRole('checkbox')).toHaveLength(11);
});

test('shows a changed entry as an update', async () => {
  const buildGig = (time: string) =>
    buildEventText('UID:gig', 'SUMMARY:Gig', `DTSTART:20270306T${time}00`);
  await runWithRealTimers(() => importCalendarText(context, buildCalendarText(buildGig('1900'))));

  await openImport(buildCalendarText(buildGig('1930'), buildEventText('DTSTART:20270401')));

  expect(await screen.findByText('19:00 → 19:30 · keeps photos and costs')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1, update 1' })).toBeEnabled();
});

describe('a repeating entry', () => {
  const choirText = buildCalendarText(
    buildEventText('SUMMARY:Choir', 'DTSTART:20270115', 'RRULE:FREQ=MONTHLY;COUNT=3'),
  );

  test('is one row, which opens its dates', async () => {
    await openImport(choirText);

    await pressButton('Choir, 3 dates · Jan to Mar 2027');
    await pressControl('checkbox', 'Mon 15 Feb 2027');

    expect(await screen.findByText('2 of 3 dates')).toBeOnTheScreen();
  });

  test('has a checkbox for all of its dates', async () => {
    await openImport(choirText.replace(';COUNT=3', ''));

    await pressControl('checkbox', 'Every date of Choir');

    expect(screen.getByRole('button', { name: 'Add 12 events' })).toBeEnabled();
  });
});

test('converts UTC times to the chosen zone, and keeps the selection', async () => {
  await openImport(buildCalendarText(buildEventText('SUMMARY:Hotel', 'DTSTART:20270501T190000Z')));
  await pressControl('checkbox', 'Hotel, Sun 2 May 2027 · 04:00');

  await pressButton('Times in UTC, Shown in Tokyo time');
  await pressControl('radio', /^New York/);

  const name = 'Hotel, Sat 1 May 2027 · 15:00 New York time';
  expect(await screen.findByRole('checkbox', { name })).not.toBeChecked();
});

test('warns that a truncated file lacks events', async () => {
  await openImport(calendarText.slice(0, calendarText.length / 2));

  expect(await screen.findByText(/^This file is cut off, so its last/)).toBeOnTheScreen();
});

test('reads a file that is not UTF-8 in the chosen encoding', async () => {
  await renderApp(context);
  await selectFile('');
  const bytes = Buffer.from(calendarText.replace('Concert', 'Café'), 'latin1');
  writeFileSync(context.fileExchange.selectedPath, bytes);
  await pressButton('Settings');
  await pressButton(/^Import calendar/);
  await screen.findByRole('heading', { name: 'This file is not UTF-8' });

  await pressButton(/^Windows-1252/);

  expect(await screen.findByText('Café')).toBeOnTheScreen();
});
