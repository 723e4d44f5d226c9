import { buildBudgetItem } from '../../../test/builders/events';
import { budgetItemSchema } from './budgetItem';

function listIssuePaths(overrides) {
  const { error } = budgetItemSchema.safeParse(buildBudgetItem(overrides));
  return error?.issues.map(issue => issue.path.join('.')) ?? [];
}

describe.each([
  ['JPY', 99_999_999],
  ['IDR', 9_999_999_900],
  ['KWD', 99_999_999_000],
])('in %s', (currency, maxMinor) => {
  test('accepts 99,999,999 major units', () => {
    expect(listIssuePaths({ currency, budgetMinor: maxMinor, actualMinor: maxMinor })).toEqual([]);
  });

  test.each(['budgetMinor', 'actualMinor'])('refuses a larger %s', field => {
    expect(listIssuePaths({ currency, [field]: maxMinor + 1 })).toEqual([field]);
  });
});

test('refuses an unknown currency without throwing', () => {
  expect(listIssuePaths({ currency: 'ZZZ' })).toEqual(['currency']);
});
