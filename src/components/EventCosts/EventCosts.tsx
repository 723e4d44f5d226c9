import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  getMainAmount,
  hasBudget,
  isConverted,
  isOverBudget,
  type CostTotal,
} from '../../domain/budget/costs';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { BudgetSummary } from '../BudgetSummary';
import { ProgressBar } from '../ProgressBar';

export interface EventCostsProps {
  totals: readonly CostTotal[];
  isTrip?: boolean;
  hasProgressBars?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * Shows an event's first total and each one that is over budget. A trip, or an event with a rate,
 * names the other totals. Any other event counts them.
 */
export function EventCosts({
  totals,
  isTrip = false,
  hasProgressBars = false,
  style,
}: EventCostsProps) {
  const { t } = useTranslation('costs');
  const { formatMoney } = useFormatter();
  if (totals.length === 0) {
    return null;
  }
  const visibleTotals = totals.filter((total, index) => index === 0 || isOverBudget(total));
  const otherTotals = totals.filter(total => !visibleTotals.includes(total));
  const namedTotals = isTrip || totals.some(isConverted) ? otherTotals : [];
  const hiddenCount = otherTotals.length - namedTotals.length;
  const amounts = namedTotals.map(total => formatMoney(getMainAmount(total), total.currency));

  return (
    <View style={[styles.totals, style]}>
      {visibleTotals.map(total => (
        <Fragment key={total.currency}>
          <BudgetSummary
            total={total}
            otherCurrencyCount={total === visibleTotals.at(-1) ? hiddenCount : 0}
          />
          {hasProgressBars && hasBudget(total) && (
            <ProgressBar
              progress={(total.actualMinor ?? 0) / total.budgetMinor}
              color={isOverBudget(total) ? 'error' : 'accent'}
            />
          )}
        </Fragment>
      ))}
      {amounts.length > 0 && (
        <AppText variant="mono" color="textTertiary">
          {t('withoutRate', { amounts: amounts.join(' + ') })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.xs },
});
