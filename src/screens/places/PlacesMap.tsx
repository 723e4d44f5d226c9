import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { clusterPlaces } from '../../domain/places/markers';
import { getPlaceId, hasCoordinates, type Place } from '../../domain/places/place';
import { fitViewport } from '../../domain/places/viewport';
import { useCoastline } from '../../hooks/places';
import { sizes, spacing, useTheme } from '../../theme';
import { PlaceMarker } from './PlaceMarker';

export interface PlacesMapProps {
  /** In ranked order. At least one has coordinates. */
  places: readonly Place[];
  height: number;
  /** Makes each marker a button, unless it holds all of `places`. */
  onSelect?: (places: readonly Place[]) => void;
}

const COASTLINE_OPACITY = 0.28;

/** Coastlines and markers, fitted to `places`. It needs no network. */
export function PlacesMap({ places, height, onSelect }: PlacesMapProps) {
  const { colors, tones } = useTheme();
  const frame = useSafeAreaFrame();
  const [width, setWidth] = useState(frame.width - 2 * spacing.screenMargin);
  const { data: coastline } = useCoastline();

  const layout = useMemo(() => {
    if (!coastline) {
      return null;
    }
    const locatedPlaces = places.filter(hasCoordinates);
    const locations = locatedPlaces.map(place => place.coordinates);
    const viewport = coastline.zoomOutToCoastline(fitViewport(locations, { width, height }));
    return {
      landPath: coastline.buildLandPath(viewport),
      markers: clusterPlaces(locatedPlaces, viewport, sizes.touchTarget),
    };
  }, [coastline, places, width, height]);

  return (
    <View
      // A covered screen can report a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={{ height, backgroundColor: tones.blue.container }}
    >
      {layout && (
        <Svg aria-hidden width={width} height={height}>
          <Path
            d={layout.landPath}
            fill={colors.surface}
            stroke={tones.blue.icon}
            strokeOpacity={COASTLINE_OPACITY}
            strokeLinejoin="round"
          />
        </Svg>
      )}
      {layout?.markers.map(marker => (
        <PlaceMarker
          key={getPlaceId(marker.places[0])}
          marker={marker}
          onPress={
            onSelect && marker.places.length < places.length
              ? () => onSelect(marker.places)
              : undefined
          }
        />
      ))}
    </View>
  );
}
