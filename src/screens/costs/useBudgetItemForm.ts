import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useDependencies } from '../../context/ServiceProvider';
import type { BudgetItem } from '../../domain/budget/budgetItem';
import {
  createBudgetItemFormSchema,
  type BudgetItemFormOptions,
  type BudgetItemFormValues,
} from '../../domain/budget/budgetItemForm';
import { useFormatter, type Formatter } from '../../i18n';
import { toAmountInput } from './toAmountInput';

function toFormValues(
  { budgetMinor, actualMinor, ...item }: BudgetItem,
  formatter: Formatter,
): BudgetItemFormValues {
  return {
    ...item,
    budgetInput: toAmountInput(budgetMinor === 0 ? null : budgetMinor, item.currency, formatter),
    actualInput: toAmountInput(actualMinor, item.currency, formatter),
  };
}

/** The form of one budget item, and the state of its `CurrencySheet`. `item` is read on mount. */
export function useBudgetItemForm(item: BudgetItem, options?: BudgetItemFormOptions) {
  const formatter = useFormatter();
  const { getDeviceLocale } = useDependencies();
  const form = useForm<BudgetItemFormValues, unknown, BudgetItem>({
    defaultValues: toFormValues(item, formatter),
    resolver: zodResolver(createBudgetItemFormSchema(getDeviceLocale(), options)),
  });
  const { field: currencyField } = useController({
    control: form.control,
    name: 'currency',
    rules: { deps: ['budgetInput', 'actualInput'] },
  });
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);

  return {
    form,
    currency: currencyField.value,
    openCurrencySheet: () => setIsCurrencySheetOpen(true),
    currencySheetProps: {
      isOpen: isCurrencySheetOpen,
      value: currencyField.value,
      onSelect: currencyField.onChange,
      onClose: () => setIsCurrencySheetOpen(false),
    },
  };
}
