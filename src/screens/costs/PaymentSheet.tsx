import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/FormSheet';
import type { BudgetItem } from '../../domain/budget/budgetItem';
import { hasBudget } from '../../domain/budget/costs';
import { useSetActuals } from '../../hooks/costs';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import { LargeAmountField } from './LargeAmountField';
import { useBudgetItemForm } from './useBudgetItemForm';
import { useItemName } from './useItemName';

export interface PaymentSheetProps {
  eventId: string;
  item: BudgetItem;
  onClose: () => void;
}

/** Saves the actual of `item`, which starts as its budget. The sheet is open while it is mounted. */
export function PaymentSheet({ eventId, item, onClose }: PaymentSheetProps) {
  const { t } = useTranslation('costs');
  const getItemName = useItemName();
  const { form } = useBudgetItemForm(
    { ...item, actualMinor: hasBudget(item) ? item.budgetMinor : null },
    { isActualRequired: true },
  );
  const { mutate, isPending, isError } = useSetActuals();
  const setActualsOnce = useMutateOnce(mutate, onClose);

  function handleSave() {
    void form.handleSubmit(paidItem => setActualsOnce({ eventId, actuals: [paidItem] }))();
  }

  return (
    <FormSheet
      title={t('paymentTitle', { name: getItemName(item) })}
      hasChanges={form.formState.isDirty}
      isSaving={isPending}
      hasSaveFailed={isError}
      onSave={handleSave}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <LargeAmountField name="actualInput" currency={item.currency} onSubmit={handleSave} />
      </FormProvider>
    </FormSheet>
  );
}
