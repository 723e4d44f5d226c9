import { useCallback, useMemo, useState } from 'react';

import { Screen } from '../../components/Screen';
import { useDependencies } from '../../context/ServiceProvider';
import type { Destination } from '../../domain/destinations/destination';
import { NoRouteError } from '../../domain/route/NoRouteError';
import { listStops } from '../../domain/route/stops';
import { getServiceFailure } from '../../domain/ServiceError';
import { usePlannedRoute } from '../../hooks/route';
import type { Coordinates, TravelMode } from '../../interfaces/RoutePlanner';
import { spacing } from '../../theme';
import { MapControls } from './MapControls';
import { RoutePanel } from './RoutePanel';
import { RouteSummary, type RouteFailure } from './RouteSummary';
import { SchematicMap } from './SchematicMap';
import { MARKER_RADIUS } from './StopMarker';
import { StreetMap } from './StreetMap';

export interface RouteMapProps {
  destinations: readonly Destination[];
  onBack: () => void;
}

const EMPTY_PATH: Coordinates[] = [];
/** Keeps a marker that is centered on the edge of the padding fully visible. */
const EDGE_PADDING = MARKER_RADIUS + spacing.sm;

function classifyFailure(routeError: Error | null, haveTilesFailed: boolean): RouteFailure | null {
  if (routeError) {
    return routeError instanceof NoRouteError ? 'noRoute' : getServiceFailure(routeError);
  }
  return haveTilesFailed ? 'tiles' : null;
}

/** The full-screen map, under its floating controls and the panel of stops. */
export function RouteMap({ destinations, onBack }: RouteMapProps) {
  const { TileMap } = useDependencies();
  const [mode, setMode] = useState<TravelMode>('driving');
  const [haveTilesFailed, setHaveTilesFailed] = useState(false);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  const stops = useMemo(() => listStops(destinations), [destinations]);
  const points = stops.map(stop => stop.coordinates);
  const { data: route, error, refetch } = usePlannedRoute(points, mode);
  const padding = {
    top: controlsHeight + EDGE_PADDING,
    right: EDGE_PADDING,
    bottom: panelHeight + EDGE_PADDING,
    left: EDGE_PADDING,
  };
  const mapProps = { stops, path: route?.path ?? EMPTY_PATH, padding };
  const handleTileFailure = useCallback(() => setHaveTilesFailed(true), []);

  function handleRetry() {
    setHaveTilesFailed(false);
    if (error) {
      void refetch();
    }
  }

  return (
    <Screen isFullBleed background="mapBackground">
      {TileMap && !haveTilesFailed ? (
        <StreetMap {...mapProps} TileMap={TileMap} onLoadFailure={handleTileFailure} />
      ) : (
        <SchematicMap {...mapProps} mode={mode} />
      )}
      <MapControls
        mode={mode}
        onModeChange={setMode}
        onBack={onBack}
        onLayout={event => setControlsHeight(event.nativeEvent.layout.height)}
      />
      <RoutePanel
        destinations={destinations}
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
      >
        <RouteSummary
          route={route}
          stopCount={stops.length}
          failure={classifyFailure(error, haveTilesFailed)}
          onRetry={handleRetry}
        />
      </RoutePanel>
    </Screen>
  );
}
