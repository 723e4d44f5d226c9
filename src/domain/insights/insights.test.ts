import { getBudgetStatus, sumTotals } from './insights';

describe('getBudgetStatus', () => {
  const totals = { ...sumTotals([]), itemCount: 2, budgetMinor: 5000 };

  test.each([
    [1, 'over'],
    [0, 'equal'],
    [-1, 'under'],
  ])('maps a difference of %i to %s', (differenceMinor, expectedStatus) => {
    expect(getBudgetStatus({ ...totals, differenceMinor })).toBe(expectedStatus);
  });

  test('returns null when every actual is blank', () => {
    expect(getBudgetStatus({ ...totals, blankActualCount: 2 })).toBeNull();
  });

  test('returns null when no item has a budget', () => {
    expect(getBudgetStatus({ ...totals, budgetMinor: 0, differenceMinor: 800 })).toBeNull();
  });
});
