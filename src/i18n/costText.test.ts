import { buildDeviceLocale } from '../../test/support/createTestDependencies';
import { createCostText } from './costText';
import { createFormatter } from './formatter';

const YEN_TOTAL = { currency: 'JPY', budgetMinor: 37000, actualMinor: 18400 };

function formatTotals(totals, language = 'en') {
  return createCostText(createFormatter(language, buildDeviceLocale())).formatLabeledTotals(totals);
}

test.each([
  ['en', ['¥18,400\u00a0spent', '¥37,000\u00a0budget']],
  ['ja', ['支\u2060出\u00a0¥18,400', '予\u2060算\u00a0¥37,000']],
])('labels the actual and the budget in %s', (language, expectedTexts) => {
  expect(formatTotals([YEN_TOTAL], language)).toEqual(expectedTexts);
});

test('lists the currencies of a figure under one label', () => {
  const euroTotal = { currency: 'EUR', budgetMinor: 0, actualMinor: 4500 };

  expect(formatTotals([euroTotal, YEN_TOTAL])).toEqual([
    '€45.00 + ¥18,400\u00a0spent',
    '¥37,000\u00a0budget',
  ]);
});

test.each([0, null])('omits a budget of 0 and an actual of %s', actualMinor => {
  expect(formatTotals([{ currency: 'JPY', budgetMinor: 0, actualMinor }])).toEqual([]);
});
