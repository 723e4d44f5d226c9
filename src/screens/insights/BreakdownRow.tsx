import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { PressableSurface } from '../../components/PressableSurface';
import { ProgressBar } from '../../components/ProgressBar';
import type { GroupSpending } from '../../domain/insights/insights';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';

export interface BreakdownEntry extends GroupSpending {
  id: string;
  name: string;
  appearance: Pick<IconTileProps, 'icon' | 'tone'>;
  eventCount?: number;
  onPress?: () => void;
}

export interface BreakdownRowProps {
  entry: BreakdownEntry;
  /** The entry whose bar is full. Where it has no spending, the bars compare event counts. */
  largestEntry: BreakdownEntry;
  currency: string;
}

export function BreakdownRow({ entry, largestEntry, currency }: BreakdownRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const { name, appearance, actualMinor, eventCount, onPress } = entry;
  const hasSpending = largestEntry.actualMinor > 0;
  const barField = hasSpending ? 'actualMinor' : 'eventCount';
  const amountText = hasSpending
    ? formatMoney(actualMinor, currency, entry.isActualConverted)
    : null;
  const label = compact([
    name,
    eventCount && t('eventCount', { count: eventCount }),
    amountText,
  ]).join(', ');

  const content = (
    <>
      <IconTile {...appearance} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
            {eventCount !== undefined && (
              <AppText
                variant="value"
                color="textTertiary"
              >{`\u00a0·\u00a0${formatNumber(eventCount)}`}</AppText>
            )}
          </AppText>
          {amountText !== null && <AppText variant="table">{amountText}</AppText>}
        </View>
        <ProgressBar progress={(entry[barField] ?? 0) / (largestEntry[barField] ?? 0)} />
      </View>
    </>
  );

  return onPress ? (
    <PressableSurface aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </PressableSurface>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.cardGap,
  },
  details: { flex: 1, gap: spacing.sm },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
