import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RetryNotice } from '../../components/RetryNotice';
import type { Money, MonthlyBudgetUsage } from '../../domain/budget/monthlyBudget';
import type { YearMonth } from '../../domain/dates';
import { useMonthlyBudgetUsage } from '../../hooks/monthlyBudget';
import { useFormatter } from '../../i18n';
import { opacity, radius, spacing, typography, useTheme } from '../../theme';

export interface MonthlyBudgetBarProps {
  budget: Money;
  month: YearMonth;
}

interface UsageProps {
  usage: MonthlyBudgetUsage;
}

const BAR_HEIGHT = 8;

/** Over the budget, the two segments share the whole track. */
function UsageSegments({ usage: { spent, planned, left } }: UsageProps) {
  const { colors } = useTheme();
  const trackMinor = spent.amountMinor + planned.amountMinor + Math.max(left.amountMinor, 0);
  const backgroundColor = left.amountMinor < 0 ? colors.error : colors.accent;

  function getSegmentStyle({ amountMinor }: Money) {
    return [
      styles.segment,
      { width: `${(amountMinor / trackMinor) * 100}%` as const, backgroundColor },
    ];
  }

  return (
    <>
      {spent.amountMinor > 0 && <View style={getSegmentStyle(spent)} />}
      {planned.amountMinor > 0 && <View style={[getSegmentStyle(planned), styles.planned]} />}
    </>
  );
}

function UsageFigures({ usage: { spent, planned, left, uncounted } }: UsageProps) {
  const { t } = useTranslation(['costs', 'common', 'detail']);
  const { formatMoney } = useFormatter();
  const isOver = left.amountMinor < 0;

  function formatMagnitude({ amountMinor, currency, isConverted }: Money): string {
    return formatMoney(Math.abs(amountMinor), currency, isConverted);
  }

  const usedTexts = [
    t('common:spentTotal', { amount: formatMagnitude(spent) }),
    t('common:plannedTotal', { amount: formatMagnitude(planned) }),
  ];
  const balanceText = t(isOver ? 'detail:summary.over' : 'detail:summary.left', {
    amount: formatMagnitude(left),
  });
  const amounts = uncounted.map(formatMagnitude).join(' + ');
  const uncountedText = amounts && t('notCounted', { amounts, currency: left.currency });
  const label = compact([t('monthlyBudget.title'), ...usedTexts, balanceText, uncountedText]);

  return (
    <View accessible role="group" aria-label={label.join(', ')} style={styles.figures}>
      <AppText variant="mono" color="textTertiary">
        {usedTexts.join(' · ')}
      </AppText>
      <AppText variant="monoMedium" color={isOver ? 'error' : 'accentText'}>
        {balanceText}
      </AppText>
      {uncountedText !== '' && (
        <AppText variant="caption" color="textTertiary" style={styles.uncounted}>
          {uncountedText}
        </AppText>
      )}
    </View>
  );
}

/** What `month` has spent, planned and left of `budget`. It keeps its height while it loads. */
export function MonthlyBudgetBar({ budget, month }: MonthlyBudgetBarProps) {
  const { t } = useTranslation('costs');
  const { colors } = useTheme();
  const { data: usage, isError, refetch } = useMonthlyBudgetUsage(budget, month);

  if (isError) {
    return (
      <RetryNotice message={t('monthlyBudget.loadFailed')} onRetry={refetch} style={styles.error} />
    );
  }
  return (
    <View style={styles.container}>
      <View style={[styles.track, { backgroundColor: colors.controlTrack }]}>
        {usage && <UsageSegments usage={usage} />}
      </View>
      {usage ? <UsageFigures usage={usage} /> : <View style={styles.figures} />}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { marginBottom: spacing.cardGap },
  container: { gap: 6, paddingHorizontal: spacing.xs, paddingBottom: spacing.cardGap },
  track: { flexDirection: 'row', gap: spacing.xxs, height: BAR_HEIGHT, borderRadius: radius.pill },
  segment: { flexShrink: 1, minWidth: BAR_HEIGHT, borderRadius: radius.pill },
  planned: { opacity: opacity.disabled },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
    minHeight: typography.mono.lineHeight,
  },
  uncounted: { width: '100%' },
});
