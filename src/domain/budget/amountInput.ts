import * as z from 'zod';

import { currencySchema, getCurrencyExponent } from './currencies';
import { parseAmount, type ParsedAmount, type Separators } from './parseAmount';

/** The value of an amount field: its text, and the currency that was selected when it was typed. */
export const amountInputSchema = z.object({ text: z.string(), typedCurrency: currencySchema });

export type AmountInput = z.infer<typeof amountInputSchema>;

function toMajorUnits(amountMinor: number | null, currency: string): number {
  return (amountMinor ?? 0) / 10 ** getCurrencyExponent(currency);
}

/**
 * Parses the text in `currency`, and refuses it when that changes the number that was typed:
 * `1.500` is 1.5 in KWD but 1,500 in JPY.
 */
export function parseAmountInput(
  { text, typedCurrency }: AmountInput,
  currency: string,
  separators: Separators,
): ParsedAmount {
  const amount = parseAmount(text, currency, separators);
  const typedAmount = parseAmount(text, typedCurrency, separators);
  if (!amount.isValid || !typedAmount.isValid) {
    return amount;
  }
  const value = toMajorUnits(amount.amountMinor, currency);
  const typedValue = toMajorUnits(typedAmount.amountMinor, typedCurrency);
  if (value === typedValue) {
    return amount;
  }
  return {
    isValid: false,
    errorCode: value > typedValue ? 'tooManyDecimals' : 'misplacedSeparator',
  };
}
