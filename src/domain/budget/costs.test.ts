import { buildBudgetItem } from '../../../test/builders/events';
import { calculateCostTotals, calculateDifference, getBudgetVerdict } from './costs';

test('sums a blank actual as 0', () => {
  const totals = calculateCostTotals([
    buildBudgetItem({ budgetMinor: 8000, actualMinor: 8500 }),
    buildBudgetItem({ budgetMinor: 2000, actualMinor: null }),
  ]);

  expect(totals).toEqual([{ currency: 'JPY', budgetMinor: 10000, actualMinor: 8500 }]);
});

test('keeps a separate total for each currency', () => {
  const totals = calculateCostTotals([
    buildBudgetItem({ budgetMinor: 3000, currency: 'JPY' }),
    buildBudgetItem({ budgetMinor: 4500, currency: 'EUR' }),
  ]);

  expect(totals).toEqual([
    { currency: 'JPY', budgetMinor: 3000, actualMinor: null },
    { currency: 'EUR', budgetMinor: 4500, actualMinor: null },
  ]);
});

test('subtracts the budget from the actual', () => {
  expect(calculateDifference({ budgetMinor: 10000, actualMinor: 8500 })).toBe(-1500);
});

describe('getBudgetVerdict', () => {
  test.each([
    [5001, { status: 'over', amountMinor: 1 }],
    [5000, { status: 'equal', amountMinor: 0 }],
    [4000, { status: 'under', amountMinor: 1000 }],
    [0, { status: 'under', amountMinor: 5000 }],
  ])('compares an actual of %d with a budget of 5000', (actualMinor, expectedVerdict) => {
    expect(getBudgetVerdict({ budgetMinor: 5000, actualMinor })).toEqual(expectedVerdict);
  });

  test('returns null without a budget', () => {
    expect(getBudgetVerdict({ budgetMinor: 0, actualMinor: 80000 })).toBeNull();
  });

  test('returns null without an actual', () => {
    expect(getBudgetVerdict({ budgetMinor: 5000, actualMinor: null })).toBeNull();
  });
});
