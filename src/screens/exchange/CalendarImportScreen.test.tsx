import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { buildCalendarText, buildEventText } from '../../../test/builders/calendars';
import { pressButton, pressControl } from '../../../test/screens/controls';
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
