import { screen } from '@testing-library/react-native';

import { buildRule } from '../../../test/builders/events';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { pressButton, pressControl, typeText } from '../../../test/screens/controls';
import { openNewEvent, openSavedEvent, saveForm } from '../../../test/screens/editorActions';
import { pickDate, pickTime } from '../../../test/screens/pickerActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { buildDeviceLocale } from '../../../test/support/createTestDependencies';
import { editEvent, readAllEvents, seedEvent } from '../../../test/support/seedData';
import { setTimeZone } from '../../../test/support/timeZones';

test('a new event starts on the local date at 00:30 in Asia/Tokyo', async () => {
  setTimeZone('Asia/Tokyo');

  await openNewEvent(await createTestContext({ clock: new FakeClock('2027-01-01T00:30') }));

  expect(screen.getByRole('button', { name: 'Date, Fri 1 Jan 2027' })).toBeOnTheScreen();
});

test('a new event starts on the date of the device zone while Date has an outdated offset', async () => {
  setTimeZone('America/Denver');
  const clock = new FakeClock('2027-07-02T00:30');
  jest.spyOn(clock, 'getTimeZone').mockReturnValue('America/Phoenix');

  await openNewEvent(await createTestContext({ clock }));

  expect(screen.getByRole('button', { name: 'Date, Thu 1 Jul 2027' })).toBeOnTheScreen();
});

test('a new event starts in the active tab', async () => {
  await renderApp(await createTestContext());
  await pressControl('tab', /^Want/);

  await pressButton('Add event');

  expect(await screen.findByRole('radio', { name: 'Want' })).toBeChecked();
});

test('shows and saves the picked date unshifted in America/Los_Angeles', async () => {
  setTimeZone('America/Los_Angeles');
  const context = await createTestContext();
  await openNewEvent(context);
  await typeText('Title', 'Summer Fest');

  await pickDate('Date', '2027-06-01');
  expect(screen.getByRole('button', { name: 'Date, Tue 1 Jun 2027' })).toBeOnTheScreen();
  await saveForm();

  expect(await readAllEvents(context)).toMatchObject([{ date: '2027-06-01' }]);
});

test('saves the picked start time', async () => {
  const context = await createTestContext();
  await seedEvent(context);
  await openSavedEvent(context);

  await pickTime('Start time', '18:30');
  await saveForm();

  expect(await readAllEvents(context)).toMatchObject([{ startTime: '18:30' }]);
});

test('shows the start time on the 12-hour clock of the device', async () => {
  const context = await createTestContext({
    getDeviceLocale: () => buildDeviceLocale({ uses24HourClock: false }),
  });
  await seedEvent(context, { startTime: '18:30' });

  await openSavedEvent(context);

  expect(screen.getByRole('button', { name: /^Start time, 6:30\spm$/ })).toBeOnTheScreen();
});

test('removes the start time', async () => {
  const context = await createTestContext();
  await seedEvent(context, { startTime: '18:30' });
  await openSavedEvent(context);

  await pressButton('Start time, 18:30');
  await pressButton('Remove start time');
  await saveForm();

  expect(await readAllEvents(context)).toMatchObject([{ startTime: null }]);
});

test('saves the picked end date', async () => {
  const context = await createTestContext();
  await seedEvent(context);
  await openSavedEvent(context);

  await pickDate('End date', '2027-01-12');
  await saveForm();

  expect(await readAllEvents(context)).toMatchObject([{ endDate: '2027-01-12' }]);
});

test('offers no end date before the date', async () => {
  await openNewEvent(await createTestContext());

  await pressButton('End date, None');

  expect(screen.getByLabelText('Friday 8 January 2027')).toBeDisabled();
});

test('removes the end date', async () => {
  const context = await createTestContext();
  await seedEvent(context, { endDate: '2027-01-12' });
  await openSavedEvent(context);

  await pressButton('End date, Tue 12 Jan 2027');
  await pressButton('Remove end date');
  await saveForm();

  expect(await readAllEvents(context)).toMatchObject([{ endDate: null }]);
});

test('keeps the duration when the date moves', async () => {
  const context = await createTestContext();
  await seedEvent(context, { date: '2026-05-01', endDate: '2026-05-05' });
  await openSavedEvent(context);

  await pickDate('Date', '2026-06-28');
  await saveForm();

  expect(await readAllEvents(context)).toMatchObject([
    { date: '2026-06-28', endDate: '2026-07-02' },
  ]);
});

test('keeps an end date that was picked before the date', async () => {
  await openNewEvent(await createTestContext());

  await pickDate('End date', '2027-07-25');
  await pickDate('Date', '2027-07-23');

  expect(screen.getByLabelText('End date, Sun 25 Jul 2027')).toBeOnTheScreen();
});

test('keeps the duration when the date moves past a picked end date', async () => {
  await openNewEvent(await createTestContext());

  await pickDate('End date', '2027-01-11');
  await pickDate('Date', '2027-01-20');

  expect(screen.getByLabelText('End date, Fri 22 Jan 2027')).toBeOnTheScreen();
});

describe('after "Do not repeat"', () => {
  let context;

  beforeEach(async () => {
    context = await createTestContext();
    const eventId = await seedEvent(context, {
      list: 'want',
      date: '2027-02-02',
      recurrence: buildRule({ until: '2027-02-16' }),
    });
    await editEvent(context, eventId, { recurrence: null }, 'allFuture');
  });

  test('saves the event as Someday', async () => {
    await openSavedEvent(context, { list: 'Want' });

    await pressButton(/^Date, /);
    await pressButton('No date yet');
    await saveForm();

    expect(await readAllEvents(context)).toMatchObject([{ date: null, recurrenceId: null }]);
  });

  test('offers a trip that encloses the event', async () => {
    await seedEvent(context, { title: 'Ski week', date: '2027-02-01', endDate: '2027-02-07' });

    await openSavedEvent(context, { list: 'Want' });

    expect(await screen.findByRole('button', { name: 'Part of, None' })).toBeOnTheScreen();
  });
});
