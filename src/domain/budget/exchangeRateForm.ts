import * as z from 'zod';

import { createAmountFieldParser } from './amountFields';
import { amountInputSchema } from './amountInput';
import { currencySchema } from './currencies';
import type { RateAmounts } from './exchangeRate';
import type { Separators } from './parseAmount';

const formValuesSchema = z.object({
  sourceCurrency: currencySchema,
  sourceInput: amountInputSchema,
  targetCurrency: currencySchema,
  targetInput: amountInputSchema,
});

export type RateFormValues = z.infer<typeof formValuesSchema>;

export function createRateFormSchema(separators: Separators) {
  return formValuesSchema.transform(
    ({ sourceCurrency, targetCurrency, ...inputs }, context): RateAmounts => {
      const { parsePositiveField } = createAmountFieldParser(inputs, separators, context);
      return {
        sourceCurrency,
        sourceMinor: parsePositiveField('sourceInput', sourceCurrency),
        targetCurrency,
        targetMinor: parsePositiveField('targetInput', targetCurrency),
      };
    },
  );
}

/** Selecting the source currency as the target swaps the two sides. */
export function changeTargetCurrency(values: RateFormValues, currency: string): RateFormValues {
  if (currency !== values.sourceCurrency) {
    return { ...values, targetCurrency: currency };
  }
  return {
    sourceCurrency: values.targetCurrency,
    sourceInput: values.targetInput,
    targetCurrency: values.sourceCurrency,
    targetInput: values.sourceInput,
  };
}
