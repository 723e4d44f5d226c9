import { uniqBy } from 'es-toolkit';
import { useMemo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Stop } from '../../domain/route/stops';
import type { MapMarker, TileMapProps } from '../../interfaces/TileMap';
import { useTheme } from '../../theme';
import { StopMarker } from './StopMarker';

export interface StreetMapProps extends Pick<TileMapProps, 'path' | 'padding' | 'onLoadFailure'> {
  TileMap: ComponentType<TileMapProps>;
  stops: readonly Stop[];
}

function getLocationKey({ coordinates }: Stop): string {
  return `${coordinates.lat},${coordinates.lng}`;
}

/** Stops at identical coordinates share one marker, because no zoom level separates them. */
function buildMarkers(stops: readonly Stop[]): MapMarker[] {
  return uniqBy(stops, getLocationKey).map(firstStop => ({
    id: firstStop.destination.id,
    coordinates: firstStop.coordinates,
    view: (
      <View style={styles.marker}>
        {stops
          .filter(stop => getLocationKey(stop) === getLocationKey(firstStop))
          .map(stop => (
            <StopMarker key={stop.number} stop={stop} />
          ))}
      </View>
    ),
  }));
}

/** The stops and the route on map tiles. */
export function StreetMap({ TileMap, stops, ...tileMapProps }: StreetMapProps) {
  const { colors, colorScheme } = useTheme();
  const markers = useMemo(() => buildMarkers(stops), [stops]);
  return (
    <View style={StyleSheet.absoluteFill}>
      <TileMap
        {...tileMapProps}
        markers={markers}
        pathColor={colors.accent}
        colorScheme={colorScheme}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { flexDirection: 'row' },
});
