import type * as z from 'zod';

import { parseAmountInput, type AmountInput } from './amountInput';
import type { Separators } from './parseAmount';

export type AmountFieldName = 'budgetInput' | 'actualInput' | 'sourceInput' | 'targetInput';

/**
 * Parses the amount fields of a form inside its zod transform. The message of a field's issue is an
 * `AmountErrorCode`, or `notPositive`.
 */
export function createAmountFieldParser<FieldName extends AmountFieldName>(
  inputs: Record<FieldName, AmountInput>,
  separators: Separators,
  context: z.RefinementCtx,
) {
  /** Returns null for a blank or an invalid amount. */
  function parseField(fieldName: FieldName, currency: string): number | null {
    const amount = parseAmountInput(inputs[fieldName], currency, separators);
    if (amount.isValid) {
      return amount.amountMinor;
    }
    context.addIssue({ code: 'custom', path: [fieldName], message: amount.errorCode });
    return null;
  }

  function parsePositiveField(fieldName: FieldName, currency: string): number {
    const amountMinor = parseField(fieldName, currency) ?? 0;
    if (amountMinor === 0) {
      context.addIssue({ code: 'custom', path: [fieldName], message: 'notPositive' });
    }
    return amountMinor;
  }

  return { parseField, parsePositiveField };
}
