import { screen } from '@testing-library/react-native';

import { buildBudgetItem, buildRule, getBuiltInGenreId } from '../../../test/builders/events';
import { pressButton, typeText } from '../../../test/screens/controls';
import { openSeededDetail } from '../../../test/screens/detailActions';
import { saveForm } from '../../../test/screens/editorActions';
import { setTimeZone } from '../../../test/support/timeZones';
import { COLORS } from '../../theme/colors';

function buildTicketAndTrain() {
  return [
    buildBudgetItem({ budgetMinor: 8000, actualMinor: 8500 }),
    buildBudgetItem({ category: 'transport', label: 'Train', budgetMinor: 2000 }),
  ];
}

test('shows the genre, tags, time and notes', async () => {
  await openSeededDetail({
    genreId: getBuiltInGenreId('Jazz'),
    tagNames: ['live', 'front row'],
    startTime: '18:00',
    notes: 'Row 3',
  });

  for (const text of ['Went · Jazz', '#front row', /· 18:00$/, 'Row 3']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each(['Went · Jazz', 'JPY'])('keeps the letter case of %s', async text => {
  await openSeededDetail({ genreId: getBuiltInGenreId('Jazz'), budgetItems: [buildBudgetItem()] });

  expect(screen.getByText(text)).not.toHaveStyle({ textTransform: 'lowercase' });
});

test('omits empty sections', async () => {
  await openSeededDetail();

  expect(screen.queryByText(/^(Notes|Costs|Photos|Destinations|Other dates)/)).toBeNull();
});

test('shows the stored date in a zone behind UTC', async () => {
  setTimeZone('America/Los_Angeles');

  await openSeededDetail({ date: '2027-06-01' });

  expect(screen.getByText('Tue 1 Jun 2027')).toBeOnTheScreen();
});

test('counts both ends of a multi-day event', async () => {
  await openSeededDetail({ date: '2026-05-01', endDate: '2026-05-05' });

  expect(screen.getByText('1–5 May 2026 · 5 days')).toBeOnTheScreen();
});

test('shows an edit after returning from the Editor', async () => {
  await openSeededDetail();

  await pressButton('Edit');
  await typeText('Title', 'Winter Fest');
  await saveForm();

  expect(await screen.findByRole('heading', { name: 'Winter Fest' })).toBeOnTheScreen();
});

test('returns to the empty Home after the event is deleted', async () => {
  await openSeededDetail();

  await pressButton('More actions');
  await pressButton('Delete event');
  await pressButton('Delete');

  expect(await screen.findByText('No events yet — tap + to add one')).toBeOnTheScreen();
});

test("links to last year's occurrence with its cost", async () => {
  await openSeededDetail({
    date: '2026-01-08',
    budgetItems: [buildBudgetItem({ actualMinor: 7200 })],
    recurrence: buildRule({ freq: 'yearly' }),
  });

  await pressButton('Thu 8 Jan 2026, Went, ¥7,200 of ¥8,000');

  expect(await screen.findByLabelText('Thu 8 Jan 2026, see this day')).toBeOnTheScreen();
});

describe('the cost table', () => {
  test('totals the budget, actual and difference', async () => {
    await openSeededDetail({ budgetItems: buildTicketAndTrain() });

    expect(
      screen.getByLabelText('Total, budget 10,000, actual 8,500, difference −1,500'),
    ).toBeOnTheScreen();
  });

  test('shows a dash for a blank actual', async () => {
    await openSeededDetail({ budgetItems: buildTicketAndTrain() });

    expect(
      screen.getByLabelText('Train, budget 2,000, actual —, difference −2,000'),
    ).toBeOnTheScreen();
  });

  test('says how many items have no actual', async () => {
    await openSeededDetail({ budgetItems: buildTicketAndTrain() });

    expect(screen.getByText('1 item has no actual cost yet.')).toBeOnTheScreen();
  });

  test('shows only a positive difference in red', async () => {
    await openSeededDetail({ budgetItems: buildTicketAndTrain() });

    // A screen reader gets each row's label instead of its cells.
    const getCell = text => screen.getByText(text, { includeHiddenElements: true });
    expect(getCell('+500')).toHaveStyle({ color: COLORS.light.error });
    expect(getCell('−2,000')).not.toHaveStyle({ color: COLORS.light.error });
  });

  test('has a separate total for each currency', async () => {
    await openSeededDetail({
      budgetItems: [
        buildBudgetItem({ budgetMinor: 3000 }),
        buildBudgetItem({ budgetMinor: 4500, currency: 'EUR' }),
      ],
    });

    expect(screen.getByLabelText(/^Total, budget 3,000,/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Total, budget 45.00,/)).toBeOnTheScreen();
  });
});
