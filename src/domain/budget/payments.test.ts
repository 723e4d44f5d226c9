import { buildBudgetItem } from '../../../test/builders/events';
import { createNextCost, listItemsPayableAsBudgeted } from './payments';

describe('createNextCost', () => {
  test('starts as food in the default currency', () => {
    expect(createNextCost([], 'JPY')).toMatchObject({ category: 'food', currency: 'JPY' });
  });

  test('has the currency of the last item', () => {
    const items = [buildBudgetItem({ currency: 'GBP' }), buildBudgetItem({ currency: 'EUR' })];

    expect(createNextCost(items, 'JPY').currency).toBe('EUR');
  });

  test('has the category of the last item without a budget', () => {
    const items = [
      buildBudgetItem({ category: 'transport', budgetMinor: 0, actualMinor: 200 }),
      buildBudgetItem({ category: 'goods', budgetMinor: 0, actualMinor: 3000 }),
      buildBudgetItem({ category: 'lodging' }),
    ];

    expect(createNextCost(items, 'JPY').category).toBe('goods');
  });

  test('is food when every item has a budget', () => {
    expect(createNextCost([buildBudgetItem()], 'JPY').category).toBe('food');
  });
});

describe('listItemsPayableAsBudgeted', () => {
  const unpaidItem = buildBudgetItem();

  test('lists only the items with a budget and no actual', () => {
    const otherItems = [buildBudgetItem({ actualMinor: 0 }), buildBudgetItem({ budgetMinor: 0 })];

    expect(listItemsPayableAsBudgeted([...otherItems, unpaidItem])).toEqual([unpaidItem]);
  });

  test('is empty when an actual has no budget', () => {
    const unbudgetedItem = buildBudgetItem({ budgetMinor: 0, actualMinor: 650 });

    expect(listItemsPayableAsBudgeted([unpaidItem, unbudgetedItem])).toEqual([]);
  });
});
