import { screen, waitFor } from '@testing-library/react-native';

import {
  buildBudgetItem,
  buildDestination,
  getBuiltInGenreId,
} from '../../../test/builders/events';
import { pressButton, selectOption } from '../../../test/screens/controls';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openInsights() {
  await renderApp(context);
  await pressButton('Insights');
  await screen.findByRole('button', { name: /^Period, / });
}

async function selectPeriod(name: string) {
  await pressButton(/^Period, /);
  await selectOption(name);
  await screen.findByRole('button', { name: `Period, ${name}` });
}

describe('Insights with events', () => {
  beforeEach(async () => {
    await seedEvent(context, {
      title: 'Winter Tour',
      date: '2026-11-28',
      genreId: getBuiltInGenreId('Concert'),
      tagNames: ['live'],
      destinations: [buildDestination({ name: 'Yoyogi Park' })],
      budgetItems: [
        buildBudgetItem({ budgetMinor: 8000, actualMinor: 8500 }),
        buildBudgetItem({ budgetMinor: 2000, actualMinor: null }),
        buildBudgetItem({ budgetMinor: 5000, actualMinor: 4500, currency: 'EUR' }),
      ],
    });
    await seedEvent(context, { title: 'Picnic', date: '2026-04-04' });
    await seedEvent(context, {
      date: '2025-08-10',
      budgetItems: [buildBudgetItem({ budgetMinor: 12000, actualMinor: 10000 })],
    });
    await openInsights();
  });

  test('shows the figures of the latest year with Went events', () => {
    expect(screen.getByLabelText('Events, 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Place, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spent, ¥8,500')).toBeOnTheScreen();
  });

  test('states the figures of a bar in its label', () => {
    const name = 'November, 1 event, ¥8,500 spent of ¥10,000, ¥1,500 under budget';

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows the figures of a pressed bar', async () => {
    await pressButton(/^November, /);

    expect(screen.getByText('November · 1 event')).toBeOnTheScreen();
    expect(screen.getByText('¥8,500 of ¥10,000')).toBeOnTheScreen();
  });

  test('shows the change from the year before', () => {
    expect(screen.getByLabelText('Events, +1, 1 in 2025')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spent, −¥1,500, ¥10,000 in 2025')).toBeOnTheScreen();
  });

  test('switches the amounts to the selected currency', async () => {
    await selectOption('EUR');

    expect(await screen.findByLabelText('Spent, €45.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ticket, €45.00')).toBeOnTheScreen();
  });

  test('charts years for all time', async () => {
    await selectPeriod('All time');

    const name = '2025, 1 event, ¥10,000 spent of ¥12,000, ¥2,000 under budget';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('offers all time in an empty year', async () => {
    await selectPeriod('2027');
    expect(screen.getByText('No Went events in 2027')).toBeOnTheScreen();

    await pressButton('Show all time');

    expect(await screen.findByLabelText('Spent, ¥18,500')).toBeOnTheScreen();
  });

  test.each(['Concert', 'live'])('opens Home filtered by %s', async name => {
    await pressButton(`${name}, 1 event, ¥8,500`);

    await screen.findByRole('heading', { name: /^Wend/ });
    await waitFor(() => expect(screen.queryByText('Picnic')).not.toBeOnTheScreen());
    expect(await screen.findByText('Winter Tour')).toBeOnTheScreen();
  });
});

describe('Insights with events that have no verdict', () => {
  beforeEach(async () => {
    for (const cost of [
      { budgetMinor: 0, actualMinor: 80000 },
      { budgetMinor: 5000, actualMinor: 4000 },
      { budgetMinor: 3000, actualMinor: null },
    ]) {
      await seedEvent(context, { budgetItems: [buildBudgetItem(cost)] });
    }
    await openInsights();
  });

  test('names the amounts that the verdict excludes', () => {
    expect(screen.getByText('¥1,000 under budget')).toBeOnTheScreen();
    expect(screen.getByText('Not compared: ¥80,000 without a budget')).toBeOnTheScreen();
    expect(screen.getByText('Not compared: ¥3,000 budget without an actual')).toBeOnTheScreen();
  });

  test('shows the compared amounts of a pressed bar apart from the others', async () => {
    await pressButton(/^January, /);

    expect(screen.getByText('¥4,000 of ¥5,000')).toBeOnTheScreen();
    expect(screen.getByText('¥80,000 without a budget')).toBeOnTheScreen();
  });
});

describe('Insights', () => {
  test('opens the Event Editor from the empty state', async () => {
    await openInsights();

    await pressButton('Add an event');

    expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  });

  test('shows Want events as budgeted and already paid', async () => {
    const budgetItems = [buildBudgetItem({ budgetMinor: 9000, actualMinor: 6500 })];
    await seedEvent(context, { list: 'want', budgetItems });

    await openInsights();

    expect(screen.getByLabelText('Budgeted, ¥9,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Already paid, ¥6,500')).toBeOnTheScreen();
  });

  test('charts event counts when no event has costs', async () => {
    await seedEvent(context);

    await openInsights();

    expect(screen.getByRole('heading', { name: 'Events by month' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'January, 1 event' })).toBeOnTheScreen();
  });

  test('has no section besides the chart for events with only a title', async () => {
    await seedEvent(context);
    await seedEvent(context, { list: 'want' });

    await openInsights();

    const headings = screen.getAllByRole('heading');
    expect(headings.at(-1)).toHaveTextContent('Events by month');
  });

  test('shows the rest of a long breakdown on request', async () => {
    await seedEvent(context, {
      tagNames: ['art', 'cafe', 'family', 'friends', 'jazz', 'live', 'solo'],
    });
    await openInsights();
    expect(screen.queryByRole('button', { name: 'solo, 1 event' })).not.toBeOnTheScreen();

    await pressButton('Show more, By tag');

    expect(screen.getByRole('button', { name: 'solo, 1 event' })).toBeOnTheScreen();
  });

  test('loads the figures on retry after a database error', async () => {
    await seedEvent(context);
    await renderApp(context);
    await screen.findByText('Summer Fest');
    const executeSpy = jest
      .spyOn(context.sqlDriver, 'execute')
      .mockRejectedValue(new Error('disk I/O error'));
    await pressButton('Insights');
    await screen.findByText('This could not be loaded');
    executeSpy.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByLabelText('Event, 1')).toBeOnTheScreen();
  });
});
