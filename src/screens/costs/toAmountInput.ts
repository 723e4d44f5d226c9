import type { AmountInput } from '../../domain/budget/amountInput';
import type { Formatter } from '../../i18n/formatter';

/** Returns the initial value of an amount field, which is blank for a null `amountMinor`. */
export function toAmountInput(
  amountMinor: number | null,
  currency: string,
  { formatEditableAmount }: Formatter,
): AmountInput {
  const text = amountMinor === null ? '' : formatEditableAmount(amountMinor, currency);
  return { text, typedCurrency: currency };
}
