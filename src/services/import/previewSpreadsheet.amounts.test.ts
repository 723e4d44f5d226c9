import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { previewSpreadsheetText } from '../../../test/support/spreadsheetFiles';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function readItems(text: string, overrides = {}) {
  const { candidates } = await previewSpreadsheetText(context, text, overrides);
  return candidates.flatMap(candidate => candidate.content.budgetItems);
}

test.each([
  ['¥8,500', 'JPY', 'JPY', 8500],
  ['８５００円', 'USD', 'JPY', 8500],
  ['¥8,500', 'USD', 'JPY', 8500],
  ['\\8,500', 'USD', 'JPY', 8500],
  ['¥8,500-', 'JPY', 'JPY', 8500],
  ['￥８，５００ー', 'EUR', 'JPY', 8500],
  ['12,- €', 'JPY', 'EUR', 1200],
  ['¥85', 'CNY', 'CNY', 8500],
  ['19,99', 'EUR', 'EUR', 1999],
  ['1.234,50 €', 'JPY', 'EUR', 123_450],
  ['usd 12', 'JPY', 'USD', 1200],
  ['$12', 'CAD', 'CAD', 1200],
  ['Free', 'JPY', 'JPY', 0],
])(
  'reads %s with the default %s in %s as %d',
  async (cell, defaultCurrency, currency, actualMinor) => {
    const items = await readItems(`Title;Paid\nJazz;${cell}`, { defaultCurrency });

    expect(items).toEqual([
      { category: 'other', label: '', currency, budgetMinor: 0, actualMinor },
    ]);
  },
);

test('takes the default currency from the name of the column', async () => {
  expect(await readItems('Title,Price (€)\nJazz,20')).toMatchObject([
    { currency: 'EUR', actualMinor: 2000 },
  ]);
});

test('leaves out a budget column that names another currency than the actual column', async () => {
  expect(await readItems('Title,Budget (EUR),Paid (JPY)\nJazz,50,8500')).toMatchObject([
    { currency: 'JPY', budgetMinor: 0, actualMinor: 8500 },
  ]);
});

test('takes the role of a separator from the other amounts of the file', async () => {
  const items = await readItems('Title;Paid (EUR)\nLisbon;1.234\nJazz;19,99');

  expect(items.map(item => item.actualMinor)).toEqual([123_400, 1999]);
});

test.each(['', '-', '¥ -', 'n/a'])('adds no item for the amount "%s"', async cell => {
  const { candidates } = await previewSpreadsheetText(context, `Title;Paid\nJazz;${cell}`);

  expect(candidates).toMatchObject([{ content: { budgetItems: [] } }]);
});

test.each([
  ['交通費', 'transport', ''],
  ['Cloakroom', 'other', 'Cloakroom'],
])('reads the category %s as %s', async (cell, category, label) => {
  expect(await readItems(`Title,Category,Paid\nJazz,${cell},500`)).toMatchObject([
    { category, label },
  ]);
});

test.each([
  ['-500', '', 'negativeAmount'],
  ['-€5', '', 'negativeAmount'],
  ['(¥500)', '', 'negativeAmount'],
  ['\\-500', '', 'negativeAmount'],
  ['8,500-', '', 'negativeAmount'],
  ['¥-8,500-', '', 'negativeAmount'],
  ['▲500', '', 'negativeAmount'],
  ['about 500', '', 'invalidAmount'],
  ['#REF!', '', 'invalidAmount'],
  ['19,99', '', 'invalidDecimals'],
  ['1.234', 'EUR', 'invalidDecimals'],
  ['100000000', '', 'amountTooLarge'],
  ['500', 'points', 'invalidCurrency'],
  ['€5', 'USD', 'invalidCurrency'],
])('skips the amount %s with the currency "%s" as %s', async (cell, currency, reason) => {
  const preview = await previewSpreadsheetText(
    context,
    `Title;Paid;Currency\nJazz;${cell};${currency}`,
  );

  expect(preview).toMatchObject({
    candidates: [],
    issues: [{ reason, rowNumber: 2, title: 'Jazz' }],
  });
});
