import { buildBudgetItem } from '../../../test/builders/events';
import { calculateCostTotals, calculateDifference } from './costs';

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
    { currency: 'JPY', budgetMinor: 3000, actualMinor: 0 },
    { currency: 'EUR', budgetMinor: 4500, actualMinor: 0 },
  ]);
});

test('subtracts the budget from the actual', () => {
  expect(calculateDifference({ budgetMinor: 10000, actualMinor: 8500 })).toBe(-1500);
});
