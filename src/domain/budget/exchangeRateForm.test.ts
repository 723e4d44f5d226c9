import { changeTargetCurrency, createRateFormSchema } from './exchangeRateForm';

const formSchema = createRateFormSchema({ decimalSeparator: '.', groupingSeparator: ',' });

function buildValues(sourceText, targetText) {
  return {
    sourceCurrency: 'JPY',
    sourceInput: { text: sourceText, typedCurrency: 'JPY' },
    targetCurrency: 'GBP',
    targetInput: { text: targetText, typedCurrency: 'GBP' },
  };
}

test.each([
  ['10000', '52.80'],
  ['¥10,000', '£52.8'],
  ['１００００円', '52,80'],
])('parses %s = %s', (sourceText, targetText) => {
  expect(formSchema.parse(buildValues(sourceText, targetText))).toEqual({
    sourceCurrency: 'JPY',
    sourceMinor: 10000,
    targetCurrency: 'GBP',
    targetMinor: 5280,
  });
});

test.each([
  ['', 'notPositive'],
  ['0.00', 'notPositive'],
  ['0.00528', 'tooManyDecimals'],
  ['€60', 'otherCurrency'],
])('refuses the target amount "%s" as %s', (targetText, message) => {
  const { error } = formSchema.safeParse(buildValues('1', targetText));

  expect(error.issues[0]).toMatchObject({ path: ['targetInput'], message });
});

test('swaps the sides when the source currency becomes the target', () => {
  const values = changeTargetCurrency(buildValues('10000', '52.80'), 'JPY');

  expect(formSchema.parse(values)).toEqual({
    sourceCurrency: 'GBP',
    sourceMinor: 5280,
    targetCurrency: 'JPY',
    targetMinor: 10000,
  });
});
