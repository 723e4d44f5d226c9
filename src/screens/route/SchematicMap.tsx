import { zip } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { layOutMarkers } from '../../domain/route/markerLayout';
import { chooseScaleDistance, toMeters } from '../../domain/route/measurements';
import { projectRoute, type Bounds } from '../../domain/route/projection';
import type { Stop } from '../../domain/route/stops';
import { useSettings } from '../../hooks/settings';
import type { TravelMode } from '../../interfaces/RoutePlanner';
import type { TileMapProps } from '../../interfaces/TileMap';
import { spacing, useTheme } from '../../theme';
import { MapGrid } from './MapGrid';
import { LEGEND_HEIGHT, MapLegend } from './MapLegend';
import { RouteLine } from './RouteLine';
import { MARKER_RADIUS, StopMarker } from './StopMarker';

export interface SchematicMapProps extends Pick<TileMapProps, 'path' | 'padding'> {
  stops: readonly Stop[];
  mode: TravelMode;
}

const MAX_CELL_SIZE = 110;

function insetBounds({ left, top, right, bottom }: Bounds, inset: number): Bounds {
  return { left: left + inset, top: top + inset, right: right - inset, bottom: bottom - inset };
}

/** The stops and the route, to scale on a grid that fills the screen. It needs no network. */
export function SchematicMap({ stops, path, padding, mode }: SchematicMapProps) {
  const { colors } = useTheme();
  const { routeUnits } = useSettings();
  const { width, height } = useSafeAreaFrame();

  const legendBottom = padding.bottom - spacing.sm;
  const visibleBounds = {
    left: padding.left,
    top: padding.top,
    right: width - padding.right,
    bottom: height - padding.bottom - LEGEND_HEIGHT,
  };
  const { stopPoints, pathPoints, metersPerPoint } = projectRoute(
    stops.map(stop => stop.coordinates),
    path,
    insetBounds(visibleBounds, spacing.xl),
  );
  const markers = zip(stops, layOutMarkers(stopPoints, 2 * MARKER_RADIUS, visibleBounds));
  const cellDistance = chooseScaleDistance(MAX_CELL_SIZE * metersPerPoint, routeUnits);
  const cellSize = toMeters(cellDistance) / metersPerPoint;

  return (
    <View style={styles.map}>
      <Svg aria-hidden width={width} height={height}>
        <MapGrid
          width={width}
          height={height}
          cellSize={cellSize}
          origin={{ x: spacing.screenMargin, y: height - legendBottom }}
        />
        <RouteLine points={pathPoints} mode={mode} />
        {markers.map(([stop, { anchor, center }]) => (
          <G key={stop.number} stroke={colors.textSecondary} strokeWidth={1.5}>
            <Line x1={anchor.x} y1={anchor.y} x2={center.x} y2={center.y} />
            <Circle cx={anchor.x} cy={anchor.y} r={3.5} fill={colors.surface} />
          </G>
        ))}
      </Svg>
      <MapLegend cellDistance={cellDistance} cellSize={cellSize} bottom={legendBottom} />
      {markers.map(([stop, { center }]) => (
        <StopMarker
          key={stop.number}
          stop={stop}
          style={[styles.marker, { left: center.x - MARKER_RADIUS, top: center.y - MARKER_RADIUS }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  marker: { position: 'absolute' },
});
