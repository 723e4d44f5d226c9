import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '../../components/CurrencySheet';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useSnackbar } from '../../components/Snackbar';
import { createNextCost } from '../../domain/budget/payments';
import type { EventRecord } from '../../domain/events/event';
import { useAddBudgetItem } from '../../hooks/costs';
import { useSettings } from '../../hooks/settings';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import { useFormatter } from '../../i18n';
import { CategoryField } from './CategoryField';
import { LargeAmountField } from './LargeAmountField';
import { useBudgetItemForm } from './useBudgetItemForm';

export interface AddCostSheetProps {
  event: Pick<EventRecord, 'id' | 'budgetItems'>;
  onClose: () => void;
}

/** Saves a new item with an actual and no budget. The sheet is open while it is mounted. */
export function AddCostSheet({ event, onClose }: AddCostSheetProps) {
  const { t } = useTranslation('costs');
  const { formatMoney } = useFormatter();
  const { showSnackbar } = useSnackbar();
  const { currency: defaultCurrency } = useSettings();
  const { form, currency, openCurrencySheet, currencySheetProps } = useBudgetItemForm(
    createNextCost(event.budgetItems, defaultCurrency),
    { isActualRequired: true },
  );
  const { mutate, isPending, isError } = useAddBudgetItem();
  const addItemOnce = useMutateOnce(mutate, (_result, { item }) => {
    onClose();
    const amount = formatMoney(item.actualMinor ?? 0, item.currency);
    showSnackbar({ message: t('added', { amount }) });
  });

  function handleSave() {
    void form.handleSubmit(item => addItemOnce({ eventId: event.id, item }))();
  }

  return (
    <>
      <FormSheet
        title={t('addCost')}
        hasChanges={form.formState.isDirty}
        isSaving={isPending}
        hasSaveFailed={isError}
        onSave={handleSave}
        onClose={onClose}
      >
        <FormProvider {...form}>
          <LargeAmountField
            name="actualInput"
            currency={currency}
            onCurrencyPress={openCurrencySheet}
            onSubmit={handleSave}
          />
          <CategoryField />
          <FormTextField
            control={form.control}
            name="label"
            label={t('optionalLabel')}
            returnKeyType="done"
            onSubmitEditing={handleSave}
          />
        </FormProvider>
      </FormSheet>
      <CurrencySheet
        {...currencySheetProps}
        suggestedCurrencies={[defaultCurrency, ...event.budgetItems.map(item => item.currency)]}
      />
    </>
  );
}
