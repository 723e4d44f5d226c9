import * as z from 'zod';

import { idSchema, createErrorParams, textSchema } from '../validation';
import { currencySchema, getCurrencyExponent } from './currencies';

export const BUDGET_CATEGORIES = [
  'ticket',
  'transport',
  'food',
  'lodging',
  'goods',
  'other',
] as const;
/** In major units, as typed. */
const MAX_AMOUNT = 99_999_999;
export const MAX_LABEL_LENGTH = 100;

const amountSchema = z.int().min(0);

export function getMaxAmountMinor(currency: string): number {
  return MAX_AMOUNT * 10 ** getCurrencyExponent(currency);
}

/** A zod refinement, because the limit in minor units depends on the item's currency. */
export function checkAmountLimits(
  item: { currency: string; budgetMinor: number; actualMinor?: number | null },
  context: z.RefinementCtx,
): void {
  const maximum = getMaxAmountMinor(item.currency);
  for (const field of ['budgetMinor', 'actualMinor'] as const) {
    if ((item[field] ?? 0) > maximum) {
      context.addIssue({ code: 'too_big', origin: 'int', maximum, inclusive: true, path: [field] });
    }
  }
}

export const budgetItemFieldsSchema = z.object({
  id: idSchema,
  category: z.enum(BUDGET_CATEGORIES),
  /** When empty, screens show the category's name. */
  label: textSchema.max(MAX_LABEL_LENGTH, createErrorParams('labelTooLong')),
  budgetMinor: amountSchema,
  actualMinor: amountSchema.nullable(),
  currency: currencySchema,
  /** The item of the series' template that this one was generated from. */
  templateItemId: idSchema.nullable(),
});

export const budgetItemSchema = budgetItemFieldsSchema.superRefine(checkAmountLimits);

export type BudgetCategory = (typeof BUDGET_CATEGORIES)[number];
export type BudgetItem = z.infer<typeof budgetItemSchema>;
