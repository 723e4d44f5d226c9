import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Distance } from '../../domain/route/measurements';
import { spacing, useTheme } from '../../theme';
import { useMeasurementText } from './useMeasurementText';

export interface MapLegendProps {
  /** The distance that `cellSize` points represent. */
  cellDistance: Distance;
  cellSize: number;
  /** The offset from the parent's bottom edge. */
  bottom: number;
}

/** The height that the marker layout reserves for the legend. */
export const LEGEND_HEIGHT = 28;

/** The scale bar and the north arrow. */
export function MapLegend({ cellDistance, cellSize, bottom }: MapLegendProps) {
  const { t } = useTranslation('route');
  const { colors } = useTheme();
  const distance = useMeasurementText().formatDistance(cellDistance);

  return (
    <View
      accessible
      role="img"
      aria-label={t('scale', { distance })}
      style={[styles.legend, { bottom }]}
    >
      <View>
        <AppText variant="monoMedium" color="textSecondary">
          {distance}
        </AppText>
        <View style={[styles.scaleBar, { width: cellSize, borderColor: colors.textSecondary }]} />
      </View>
      <View style={styles.north}>
        <Icon name="navigation" size={14} color="textSecondary" />
        <AppText variant="monoMedium" color="textSecondary">
          {t('north')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
  north: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
