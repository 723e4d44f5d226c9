import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { useDependencies } from '../../context/ServiceProvider';
import type { CurrencyPair, RateAmounts } from '../../domain/budget/exchangeRate';
import {
  changeTargetCurrency,
  createRateFormSchema,
  type RateFormValues,
} from '../../domain/budget/exchangeRateForm';
import { useFormatter } from '../../i18n';
import { toAmountInput } from './toAmountInput';

type PartialRate = CurrencyPair & Partial<RateAmounts>;

/** `initialRate` is read on mount. */
export function useRateForm(initialRate: PartialRate) {
  const formatter = useFormatter();
  const formSchema = createRateFormSchema(useDependencies().getDeviceLocale());

  function toFormValues(rate: PartialRate): RateFormValues {
    const { sourceCurrency, sourceMinor = null, targetCurrency, targetMinor = null } = rate;
    return {
      sourceCurrency,
      sourceInput: toAmountInput(sourceMinor, sourceCurrency, formatter),
      targetCurrency,
      targetInput: toAmountInput(targetMinor, targetCurrency, formatter),
    };
  }

  const form = useForm<RateFormValues, unknown, RateAmounts>({
    defaultValues: toFormValues(initialRate),
    resolver: zodResolver(formSchema),
  });
  const values = useWatch({ control: form.control, compute: (all: RateFormValues) => all });

  function replaceValues(newValues: RateFormValues) {
    form.reset(newValues, { keepDefaultValues: true });
  }

  return {
    form,
    pair: { sourceCurrency: values.sourceCurrency, targetCurrency: values.targetCurrency },
    /** Null while an amount is blank or invalid. */
    typedRate: formSchema.safeParse(values).data ?? null,
    setRate: (rate: RateAmounts) => replaceValues(toFormValues(rate)),
    setTargetCurrency: (currency: string) => replaceValues(changeTargetCurrency(values, currency)),
  };
}
