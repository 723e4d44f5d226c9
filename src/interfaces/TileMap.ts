import type { ReactElement } from 'react';

import type { Coordinates } from './RoutePlanner';

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  view: ReactElement;
}

/** Space in points that floating controls cover on each side of the map. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A map that fills its parent, with the camera fitted to `markers` and `path`. */
export interface TileMapProps {
  markers: readonly MapMarker[];
  /** Empty while there is no route. */
  path: readonly Coordinates[];
  pathColor: string;
  padding: MapPadding;
  colorScheme: 'light' | 'dark';
  /** Called when the style or its tiles do not load in time. */
  onLoadFailure: () => void;
}
