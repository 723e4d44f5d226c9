import { screen } from '@testing-library/react-native';

import { buildRule } from '../../../test/builders/events';
import { pressButton, selectOption } from '../../../test/screens/controls';
import { openSavedEvent, saveForm } from '../../../test/screens/editorActions';
import { openYearPage, pickDate, selectDateOnYearPage } from '../../../test/screens/pickerActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';

async function openRepeatSheet(date: string) {
  const context = await createTestContext();
  await seedEvent(context, { date });
  await openSavedEvent(context);
  await pressButton('Repeat, Never');
  await screen.findByRole('heading', { name: 'Repeat' });
  return context;
}

test('saves a monthly rule on day 31 with the last day of shorter months', async () => {
  const context = await openRepeatSheet('2026-01-31');

  await selectOption('Monthly');
  await pickDate('Until', '2026-04-30');
  await pressButton('Done');
  await saveForm();

  const dates = (await readAllEvents(context)).map(event => event.date);
  expect(dates).toEqual(['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30']);
});

test('previews the next dates and their count', async () => {
  await openRepeatSheet('2027-01-09');

  await selectOption('Weekly');
  await pressButton('Longer interval');

  expect(screen.getByLabelText('Saturday 23 January 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saturday 6 February 2027')).toBeOnTheScreen();
  expect(screen.getByText('26 more events')).toBeOnTheScreen();
});

test('previews an existing series from its own start date', async () => {
  const context = await createTestContext();
  const recurrence = buildRule({ freq: 'monthly', until: '2027-04-30' });
  await seedEvent(context, { list: 'want', date: '2027-01-31', recurrence });
  await openSavedEvent(context, { list: 'Want', cardIndex: 1 });

  await pressButton('Repeat, Every month until 30 Apr 2027');

  expect(await screen.findByLabelText('Wednesday 31 March 2027')).toBeOnTheScreen();
});

test('says so when no other date falls before the end', async () => {
  await openRepeatSheet('2027-01-09');

  await pickDate('Until', '2027-01-20');

  expect(screen.getByText('No other date falls before the repeat ends.')).toBeOnTheScreen();
});

test('offers no interval below 1', async () => {
  await openRepeatSheet('2027-01-09');

  expect(screen.getByRole('button', { name: 'Shorter interval' })).toBeDisabled();
});

test('offers no interval above 12', async () => {
  const context = await createTestContext();
  await seedEvent(context, { recurrence: buildRule({ interval: 11 }) });
  await openSavedEvent(context);
  await pressButton('Repeat, Every 11 weeks');

  await pressButton('Longer interval');

  expect(screen.getByRole('button', { name: 'Longer interval' })).toBeDisabled();
});

test('closing the sheet leaves the rule unchanged', async () => {
  await openRepeatSheet('2027-01-09');
  await selectOption('Yearly');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Repeat, Never' })).toBeOnTheScreen();
});

test('refuses a rule that would create over 1,000 events', async () => {
  await openRepeatSheet('2005-01-01');

  await selectOption('Weekly');

  expect(screen.getByRole('alert')).toHaveTextContent(/^This would create over 1,000 events/);
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('refuses an earlier date that takes the rule over 1,000 events', async () => {
  await openRepeatSheet('2008-12-31');
  await selectOption('Weekly');
  await pressButton('Done');

  await openYearPage('Date');
  await selectDateOnYearPage('2008-01-01');

  expect(screen.getByRole('alert')).toHaveTextContent(/^This would create over 1,000 events/);
});

test('refuses to save a date that was moved past the end of the repeat', async () => {
  const context = await openRepeatSheet('2027-01-09');
  await pickDate('Until', '2027-03-31');
  await pressButton('Done');

  await pickDate('Date', '2027-04-01');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The repeat cannot end before/);
  expect(await readAllEvents(context)).toMatchObject([{ date: '2027-01-09' }]);
});

test('removing the rule removes its error', async () => {
  await openRepeatSheet('2027-01-09');
  await pickDate('Until', '2027-03-31');
  await pressButton('Done');
  await pickDate('Date', '2027-04-01');

  await pressButton('Repeat, Every month until 31 Mar 2027');
  await pressButton('Do not repeat');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test("offers the weekdays of the event's date, with the day of the month selected", async () => {
  await openRepeatSheet('2027-02-23');

  expect(screen.getByRole('radio', { name: 'On day 23 of the month' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'On the fourth Tuesday' })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'On the last Tuesday' })).not.toBeChecked();
});

test('saves a yearly rule by weekday', async () => {
  const context = await openRepeatSheet('2027-08-07');

  await selectOption('Yearly');
  await selectOption('On the first Saturday of August');
  await pressButton('Done');
  await saveForm();

  expect(await readAllEvents(context)).toMatchObject([
    { date: '2027-08-07' },
    { date: '2028-08-05' },
  ]);
});

test('derives the weekday from a date that is chosen after the rule', async () => {
  await openRepeatSheet('2027-02-09');
  await selectOption('On the second Tuesday');
  await pressButton('Done');

  await pickDate('Date', '2027-02-19');

  expect(screen.getByText('Every month on the third Friday')).toBeOnTheScreen();
});

test('offers Until in place of an end date that outlasts the period', async () => {
  await openRepeatSheet('2027-02-02');
  await selectOption('Weekly');
  await pressButton('Done');
  await pickDate('End date', '2027-03-30');

  await pressButton('Repeat until 30 Mar instead');

  expect(screen.getByRole('button', { name: 'End date, None' })).toBeOnTheScreen();
  expect(screen.getByText('Every week until 30 Mar 2027')).toBeOnTheScreen();
});
