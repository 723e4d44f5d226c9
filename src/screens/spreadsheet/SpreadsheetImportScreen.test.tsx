import { writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { expectText, pressButton, selectOption } from '../../../test/screens/controls';
import { findCard } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { pressHardwareBack } from '../../../test/screens/systemEvents';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';

const SPREADSHEET_TEXT = 'When,What,Paid,Card\n03/04/2025,Jazz night,"6,500",Visa\n';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function selectFile(content: string | Buffer) {
  context.fileExchange.selectedPath = `${context.fileStorage.cacheDirectory}/outings.csv`;
  writeFileSync(context.fileExchange.selectedPath, content);
}

async function openImport(content: string | Buffer = SPREADSHEET_TEXT) {
  await renderApp(context);
  selectFile(content);
  await pressButton('Settings');
  await pressButton(/^Import spreadsheet, /);
}

async function importOneEvent() {
  await pressButton('Preview 1 event');
  await pressButton('Add 1 event');
  await expectText(/^Added /);
  const [event] = await readAllEvents(context);
  return event;
}

test('imports from the empty Home and shows the event there', async () => {
  await renderApp(context);
  selectFile(SPREADSHEET_TEXT);

  await pressButton('Import spreadsheet');
  await importOneEvent();

  expect(await findCard('Jazz night')).toBeOnTheScreen();
});

test('opens the calendar import from the empty Home', async () => {
  await renderApp(context);
  selectFile(SPREADSHEET_TEXT);

  await pressButton('Import calendar');

  await expectText('This is not a calendar file');
});

test('imports a column into the field that the user chooses', async () => {
  await openImport();

  await pressButton('Card, Visa, Not imported');
  await selectOption('Notes');

  expect(await importOneEvent()).toMatchObject({ title: 'Jazz night', notes: 'Visa' });
});

test('requires a title column', async () => {
  await openImport('Wann,Was\n2025-04-03,Jazz night');

  expect(
    await screen.findByRole('button', { name: 'Choose a column for the title' }),
  ).toBeDisabled();
});

test('imports ambiguous dates in the order that the user chooses', async () => {
  await openImport();

  await selectOption('4 Mar');

  expect(await importOneEvent()).toMatchObject({ date: '2025-03-04' });
});

test('does not ask for the order when one date settles it', async () => {
  await openImport(`${SPREADSHEET_TEXT}13/04/2025,Opera,,`);

  await expectText('Preview 2 events');
  expect(screen.queryByText(/ means$/)).toBeNull();
});

test('imports amounts in the currency that the user chooses', async () => {
  await openImport();

  await pressButton('Currency, JPY');
  await selectOption(/USD/);

  expect((await importOneEvent()).budgetItems).toMatchObject([
    { currency: 'USD', actualMinor: 650_000 },
  ]);
});

test('shows the total of each event in the preview', async () => {
  await openImport(`${SPREADSHEET_TEXT}03/04/2025,Jazz night,1800,`);

  await pressButton('Preview 1 event');

  await expectText('Thu 3 Apr 2025 · ¥8,300 spent');
});

test('lists a refund with its row number and the reason', async () => {
  await openImport(`${SPREADSHEET_TEXT}13/04/2025,Opera,-500,`);

  await pressButton('1 skipped, Negative amount');

  await expectText('Row 3 · Opera');
});

test('keeps the mapping after Android back leaves the preview', async () => {
  await openImport();
  await pressButton('Card, Visa, Not imported');
  await selectOption('Notes');
  await pressButton('Preview 1 event');

  await pressHardwareBack();

  expect(await screen.findByRole('button', { name: 'Card, Visa, Notes' })).toBeOnTheScreen();
});

test('offers no preview when Wend has every event', async () => {
  await seedEvent(context, { title: 'Jazz night', date: '2025-04-03' });

  await openImport();

  expect(await screen.findByRole('button', { name: 'Nothing new to add' })).toBeDisabled();
});

test('reads a Shift_JIS file after the user chooses that encoding', async () => {
  await openImport(Buffer.from('8c8f96bc0d0a89d489ce', 'hex'));

  await pressButton(/^Shift_JIS/);

  expect(await importOneEvent()).toMatchObject({ title: '花火' });
});

test('says how to convert an Excel workbook', async () => {
  await openImport('PK\x03\x04');

  await expectText('This is not a CSV file');
});

test('offers a retry when the stored events cannot be read', async () => {
  await openImport();
  await expectText('Preview 1 event');
  await sql`ALTER TABLE event RENAME TO renamedEvent`.execute(context.database);
  await selectOption('4 Mar');
  await expectText('The rows could not be compared with your events.');
  await sql`ALTER TABLE renamedEvent RENAME TO event`.execute(context.database);

  await pressButton('Try again');

  expect(await importOneEvent()).toMatchObject({ date: '2025-03-04' });
});
