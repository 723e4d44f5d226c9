import type * as z from 'zod';

import type { DeviceLocale } from '../../interfaces/DeviceLocale';
import { createId } from '../ids';
import { createAmountFieldParser } from './amountFields';
import { amountInputSchema } from './amountInput';
import { budgetItemFieldsSchema, type BudgetItem } from './budgetItem';

const formValuesSchema = budgetItemFieldsSchema
  .omit({ budgetMinor: true, actualMinor: true })
  .extend({ budgetInput: amountInputSchema, actualInput: amountInputSchema });

export type BudgetItemFormValues = z.infer<typeof formValuesSchema>;

export interface BudgetItemFormOptions {
  /** Refuses a blank actual, with the message `required`. */
  isActualRequired?: boolean;
}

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
export function createBudgetItemFormSchema(
  deviceLocale: DeviceLocale,
  { isActualRequired = false }: BudgetItemFormOptions = {},
) {
  return formValuesSchema.transform(
    ({ budgetInput, actualInput, ...item }, context): BudgetItem => {
      const inputs = { budgetInput, actualInput };
      const { parseField } = createAmountFieldParser(inputs, deviceLocale, context);
      const budgetMinor = parseField('budgetInput', item.currency) ?? 0;
      const actualMinor = parseField('actualInput', item.currency);
      if (isActualRequired && actualMinor === null) {
        context.addIssue({ code: 'custom', path: ['actualInput'], message: 'required' });
      }
      return { ...item, budgetMinor, actualMinor };
    },
  );
}
