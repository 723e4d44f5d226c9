import { screen, waitFor } from '@testing-library/react-native';

import { buildBudgetItem, buildDestination } from '../../../test/builders/events';
import { performAction, pressButton, typeText } from '../../../test/screens/controls';
import { saveForm } from '../../../test/screens/editorActions';
import { expectDayEvents, openToday } from '../../../test/screens/scheduleActions';

test('lists the events of today by time', async () => {
  await openToday([
    { title: 'Trio', startTime: '19:30', destinations: [buildDestination({ name: 'Hall' })] },
    { title: 'Trip', list: 'want', date: '2027-01-08', endDate: '2027-01-12', startTime: '22:00' },
  ]);

  await expectDayEvents(['Trip, All day, Day 2 of 5, Want', 'Trio, 19:30, Hall, Went']);
});

test('shows the end time of an event', async () => {
  await openToday([{ startTime: '19:30', endTime: '21:30' }]);

  await expectDayEvents(['Summer Fest, 19:30–21:30, Went']);
});

test('shows the end time of a multi-day event only on its last day', async () => {
  const times = { startTime: '19:30', endTime: '10:00' };

  await openToday([
    { ...times, title: 'Camp', date: '2027-01-08', endDate: '2027-01-09' },
    { ...times, title: 'Ferry', date: '2027-01-09', endDate: '2027-01-10' },
  ]);

  await expectDayEvents(['Camp, Ends 10:00, Day 2 of 2, Went', 'Ferry, 19:30, Day 1 of 2, Went']);
});

test('omits an event of yesterday that ended after midnight', async () => {
  await openToday([
    { title: 'Club', date: '2027-01-08', startTime: '22:00', endTime: '01:00' },
    {},
  ]);

  await expectDayEvents(['Summer Fest, All day, Went']);
});

test('shows the count, the spending and the budget of the day', async () => {
  await openToday([
    { budgetItems: [buildBudgetItem({ budgetMinor: 5000, actualMinor: 4200 })] },
    { budgetItems: [buildBudgetItem({ budgetMinor: 0, actualMinor: 9000 })] },
  ]);

  expect(await screen.findByText('2 events · ¥13,200 spent ¥5,000 budget')).toBeOnTheScreen();
});

test('shows the totals of several currencies apart from the count', async () => {
  await openToday([
    { budgetItems: [buildBudgetItem({ budgetMinor: 5000, actualMinor: null })] },
    { budgetItems: [buildBudgetItem({ budgetMinor: 4500, actualMinor: null, currency: 'EUR' })] },
  ]);

  expect(await screen.findByText('¥5,000 + €45.00 budget')).toBeOnTheScreen();
  expect(screen.getByText('2 events')).toBeOnTheScreen();
});

test('shows the events of a marked day in another month', async () => {
  await openToday([{ date: '2027-02-14', list: 'want' }]);
  await pressButton('January, show the month');

  await pressButton('Next month');
  await pressButton('Sunday 14 February 2027, Want');

  await expectDayEvents(['Summer Fest, All day, Want']);
});

test('returns to today from another month', async () => {
  await openToday([{}]);
  await pressButton('January, show the month');
  await pressButton('Next month');
  await pressButton('Sunday 14 February 2027');

  await pressButton('Go to today');

  expect(await screen.findByLabelText('Saturday 9 January 2027, Today, Went')).toBeSelected();
});

test('adds an event on the selected day', async () => {
  await openToday();
  await pressButton('January, show the month');
  await pressButton('Wednesday 20 January 2027');

  await pressButton('Add event');
  await typeText('Title', 'Picnic');
  await saveForm();

  await expectDayEvents(['Picnic, All day, Want']);
});

test('offers a retry when the day cannot be read', async () => {
  const { sqlDriver } = await openToday([{ date: '2027-01-20' }]);
  await pressButton('January, show the month');
  await screen.findByLabelText('Wednesday 20 January 2027, Went');
  jest.spyOn(sqlDriver, 'execute').mockRejectedValueOnce(new Error('I/O error'));
  await pressButton('Wednesday 20 January 2027, Went');

  await pressButton('Try again');

  await expectDayEvents(['Summer Fest, All day, Went']);
});

describe('from Home', () => {
  test('opens from the date line, which counts the events of today', async () => {
    await openToday([{ date: '2027-01-08', endDate: '2027-01-09' }]);
    await pressButton('Back');

    await pressButton('Sat 9 Jan · 1 today, open today’s schedule');

    await expectDayEvents(['Summer Fest, All day, Day 2 of 2, Went']);
  });

  test('opens from a month header at a day with events', async () => {
    await openToday([{ date: '2026-11-28' }]);
    await pressButton('Back');

    await pressButton(/^November 2026, /);

    await expectDayEvents(['Summer Fest, All day, Went']);
  });
});

describe('PDF', () => {
  test('is disabled on an empty day', async () => {
    await openToday();

    expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
    expect(screen.getByLabelText('PDF')).toBeDisabled();
  });

  test('lists both events of the day', async () => {
    const { pdfRenderer } = await openToday([{ title: 'Brunch' }, { title: 'Trio' }]);

    await pressButton('PDF');

    await screen.findByText('PDF shared');
    expect(pdfRenderer.renderedDocuments[0].html).toMatch(/Brunch.*Trio/s);
  });

  test('covers the whole day when it is exported from Detail', async () => {
    const { pdfRenderer } = await openToday([{ title: 'Brunch' }, { title: 'Trio' }]);
    await pressButton(/^Trio, /);
    await screen.findByLabelText('More actions');

    await pressButton('PDF');

    await screen.findByText('PDF shared');
    expect(pdfRenderer.renderedDocuments[0].html).toMatch(/Brunch.*Trio/s);
  });

  test('reports a failure that occurs after Back', async () => {
    const { pdfRenderer } = await openToday([{}]);
    let rejectRendering;
    jest
      .spyOn(pdfRenderer, 'renderPdf')
      .mockReturnValue(new Promise((_resolve, reject) => (rejectRendering = reject)));
    await pressButton('PDF');
    await waitFor(() => expect(pdfRenderer.renderPdf).toHaveBeenCalled());
    await pressButton('Back');

    await performAction(() => rejectRendering(new Error('timeout')));

    expect(await screen.findByText('The PDF could not be created.')).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const { pdfRenderer } = await openToday([{}]);
    jest.spyOn(pdfRenderer, 'renderPdf').mockRejectedValueOnce(new Error('timeout'));
    await pressButton('PDF');
    await screen.findByText('The PDF could not be created.');

    await pressButton('Try again');

    expect(await screen.findByText('PDF shared')).toBeOnTheScreen();
  });
});
