import { buildBudgetItem } from '../../../test/builders/events';
import { buildDayEvent } from '../../../test/builders/schedule';
import { calculateDayTotals, getDefaultList } from './daySchedule';

describe('calculateDayTotals', () => {
  test('totals each currency separately', () => {
    const events = [
      buildDayEvent({ budgetItems: [buildBudgetItem({ budgetMinor: 1000 })] }),
      buildDayEvent({ budgetItems: [buildBudgetItem({ budgetMinor: 4500, currency: 'EUR' })] }),
      buildDayEvent({ budgetItems: [buildBudgetItem({ budgetMinor: 2000 })] }),
    ];

    expect(calculateDayTotals(events)).toMatchObject([
      { currency: 'JPY', budgetMinor: 3000 },
      { currency: 'EUR', budgetMinor: 4500 },
    ]);
  });

  test('counts a multi-day event on its first day only', () => {
    const trip = { date: '2027-05-01', endDate: '2027-05-05', budgetItems: [buildBudgetItem()] };

    expect(calculateDayTotals([buildDayEvent(trip, '2027-05-01')])).toHaveLength(1);
    expect(calculateDayTotals([buildDayEvent(trip, '2027-05-02')])).toEqual([]);
  });
});

test.each([
  ['2027-01-08', 'went'],
  ['2027-01-09', 'want'],
  ['2027-01-10', 'want'],
])('on 2027-01-09, the default list for %s is %s', (date, expectedList) => {
  expect(getDefaultList(date, '2027-01-09')).toBe(expectedList);
});
