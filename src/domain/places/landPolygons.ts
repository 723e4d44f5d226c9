import { memoize } from 'es-toolkit';
import { feature } from 'topojson-client';
import type { GeometryCollection, Polygon, Topology } from 'topojson-specification';

import type { GeoBounds } from './viewport';
import landJson from './worldAtlas/land.json';

export type Ring = [lng: number, lat: number][];
type LandPolygon = Polygon & { bbox: GeoBounds };

const topology = JSON.parse(landJson) as Topology<{ land: GeometryCollection }>;
const polygons = topology.objects.land.geometries as LandPolygon[];

/** Closes Antarctica along the pole, and removes the jumps of other rings at the antimeridian. */
function toPlanarRing(ring: Ring, [west, south, east]: GeoBounds): Ring {
  if (east - west === 360) {
    return [...ring.slice(0, -1), [east, south], [west, south], ...ring.slice(-1)];
  }
  const minLng = (west + east) / 2 - 180;
  return ring.map(([lng, lat]) => [lng < minLng ? lng + 360 : lng, lat]);
}

const decodePolygon = memoize((polygon: LandPolygon): Ring[] => {
  const rings = feature(topology, polygon).geometry.coordinates as Ring[];
  // geoClipRectangle expects the opposite winding, because its y axis points down.
  return rings.map(ring => toPlanarRing(ring, polygon.bbox).reverse());
});

/** Decodes only the polygons that intersect the bounds and measure at least `minSizeDegrees`. */
export function findLandPolygons(
  [viewWest, viewSouth, viewEast, viewNorth]: GeoBounds,
  minSizeDegrees: number,
): Ring[][] {
  return polygons
    .filter(({ bbox: [west, south, east, north] }) => {
      const isInView = west < viewEast && east > viewWest && south < viewNorth && north > viewSouth;
      return isInView && Math.max(east - west, north - south) >= minSizeDegrees;
    })
    .map(polygon => decodePolygon(polygon));
}
