import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import {
  calculateDifference,
  hasBudget,
  isConverted,
  isOverBudget,
  type CostTotal,
} from '../../domain/budget/costs';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';

export interface CostSummaryProps {
  totals: readonly CostTotal[];
  /** Rows below the totals. */
  children?: ReactNode;
}

interface SummaryRowProps {
  total: CostTotal;
}

function SummaryRow({ total }: SummaryRowProps) {
  const { t } = useTranslation(['detail', 'common']);
  const { formatMoney } = useFormatter();
  const { budgetMinor, currency } = total;
  const actualMinor = total.actualMinor ?? 0;
  const isOver = isOverBudget(total);

  function formatBalance(): string {
    const differenceMinor = calculateDifference(total);
    const amount = formatMoney(Math.abs(differenceMinor), currency, isConverted(total));
    return differenceMinor === 0
      ? t('summary.onBudget')
      : t(isOver ? 'summary.over' : 'summary.left', { amount });
  }

  const actualText = formatMoney(actualMinor, currency, total.isActualConverted);
  const captionText = hasBudget(total)
    ? t('common:ofBudget', { budget: formatMoney(budgetMinor, currency, total.isBudgetConverted) })
    : t('summary.spent');
  const balanceText = hasBudget(total) ? formatBalance() : null;

  return (
    <View
      accessible
      role="group"
      aria-label={compact([`${actualText} ${captionText}`, balanceText]).join(', ')}
      style={styles.row}
    >
      <View style={styles.line}>
        <View style={styles.amounts}>
          <AppText variant="sheetTitle" color={isOver ? 'error' : 'textPrimary'}>
            {actualText}
          </AppText>
          <AppText variant="mono" color="textTertiary">
            {captionText}
          </AppText>
        </View>
        {balanceText !== null && (
          <Badge label={balanceText} variant={isOver ? 'error' : 'accent'} />
        )}
      </View>
      {hasBudget(total) && (
        <ProgressBar progress={actualMinor / budgetMinor} color={isOver ? 'error' : 'accent'} />
      )}
    </View>
  );
}

/** The actual against the budget, in one row for each currency. */
export function CostSummary({ totals, children }: CostSummaryProps) {
  return totals.length === 0 ? null : (
    <RowGroup>
      {totals.map(total => (
        <SummaryRow key={total.currency} total={total} />
      ))}
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.cardPadding },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
});
