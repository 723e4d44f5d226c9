import { fireEvent, screen } from '@testing-library/react-native';

import { buildBudgetItem, buildRule } from '../../../test/builders/events';
import { pressControl } from '../../../test/screens/controls';
import { expectCardTitles, findCard } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { enterForeground } from '../../../test/screens/systemEvents';
import { createTestContext } from '../../../test/support/createTestContext';
import { readEvent, seedEvent } from '../../../test/support/seedData';
import { setTimeZone, TEST_TIME_ZONES } from '../../../test/support/timeZones';

const PAST_BANNER = 'Past — move to Went?';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function renderCard(overrides = {}) {
  const eventId = await seedEvent(context, overrides);
  await renderApp(context);
  if (overrides.list === 'want') {
    await pressControl('tab', 'Want');
  }
  return { eventId, card: await findCard('Summer Fest') };
}

describe('content', () => {
  test.each(TEST_TIME_ZONES)('shows the stored date in %s', async timeZone => {
    setTimeZone(timeZone);

    await renderCard({ date: '2027-06-01' });

    expect(screen.getByText('Tue 1 Jun')).toBeOnTheScreen();
  });

  test('labels the date, the repeat mark, the first tag and an exceeded budget', async () => {
    const { card } = await renderCard({
      date: '2026-11-28',
      tagNames: ['live', 'front row'],
      recurrence: buildRule({ freq: 'yearly' }),
      budgetItems: [buildBudgetItem({ budgetMinor: 8000, actualMinor: 8500 })],
    });

    expect(card).toHaveAccessibleName(
      'Summer Fest, Sat 28 Nov, Repeats, #live, ¥8,500 of ¥8,000 over budget',
    );
  });

  test('does not call a cost without a budget over budget', async () => {
    const { card } = await renderCard({
      budgetItems: [buildBudgetItem({ budgetMinor: 0, actualMinor: 6500 })],
    });

    expect(card).toHaveTextContent(/¥6,500 · no\sbudget$/);
    expect(card).toHaveAccessibleName(/¥6,500, no\sbudget$/);
  });

  test('shows the first currency and marks the others', async () => {
    await renderCard({
      budgetItems: [
        buildBudgetItem({ budgetMinor: 3000, actualMinor: 3000 }),
        buildBudgetItem({ budgetMinor: 4500, actualMinor: 4500, currency: 'EUR' }),
      ],
    });

    expect(screen.getByText('¥3,000 of ¥3,000 +1 currency')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-09', 'Today'],
    ['2027-01-10', 'Tomorrow'],
    ['2027-01-31', 'in 22 days'],
  ])('counts down to a Want event on %s as "%s"', async (date, expectedText) => {
    await renderCard({ list: 'want', date });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('opening', () => {
  test('a single tap opens Event Detail', async () => {
    const { card } = await renderCard();

    fireEvent.press(card);

    expect(await screen.findByRole('heading', { name: 'Summer Fest' })).toBeOnTheScreen();
  });

  test('a double tap opens the Event Editor', async () => {
    const { card } = await renderCard();

    fireEvent.press(card);
    fireEvent.press(card);

    expect(await screen.findByDisplayValue('Summer Fest')).toBeOnTheScreen();
  });

  test('the edit accessibility action opens the Event Editor', async () => {
    const { card } = await renderCard();

    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'edit' } });

    expect(await screen.findByDisplayValue('Summer Fest')).toBeOnTheScreen();
  });
});

describe('the Past banner', () => {
  const trip = { list: 'want', date: '2027-05-01', endDate: '2027-05-05' };
  const pastEvent = { list: 'want', date: '2027-01-08' };

  test('is absent during a multi-day event', async () => {
    context.clock.setCurrentTime('2027-05-03T09:00');

    await renderCard(trip);

    expect(screen.getByText('Day 3 of 5')).toBeOnTheScreen();
    expect(screen.queryByText(PAST_BANNER)).not.toBeOnTheScreen();
  });

  test('is absent in Went', async () => {
    await renderCard({ ...pastEvent, list: 'went' });

    expect(screen.queryByText(PAST_BANNER)).not.toBeOnTheScreen();
  });

  test('appears when the app returns after the last day', async () => {
    await renderCard(trip);

    context.clock.setCurrentTime('2027-05-06T00:00');
    await enterForeground();

    expect(await screen.findByText(PAST_BANNER)).toBeOnTheScreen();
  });

  test('moves the event to Went with one tap', async () => {
    const { eventId } = await renderCard(pastEvent);

    await pressControl('button', 'Move Summer Fest to Went');

    await expectCardTitles([]);
    expect((await readEvent(context, eventId)).list).toBe('went');
  });

  test('names the moved event in the snackbar', async () => {
    await renderCard(pastEvent);

    await pressControl('button', 'Move Summer Fest to Went');

    expect(await screen.findByText('Moved “Summer Fest” to Went')).toBeOnTheScreen();
  });

  test('Undo returns the event to Want', async () => {
    await renderCard(pastEvent);
    await pressControl('button', 'Move Summer Fest to Went');
    await expectCardTitles([]);

    await pressControl('button', 'Undo');

    await expectCardTitles(['Summer Fest']);
  });

  test('reports a failed move', async () => {
    await renderCard(pastEvent);
    await context.sqlDriver.execute('PRAGMA query_only = ON', []);

    await pressControl('button', 'Move Summer Fest to Went');

    expect(await screen.findByText(/^This could not be saved/)).toBeOnTheScreen();
  });
});
