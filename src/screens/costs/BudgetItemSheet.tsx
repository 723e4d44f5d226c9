import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/Button';
import { CurrencySheet } from '../../components/CurrencySheet';
import { FormSheet, type FormSheetProps } from '../../components/FormSheet';
import type { BudgetItem } from '../../domain/budget/budgetItem';
import { BudgetItemFields } from './BudgetItemFields';
import { useBudgetItemForm } from './useBudgetItemForm';

type SaveButtonProps = Pick<FormSheetProps, 'saveLabel' | 'isSaving' | 'hasSaveFailed'>;

export interface BudgetItemSheetProps extends SaveButtonProps {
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

/** Edits one budget item. The sheet is open while the component is mounted. */
export function BudgetItemSheet({
  item,
  suggestedCurrencies,
  onSubmit,
  onAddAnother,
  onRemove,
  onClose,
  ...saveButtonProps
}: BudgetItemSheetProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { form, currency, openCurrencySheet, currencySheetProps } = useBudgetItemForm(item);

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
        {...saveButtonProps}
        secondaryAction={removeAction ?? addAnotherAction}
        onSave={handleDone}
        onClose={onClose}
      >
        <FormProvider {...form}>
          <BudgetItemFields
            currency={currency}
            onCurrencyPress={openCurrencySheet}
            onSubmit={handleDone}
          />
        </FormProvider>
      </FormSheet>
      <CurrencySheet {...currencySheetProps} suggestedCurrencies={suggestedCurrencies} />
    </>
  );
}
