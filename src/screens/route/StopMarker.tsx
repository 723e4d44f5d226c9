import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { NumberBadge } from '../../components/NumberBadge';
import type { Stop } from '../../domain/route/stops';
import { radius, shadows } from '../../theme';

export interface StopMarkerProps {
  stop: Stop;
  style?: StyleProp<ViewStyle>;
}

export const MARKER_RADIUS = 18;

export function StopMarker({ stop: { number, destination }, style }: StopMarkerProps) {
  const { t } = useTranslation('route');
  return (
    <View
      accessible
      role="img"
      aria-label={t('marker', { number, name: destination.name })}
      style={[styles.marker, style]}
    >
      <NumberBadge number={number} variant="marker" />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { borderRadius: radius.pill, boxShadow: shadows.card },
});
