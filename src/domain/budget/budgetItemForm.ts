import * as z from 'zod';

import type { DeviceLocale } from '../../interfaces/DeviceLocale';
import { createId } from '../ids';
import { budgetItemSchema, type BudgetItem } from './budgetItem';
import { parseAmount } from './parseAmount';

const formValuesSchema = budgetItemSchema
  .omit({ budgetMinor: true, actualMinor: true })
  .extend({ budgetText: z.string(), actualText: z.string() });

export type BudgetItemFormValues = z.infer<typeof formValuesSchema>;
export type AmountFieldName = 'budgetText' | 'actualText';

export function createEmptyBudgetItem(currency: string): BudgetItem {
  return {
    id: createId(),
    category: 'ticket',
    label: '',
    budgetMinor: 0,
    actualMinor: null,
    currency,
    templateItemId: null,
  };
}

/**
 * Converts the form's values to an item: a blank budget is 0, and a blank actual is null. The
 * message of an amount's issue is its `AmountErrorCode`.
 */
export function createBudgetItemFormSchema(deviceLocale: DeviceLocale) {
  return formValuesSchema.transform(({ budgetText, actualText, ...item }, context): BudgetItem => {
    function parseField(fieldName: AmountFieldName, text: string): number | null {
      const amount = parseAmount(text, item.currency, deviceLocale);
      if (amount.isValid) {
        return amount.amountMinor;
      }
      context.addIssue({ code: 'custom', path: [fieldName], message: amount.errorCode });
      return null;
    }

    return {
      ...item,
      budgetMinor: parseField('budgetText', budgetText) ?? 0,
      actualMinor: parseField('actualText', actualText),
    };
  });
}
