import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableSurface } from '../../components/PressableSurface';
import { SectionLabel } from '../../components/SectionLabel';
import { useToday } from '../../context/TodayProvider';
import { getMonthlyBudget } from '../../domain/budget/monthlyBudget';
import { getYearMonth } from '../../domain/dates';
import type { MonthSummary } from '../../domain/eventList/eventListing';
import { useSettings } from '../../hooks/settings';
import { useFormatter } from '../../i18n';
import { createCostText } from '../../i18n/costText';
import { sizes, spacing } from '../../theme';
import { MonthlyBudgetBar } from './MonthlyBudgetBar';

export interface MonthHeaderProps {
  summary: MonthSummary;
  /** The Someday header opens nothing. */
  onPress?: () => void;
}

export function MonthHeader({ summary, onPress }: MonthHeaderProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentMonth = getYearMonth(useToday());
  const budget = getMonthlyBudget(useSettings());
  const monthName =
    summary.month === null ? t('someday') : formatter.formatMonthYear(summary.month);
  const countText = t('eventCount', { count: summary.eventCount });
  const totalTexts = createCostText(formatter).formatLabeledTotals(summary.totals);
  const figures = [countText, ...totalTexts];
  const hasTotalsLine = totalTexts.length > 1;

  const content = (
    <>
      <SectionLabel label={monthName} trailing={hasTotalsLine ? countText : figures.join(' · ')} />
      {hasTotalsLine && (
        <AppText variant="mono" color="textTertiary" style={styles.totals}>
          {totalTexts.join(' · ')}
        </AppText>
      )}
    </>
  );

  const header = onPress ? (
    <PressableSurface
      aria-label={[monthName, ...figures].join(', ')}
      onPress={onPress}
      style={styles.header}
    >
      {content}
    </PressableSurface>
  ) : (
    <View style={styles.header}>{content}</View>
  );

  return (
    <>
      {header}
      {budget && summary.month !== null && summary.month >= currentMonth && (
        <MonthlyBudgetBar budget={budget} month={summary.month} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    paddingTop: spacing.screenMargin,
    paddingBottom: spacing.cardGap,
  },
  totals: { paddingHorizontal: spacing.xs, paddingTop: spacing.xxs },
});
