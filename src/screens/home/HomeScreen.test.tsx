import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBudgetItem } from '../../../test/builders/events';
import { pressControl } from '../../../test/screens/controls';
import { expectCardTitles, findCard, typeSearch } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedNumberedEvents } from '../../../test/support/eventListing';
import { seedEvent } from '../../../test/support/seedData';
import { getSettings, updateSettings } from '../../database/repositories/settingsRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('a fresh install shows the empty Went tab and "+"', async () => {
  await renderApp(context);

  expect(await screen.findByText('No events yet — tap + to add one')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Went' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Add event' })).toBeOnTheScreen();
});

test('an empty list leads to the events of the other list', async () => {
  await seedEvent(context, { title: 'Summer Fest', list: 'want' });
  await renderApp(context);

  await pressControl('button', 'See your Want events');

  await expectCardTitles(['Summer Fest']);
});

test('each tab lists only its own events', async () => {
  await seedEvent(context, { title: 'Recital', list: 'went' });
  await seedEvent(context, { title: 'Summer Fest', list: 'want' });
  await renderApp(context);
  await expectCardTitles(['Recital']);

  await pressControl('tab', 'Want');

  await expectCardTitles(['Summer Fest']);
});

test('a month has one header, with its count and total', async () => {
  await seedNumberedEvents(context, 2, () => ({
    date: '2026-11-28',
    budgetItems: [buildBudgetItem({ actualMinor: 8500 })],
  }));

  await renderApp(context);

  expect(await screen.findAllByLabelText('November 2026, 2 events, ¥17,000 spent')).toHaveLength(1);
});

test('a month header labels the totals of both lists under "All"', async () => {
  await seedEvent(context, { budgetItems: [buildBudgetItem({ actualMinor: 18400 })] });
  await seedEvent(context, {
    list: 'want',
    budgetItems: [buildBudgetItem({ budgetMinor: 37000 })],
  });
  await renderApp(context);

  await pressControl('checkbox', 'All');

  expect(await screen.findByText('¥18,400 spent · ¥37,000 budget')).toBeOnTheScreen();
});

test('a month header opens the Day Schedule in its month', async () => {
  await seedEvent(context, { date: '2026-11-28' });
  await renderApp(context);

  await pressControl('button', 'November 2026, 1 event');

  expect(await screen.findByRole('heading', { name: 'Sat 28 Nov' })).toBeOnTheScreen();
});

test('the date line counts the events of today in both lists', async () => {
  await seedEvent(context, { list: 'went', date: '2027-01-09' });
  await seedEvent(context, { list: 'want', date: '2027-01-08', endDate: '2027-01-10' });

  await renderApp(context);

  expect(await screen.findByText('Sat 9 Jan · 2 today ›')).toBeOnTheScreen();
});

test('the date line opens the Day Schedule of today', async () => {
  await renderApp(context);

  await pressControl('button', 'Sat 9 Jan, open today’s schedule');

  expect(await screen.findByRole('heading', { name: 'Sat 9 Jan' })).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await seedNumberedEvents(context, 70);
  await renderApp(context);
  await findCard('Event 69');

  fireEvent(screen.getByTestId('event-list'), 'endReached');

  await waitFor(() => expect(screen.getByTestId('event-list').props.data.length).toBe(60));
});

test('a failed load offers a retry', async () => {
  await seedEvent(context);
  await renderApp(context);
  await findCard('Summer Fest');
  const executeSpy = jest.spyOn(context.sqlDriver, 'execute').mockRejectedValue(new Error('I/O'));
  await typeSearch('summer');
  await screen.findByText('This could not be loaded');
  executeSpy.mockRestore();

  await pressControl('button', 'Try again');

  await expectCardTitles(['Summer Fest']);
});

test('closing the gesture hint hides it permanently', async () => {
  await seedEvent(context);
  await renderApp(context);
  await screen.findByText(/^Double-tap an event/);

  await pressControl('button', 'Close');

  await waitFor(() => expect(screen.queryByText(/^Double-tap an event/)).not.toBeOnTheScreen());
  expect((await getSettings(context.database)).isGestureHintDismissed).toBe(true);
});

describe('On this day', () => {
  beforeEach(() => seedEvent(context, { title: 'Sailing', date: '2025-01-09' }));

  async function expectCardHidden() {
    await waitFor(() => expect(screen.queryByText('On this day')).not.toBeOnTheScreen());
  }

  test('shows an event of an earlier year, even if it was dismissed on another date', async () => {
    await updateSettings(context.database, { onThisDayDismissedDate: '2026-01-09' });

    await renderApp(context);

    expect(await screen.findByRole('button', { name: 'Sailing, 2 years ago' })).toBeOnTheScreen();
  });

  test('can be dismissed for the day', async () => {
    await renderApp(context);

    await pressControl('button', 'Hide On this day for today');

    await expectCardHidden();
    expect((await getSettings(context.database)).onThisDayDismissedDate).toBe('2027-01-09');
  });

  test('is hidden during a search', async () => {
    await renderApp(context);
    await screen.findByText('On this day');

    await typeSearch('sail');

    await expectCardHidden();
  });
});
