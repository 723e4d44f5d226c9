import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { COUNTED_ENTITIES, isCountShown, type DataCounts } from '../../domain/backup/summary';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';

export interface CountComparisonProps {
  currentCounts: DataCounts;
  backupCounts: DataCounts;
}

/** A count that the restore would reduce has the error color. */
export function CountComparison({ currentCounts, backupCounts }: CountComparisonProps) {
  const { t } = useTranslation('backup');
  const { formatNumber } = useFormatter();
  const entities = COUNTED_ENTITIES.filter(name => isCountShown(name, currentCounts, backupCounts));

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.cell} />
        {(['currentColumn', 'backupColumn'] as const).map(column => (
          <AppText
            key={column}
            variant="mono"
            color="textTertiary"
            align="right"
            style={styles.cell}
          >
            {t(`confirming.${column}`)}
          </AppText>
        ))}
      </View>
      {entities.map(entity => {
        const label = t(`counts.${entity}`);
        const current = formatNumber(currentCounts[entity]);
        const backup = formatNumber(backupCounts[entity]);
        const isReduced = backupCounts[entity] < currentCounts[entity];
        return (
          <View
            key={entity}
            accessible
            role="group"
            aria-label={t('confirming.comparison', { label, current, backup })}
            style={styles.row}
          >
            <AppText variant="label" style={styles.cell}>
              {label}
            </AppText>
            <AppText variant="table" color="textTertiary" align="right" style={styles.cell}>
              {current}
            </AppText>
            <AppText
              variant="tableStrong"
              color={isReduced ? 'error' : 'textPrimary'}
              align="right"
              style={styles.cell}
            >
              {backup}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm, padding: spacing.cardPadding },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});
