import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { CurrencySheet } from '../../components/CurrencySheet';
import { FormSheet } from '../../components/FormSheet';
import type { CostTotal } from '../../domain/budget/costs';
import { getAppliedRates } from '../../domain/budget/eventTotals';
import { findRate, type CurrencyPair } from '../../domain/budget/exchangeRate';
import type { EventRecord } from '../../domain/events/event';
import { isTrip } from '../../domain/trips/tripLink';
import { useLastRate, useRemoveExchangeRate, useSaveExchangeRate } from '../../hooks/exchangeRates';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import { useFormatter } from '../../i18n';
import { createCostText } from '../../i18n/costText';
import { spacing } from '../../theme';
import { RateFields } from './RateFields';
import { RatePreview } from './RatePreview';
import { useRateForm } from './useRateForm';

export interface RateSheetProps {
  /** For an activity, the sheet edits the rate of its trip. */
  event: EventRecord;
  initialPair: CurrencyPair;
  unconvertedTotals: readonly CostTotal[];
  onClose: () => void;
}

/** Saves or removes one exchange rate. The sheet is open while it is mounted. */
export function RateSheet({ event, initialPair, unconvertedTotals, onClose }: RateSheetProps) {
  const { t } = useTranslation('costs');
  const { formatRate } = createCostText(useFormatter());
  const rates = getAppliedRates(event);
  const savedRate = findRate(rates, initialPair.sourceCurrency);
  const { form, pair, typedRate, setRate, setTargetCurrency } = useRateForm(
    savedRate ?? initialPair,
  );
  const { data: lastRate } = useLastRate(pair);
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const save = useSaveExchangeRate();
  const removal = useRemoveExchangeRate();
  const saveOnce = useMutateOnce(save.mutate, onClose);
  const removeOnce = useMutateOnce(removal.mutate, onClose);

  const eventId = event.tripId ?? event.id;
  const sourceTotal = unconvertedTotals.find(total => total.currency === pair.sourceCurrency);
  // The rates of an event share their target currency.
  const isTargetEditable = rates.every(rate => rate === savedRate);

  function handleSave() {
    void form.handleSubmit(rate => saveOnce({ eventId, rate }))();
  }

  function handleRemove() {
    removeOnce({ eventId, sourceCurrency: initialPair.sourceCurrency });
  }

  return (
    <>
      <FormSheet
        title={t('rate.title')}
        hasChanges={form.formState.isDirty}
        isSaving={save.isPending}
        hasSaveFailed={save.isError || removal.isError}
        secondaryAction={{
          variant: 'outline',
          label: t('rate.keepApart'),
          onPress: savedRate ? handleRemove : onClose,
        }}
        onSave={handleSave}
        onClose={onClose}
      >
        <AppText color="textSecondary">
          {t(event.tripId !== null || isTrip(event) ? 'rate.tripHint' : 'rate.eventHint')}
        </AppText>
        <FormProvider {...form}>
          <RateFields pair={pair} isAutoFocused={!savedRate} onSubmit={handleSave} />
        </FormProvider>
        <View style={styles.chips}>
          {isTargetEditable && (
            <Chip
              label={t('rate.totalIn', { currency: pair.targetCurrency })}
              trailingIcon="menu-down"
              onPress={() => setIsCurrencySheetOpen(true)}
            />
          )}
          {lastRate && !isEqual(lastRate, typedRate) && (
            <Chip
              isMultiline
              icon="history"
              label={t('rate.useLast', { rate: formatRate(lastRate) })}
              onPress={() => setRate(lastRate)}
            />
          )}
        </View>
        {sourceTotal && <RatePreview total={sourceTotal} rate={typedRate} />}
      </FormSheet>
      <CurrencySheet
        isOpen={isCurrencySheetOpen}
        value={pair.targetCurrency}
        suggestedCurrencies={unconvertedTotals.map(total => total.currency)}
        onSelect={setTargetCurrency}
        onClose={() => setIsCurrencySheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the part of a chip's touch target that extends past its pill.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
