import {
  Camera,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  type CameraBounds,
} from '@rnmapbox/maps';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { unwrapLongitudes } from '../domain/route/coordinates';
import { calculateBounds } from '../domain/route/projection';
import type { Coordinates } from '../interfaces/RoutePlanner';
import type { MapPadding, TileMapProps } from '../interfaces/TileMap';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
/** Keeps streets in view when all destinations are in one building. */
const MAX_ZOOM_LEVEL = 18;
const PATH_WIDTH = 5;

export interface MapboxMapProps extends Omit<TileMapProps, 'onLoadFailure'> {
  onLoad: () => void;
}

interface FittedCameraProps {
  points: readonly Coordinates[];
  padding: MapPadding;
}

function convertToPosition({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

function FittedCamera({ points, padding: { top, right, bottom, left } }: FittedCameraProps) {
  const bounds = calculateBounds(points.map(({ lat, lng }) => ({ x: lng, y: lat })));
  // `top` is the lowest y, which is the southern latitude here.
  const { left: west, top: south, right: east, bottom: north } = bounds;
  // Memoized by value, because a new camera stop would undo the user's panning and zooming.
  const cameraStop = useMemo(
    () => ({
      bounds: { ne: [east, north], sw: [west, south] } satisfies CameraBounds,
      padding: { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
    }),
    [north, east, south, west, top, right, bottom, left],
  );

  return (
    <Camera
      {...cameraStop}
      defaultSettings={cameraStop}
      maxZoomLevel={MAX_ZOOM_LEVEL}
      animationMode="none"
      animationDuration={0}
    />
  );
}

function PathLine({ path, pathColor }: Pick<TileMapProps, 'path' | 'pathColor'>) {
  const shape = useMemo(
    () => ({
      type: 'LineString' as const,
      coordinates: unwrapLongitudes(path, 0).map(convertToPosition),
    }),
    [path],
  );

  return (
    <ShapeSource id="route" shape={shape}>
      <LineLayer
        id="route-line"
        style={{ lineColor: pathColor, lineWidth: PATH_WIDTH, lineCap: 'round', lineJoin: 'round' }}
      />
    </ShapeSource>
  );
}

/** Requires the access token to be set. Mapbox's terms require a visible logo and attribution. */
export function MapboxMap({
  markers,
  path,
  pathColor,
  padding,
  colorScheme,
  onLoad,
}: MapboxMapProps) {
  const markerPoints = markers.map(marker => marker.coordinates);
  const startLng = markerPoints[0]?.lng ?? 0;
  const points = [markerPoints, path].flatMap(line => unwrapLongitudes(line, startLng));

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[colorScheme]}
      projection="mercator"
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      logoPosition={{ bottom: padding.bottom, left: padding.left }}
      attributionPosition={{ bottom: padding.bottom, right: padding.right }}
      onDidFinishLoadingMap={onLoad}
    >
      <FittedCamera points={points} padding={padding} />
      {path.length > 1 && <PathLine path={path} pathColor={pathColor} />}
      {markers.map(({ id, coordinates, view }) => (
        <MarkerView key={id} coordinate={convertToPosition(coordinates)} allowOverlap>
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}
