import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconTile, type IconTileProps } from '../IconTile';
import { ProgressBar } from '../ProgressBar';

export interface ProgressMeterProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  progress: number;
  /** The accessible label of the bar. */
  label: string;
  /** Shown above the bar. Defaults to a request to keep the app open. */
  caption?: string;
}

/** The progress of long work: an icon, a caption, a percentage and a bar. */
export function ProgressMeter({ icon, tone, progress, label, caption }: ProgressMeterProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={48} />
      <View style={styles.meter}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong" style={styles.caption}>
            {caption ?? t('keepOpen')}
          </AppText>
          <AppText aria-hidden variant="tableStrong" color="accentText">
            {Math.round(progress * 100)}%
          </AppText>
        </View>
        <ProgressBar progress={progress} label={label} style={styles.bar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardPadding },
  meter: { flex: 1, gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  caption: { flex: 1 },
  bar: { height: 8 },
});
