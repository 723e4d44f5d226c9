import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RetryNotice } from '../../components/RetryNotice';
import type { EventFilter } from '../../domain/eventList/eventListing';
import { useFilterSummary } from '../../hooks/filters';
import { useFormatter } from '../../i18n';
import { createCostText } from '../../i18n/costText';
import { useCountValues } from '../../i18n/useCountValues';
import { sizes, spacing, useTheme } from '../../theme';

export interface ResultSummaryProps {
  filter: EventFilter;
}

/** The count and totals of every match. The row keeps its height while they load. */
export function ResultSummary({ filter }: ResultSummaryProps) {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const { formatLabeledTotals } = createCostText(useFormatter());
  const getCountValues = useCountValues();
  const { data: summary, isError, refetch } = useFilterSummary(filter);

  if (isError) {
    return (
      <RetryNotice message={t('search.summaryFailed')} onRetry={refetch} style={styles.error} />
    );
  }
  return (
    <View accessible aria-live="polite" style={[styles.row, { borderColor: colors.controlTrack }]}>
      {summary && (
        <>
          <AppText testID="result-summary" variant="bodyStrong">
            {t('search.resultCount', getCountValues(summary.eventCount))}
          </AppText>
          <AppText variant="mono" color="textSecondary">
            {formatLabeledTotals(summary.totals).join(' · ')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: spacing.cardGap },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
});
