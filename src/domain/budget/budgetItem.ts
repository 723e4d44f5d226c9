import * as z from 'zod';

import { idSchema, createErrorParams, textSchema } from '../validation';
import { currencySchema } from './currencies';

export const BUDGET_CATEGORIES = [
  'ticket',
  'transport',
  'food',
  'lodging',
  'goods',
  'other',
] as const;
export const MAX_AMOUNT_MINOR = 99_999_999;
const MAX_LABEL_LENGTH = 100;

const amountSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);

export const budgetItemSchema = z.object({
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

export type BudgetCategory = (typeof BUDGET_CATEGORIES)[number];
export type BudgetItem = z.infer<typeof budgetItemSchema>;
