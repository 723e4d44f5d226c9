import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../../components/Button';
import { CurrencySheet } from '../../../components/CurrencySheet';
import { FormSheet } from '../../../components/FormSheet';
import { useDependencies } from '../../../context/ServiceProvider';
import type { AmountInput } from '../../../domain/budget/amountInput';
import type { BudgetItem } from '../../../domain/budget/budgetItem';
import {
  createBudgetItemFormSchema,
  type BudgetItemFormValues,
} from '../../../domain/budget/budgetItemForm';
import { useFormatter, type Formatter } from '../../../i18n';
import { BudgetItemFields } from './BudgetItemFields';

export interface BudgetItemSheetProps {
  /** Read once, on mount. */
  item: BudgetItem;
  suggestedCurrencies: readonly string[];
  onSubmit: (item: BudgetItem) => void;
  /** Adds the button "Add another", which submits the item to this instead of `onSubmit`. */
  onAddAnother?: (item: BudgetItem) => void;
  /** Undefined for an item that the event does not have yet. */
  onRemove?: () => void;
  onClose: () => void;
}

function toFormValues(
  { budgetMinor, actualMinor, ...item }: BudgetItem,
  { formatEditableAmount }: Formatter,
): BudgetItemFormValues {
  function toAmountInput(amountMinor: number | null): AmountInput {
    const text = amountMinor === null ? '' : formatEditableAmount(amountMinor, item.currency);
    return { text, typedCurrency: item.currency };
  }

  return {
    ...item,
    budgetInput: toAmountInput(budgetMinor === 0 ? null : budgetMinor),
    actualInput: toAmountInput(actualMinor),
  };
}

/** Edits one budget item. The sheet is open while the component is mounted. */
export function BudgetItemSheet({
  item,
  suggestedCurrencies,
  onSubmit,
  onAddAnother,
  onRemove,
  onClose,
}: BudgetItemSheetProps) {
  const { t } = useTranslation(['editor', 'common']);
  const formatter = useFormatter();
  const { getDeviceLocale } = useDependencies();
  const form = useForm<BudgetItemFormValues, unknown, BudgetItem>({
    defaultValues: toFormValues(item, formatter),
    resolver: zodResolver(createBudgetItemFormSchema(getDeviceLocale())),
  });
  const { field: currency } = useController({
    control: form.control,
    name: 'currency',
    rules: { deps: ['budgetInput', 'actualInput'] },
  });
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);

  function handleDone() {
    void form.handleSubmit(submittedItem => onSubmit(submittedItem))();
  }

  const removeAction: ButtonProps | undefined = onRemove && {
    variant: 'danger',
    label: t('budget.removeItem'),
    onPress: onRemove,
  };
  const addAnotherAction: ButtonProps | undefined = onAddAnother && {
    variant: 'outline',
    icon: 'plus',
    label: t('budget.addAnother'),
    onPress: () => void form.handleSubmit(submittedItem => onAddAnother(submittedItem))(),
  };

  return (
    <>
      <FormSheet
        title={t(onRemove ? 'budget.editItem' : 'budget.newItem')}
        hasChanges={form.formState.isDirty}
        saveLabel={t('common:done')}
        secondaryAction={removeAction ?? addAnotherAction}
        onSave={handleDone}
        onClose={onClose}
      >
        <FormProvider {...form}>
          <BudgetItemFields
            currency={currency.value}
            onCurrencyPress={() => setIsCurrencySheetOpen(true)}
            onSubmit={handleDone}
          />
        </FormProvider>
      </FormSheet>
      <CurrencySheet
        isOpen={isCurrencySheetOpen}
        value={currency.value}
        suggestedCurrencies={suggestedCurrencies}
        onSelect={currency.onChange}
        onClose={() => setIsCurrencySheetOpen(false)}
      />
    </>
  );
}
