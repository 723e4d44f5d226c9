import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { CurrencySheet } from '../../components/CurrencySheet';
import { FormSheet } from '../../components/FormSheet';
import { useDependencies } from '../../context/ServiceProvider';
import {
  createMonthlyBudgetFormSchema,
  toMonthlyBudgetSettings,
  type Money,
} from '../../domain/budget/monthlyBudget';
import { useSettings, useUpdateSettings } from '../../hooks/settings';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import { useFormatter } from '../../i18n';
import { LargeAmountField } from '../costs/LargeAmountField';
import { toAmountInput } from '../costs/toAmountInput';

export interface MonthlyBudgetSheetProps {
  budget: Money | null;
  onClose: () => void;
}

/** The sheet is open while it is mounted. */
export function MonthlyBudgetSheet({ budget, onClose }: MonthlyBudgetSheetProps) {
  const { t } = useTranslation('costs');
  const formatter = useFormatter();
  const { getDeviceLocale } = useDependencies();
  const { currency: defaultCurrency } = useSettings();
  const initialCurrency = budget?.currency ?? defaultCurrency;
  const form = useForm({
    defaultValues: {
      budgetInput: toAmountInput(budget?.amountMinor ?? null, initialCurrency, formatter),
      currency: initialCurrency,
    },
    resolver: zodResolver(createMonthlyBudgetFormSchema(getDeviceLocale())),
  });
  const { field: currencyField } = useController({
    control: form.control,
    name: 'currency',
    rules: { deps: 'budgetInput' },
  });
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const { mutate, isPending, isError } = useUpdateSettings();
  const updateSettingsOnce = useMutateOnce(mutate, onClose);

  function saveBudget(newBudget: Money | null) {
    updateSettingsOnce(toMonthlyBudgetSettings(newBudget));
  }

  function handleSave() {
    void form.handleSubmit(saveBudget)();
  }

  return (
    <>
      <FormSheet
        title={t('monthlyBudget.title')}
        hasChanges={form.formState.isDirty}
        isSaving={isPending}
        hasSaveFailed={isError}
        secondaryAction={
          budget
            ? {
                variant: 'outline',
                label: t('monthlyBudget.remove'),
                onPress: () => saveBudget(null),
              }
            : undefined
        }
        onSave={handleSave}
        onClose={onClose}
      >
        <AppText color="textSecondary">{t('monthlyBudget.hint')}</AppText>
        <FormProvider {...form}>
          <LargeAmountField
            name="budgetInput"
            currency={currencyField.value}
            onCurrencyPress={() => setIsCurrencySheetOpen(true)}
            onSubmit={handleSave}
          />
        </FormProvider>
      </FormSheet>
      <CurrencySheet
        isOpen={isCurrencySheetOpen}
        value={currencyField.value}
        suggestedCurrencies={[defaultCurrency]}
        onSelect={currencyField.onChange}
        onClose={() => setIsCurrencySheetOpen(false)}
      />
    </>
  );
}
