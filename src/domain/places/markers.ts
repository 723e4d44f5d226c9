import { measureDistance, type Point } from '../route/projection';
import type { LocatedPlace } from './place';
import { projectCoordinates, type Viewport } from './viewport';

export interface Marker {
  center: Point;
  places: [LocatedPlace, ...LocatedPlace[]];
}

/**
 * Adds each place to the first marker within `minDistance`, or else to a new one. With `places`
 * in ranked order, a marker lies on its most visited place.
 */
export function clusterPlaces(
  places: readonly LocatedPlace[],
  viewport: Viewport,
  minDistance: number,
): Marker[] {
  const markers: Marker[] = [];
  for (const place of places) {
    const { lat, lng } = place.coordinates;
    const unwrappedLng = lng < viewport.center.x - 180 ? lng + 360 : lng;
    const point = projectCoordinates(viewport, { lat, lng: unwrappedLng });
    const nearMarker = markers.find(({ center }) => measureDistance(center, point) < minDistance);
    if (nearMarker) {
      nearMarker.places.push(place);
    } else {
      markers.push({ center: point, places: [place] });
    }
  }
  return markers;
}
