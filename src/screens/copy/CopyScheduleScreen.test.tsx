import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import {
  pressButton,
  pressButtonTwice,
  pressControl,
  selectOption,
} from '../../../test/screens/controls';
import { typeSearch } from '../../../test/screens/homeActions';
import { pickDate } from '../../../test/screens/pickerActions';
import { expectDayEvents, openToday } from '../../../test/screens/scheduleActions';
import { failStatement } from '../../../test/support/queryInspection';
import { readAllEvents } from '../../../test/support/seedData';

const EVENTS = [
  { title: 'Brunch', startTime: '11:00' },
  { title: 'Trio', startTime: '19:30' },
];
const TRIP = { title: 'Lisbon', date: '2027-01-08', endDate: '2027-01-12' };

async function openDayCopy(drafts = EVENTS) {
  const context = await openToday(drafts);
  await pressButton('Copy this day');
  return context;
}

test('copies a day and shows the copies on the target date', async () => {
  await openDayCopy();
  await pickDate('Date', '2027-01-20');

  await pressButton('Copy 2 events');

  expect(await screen.findByText('2 events copied to Want')).toBeOnTheScreen();
  await expectDayEvents(['Brunch, 11:00, Want', 'Trio, 19:30, Want']);
});

test('omits a deselected event', async () => {
  await openDayCopy();
  await pressControl('checkbox', 'Brunch, 11:00');
  await pickDate('Date', '2027-01-20');

  await pressButton('Copy 1 event');

  await expectDayEvents(['Trio, 19:30, Want']);
});

test('starts with a multi-day event deselected', async () => {
  await openDayCopy([...EVENTS, TRIP]);

  expect(await screen.findByRole('checkbox', { name: /^Lisbon, / })).not.toBeChecked();
  expect(screen.getByLabelText('Copy 2 events')).toBeOnTheScreen();
});

test('Select all includes a multi-day event', async () => {
  await openDayCopy([...EVENTS, TRIP]);

  await pressButton('Select all');

  expect(screen.getByLabelText('Copy 3 events')).toBeOnTheScreen();
});

test('renders only the first rows of a day with 300 events', async () => {
  await openDayCopy(range(300).map(index => ({ title: `Talk ${index}` })));

  await screen.findByText('Copy 300 events');

  expect(screen.getAllByRole('checkbox')).toHaveLength(10);
});

test('names a single copied event in the snackbar', async () => {
  await openDayCopy([{ title: 'Brunch' }]);
  await pickDate('Date', '2027-01-20');

  await pressButton('Copy 1 event');

  expect(await screen.findByText('“Brunch” copied to Want')).toBeOnTheScreen();
});

test('Undo deletes the copies and keeps the originals', async () => {
  await openDayCopy();
  await pressButton('Copy 2 events');

  await pressButton('Undo');

  await expectDayEvents(['Brunch, 11:00, Went', 'Trio, 19:30, Went']);
});

test('reports a failed Undo', async () => {
  const { sqlDriver } = await openDayCopy();
  await pressButton('Copy 2 events');
  await screen.findByText('Undo');
  failStatement(sqlDriver, 'delete from "event"');

  await pressButton('Undo');

  expect(await screen.findByText('The copy could not be undone.')).toBeOnTheScreen();
});

test('opens from Detail with that event selected', async () => {
  await openToday(EVENTS);
  await pressButton(/^Trio, /);
  await pressButton('Copy');

  await pressButton('Copy 1 event');

  await expectDayEvents(['Brunch, 11:00, Went', 'Trio, 19:30, Went', 'Trio (copy), 19:30, Want']);
});

test('copies an event that was found in the picker', async () => {
  await openDayCopy([...EVENTS, { title: 'Lisbon', date: '2026-05-01', endDate: '2026-05-05' }]);
  await pickDate('Date', '2027-01-20');
  await pressControl('tab', 'One event');
  await pressButton(/^Brunch, /);
  await typeSearch('lis');
  await selectOption(/^Lisbon, /);

  await pressButton('Copy 1 event');

  await expectDayEvents(['Lisbon, All day, Day 1 of 5, Want']);
});

test('preselects Went for a past date', async () => {
  await openDayCopy();

  await pickDate('Date', '2027-01-04');

  expect(await screen.findByRole('radio', { name: 'Went' })).toBeChecked();
});

test('keeps the chosen list when the date changes', async () => {
  await openDayCopy();
  await selectOption('Went');

  await pickDate('Date', '2027-01-20');

  expect(await screen.findByRole('radio', { name: 'Went' })).toBeChecked();
});

test('disables copying for a day without events', async () => {
  await openDayCopy();

  await pickDate('Day', '2027-01-04');

  expect(await screen.findByText(/^This day has no events/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nothing to copy')).toBeDisabled();
});

test('copies once when the button is pressed twice', async () => {
  const context = await openDayCopy();

  await pressButtonTwice('Copy 2 events');

  await screen.findByText('2 events copied to Want');
  expect(await readAllEvents(context)).toHaveLength(4);
});

test('keeps the form for a retry after a failure', async () => {
  const { sqlDriver } = await openDayCopy();
  jest.spyOn(sqlDriver, 'execute').mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Copy 2 events');
  await screen.findByText(/^This could not be saved/);

  await pressButton('Copy 2 events');

  expect(await screen.findByText('2 events copied to Want')).toBeOnTheScreen();
});
