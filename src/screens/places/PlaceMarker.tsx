import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableSurface } from '../../components/PressableSurface';
import type { Marker } from '../../domain/places/markers';
import { countVisits } from '../../domain/places/place';
import { useCountValues } from '../../i18n/useCountValues';
import { radius, sizes, useTheme } from '../../theme';

export interface PlaceMarkerProps {
  marker: Marker;
  onPress?: () => void;
}

const MIN_DIAMETER = 28;
const DIAMETER_PER_DOUBLING = 2.5;

/** The number of visits to the places of `marker`, in a circle that grows with it. */
export function PlaceMarker({ marker: { center, places }, onPress }: PlaceMarkerProps) {
  const { t } = useTranslation('places');
  const { colors } = useTheme();
  const getCountValues = useCountValues();
  const visitCount = countVisits(places);
  const [{ name }] = places;
  const names =
    places.length === 1
      ? name
      : t('nameWithOthers', { name, ...getCountValues(places.length - 1) });
  const label = t('markerLabel', { names, visits: t('visitCount', getCountValues(visitCount)) });
  const diameter = Math.min(
    sizes.touchTarget,
    MIN_DIAMETER + DIAMETER_PER_DOUBLING * Math.log2(visitCount),
  );
  const targetStyle = [
    styles.target,
    { left: center.x - sizes.touchTarget / 2, top: center.y - sizes.touchTarget / 2 },
  ];

  const circle = (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter },
        { backgroundColor: colors.accent, borderColor: colors.surface },
      ]}
    >
      <AppText
        variant="badge"
        color="onAccent"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {visitCount}
      </AppText>
    </View>
  );

  return onPress ? (
    <PressableSurface aria-label={label} onPress={onPress} style={targetStyle}>
      {circle}
    </PressableSurface>
  ) : (
    <View accessible role="img" aria-label={label} style={targetStyle}>
      {circle}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});
