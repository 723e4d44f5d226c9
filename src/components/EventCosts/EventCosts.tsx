import { Fragment } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { hasBudget, isOverBudget, type CostTotal } from '../../domain/budget/costs';
import { spacing } from '../../theme';
import { BudgetSummary } from '../BudgetSummary';
import { ProgressBar } from '../ProgressBar';

export interface EventCostsProps {
  totals: readonly CostTotal[];
  hasProgressBars?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows an event's first total and each one that is over budget, and counts the others. */
export function EventCosts({ totals, hasProgressBars = false, style }: EventCostsProps) {
  if (totals.length === 0) {
    return null;
  }
  const visibleTotals = totals.filter((total, index) => index === 0 || isOverBudget(total));
  const hiddenCount = totals.length - visibleTotals.length;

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
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.xs },
});
