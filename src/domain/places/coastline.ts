import { geoClipRectangle, geoPath, geoTransform } from 'd3-geo';
import { sumBy } from 'es-toolkit';

import { findLandPolygons, type Ring } from './landPolygons';
import { getGeoBounds, projectCoordinates, type GeoBounds, type Viewport } from './viewport';

// The loops index each position, because array destructuring runs an iterator without a JIT.

/** Smaller islands and shorter segments are omitted. In points. */
const MIN_DETAIL_SIZE = 1.2;
/** Keeps the outline of clipped edges outside the map. In points. */
const CLIP_MARGIN = 4;
/** A region is recognizable when its coastline is this many times as long as the map is wide. */
const MIN_COASTLINE_RATIO = 1.5;
const ZOOM_OUT_FACTOR = 1.5;
/** Zooming out stops at this width, in the middle of an ocean too. */
const MAX_WIDTH_DEGREES = 90;

/** The world repeats every 360°, so a viewport near the antimeridian shows two copies of it. */
function listWrappedViewports(viewport: Viewport): Viewport[] {
  const { x, y } = viewport.center;
  return [-360, 0, 360].map(offset => ({ ...viewport, center: { x: x + offset, y } }));
}

function simplifyRing(ring: Ring, toleranceDegrees: number): Ring {
  let previous = [Infinity, Infinity] as Ring[number];
  return ring.filter((position, index) => {
    const distance = Math.abs(position[0] - previous[0]) + Math.abs(position[1] - previous[1]);
    const isKept = distance >= toleranceDegrees || index === ring.length - 1;
    if (isKept) {
      previous = position;
    }
    return isKept;
  });
}

/**
 * Shortens each run of positions beyond one edge of the bounds to its two ends. The land within
 * the bounds is unchanged, and `geoClipRectangle` receives hundreds of positions, not a continent.
 */
function omitHiddenPositions(ring: Ring, [west, south, east, north]: GeoBounds): Ring {
  const edges = ring.map(position => {
    if (position[0] < west || position[0] > east) {
      return position[0] < west ? 'west' : 'east';
    }
    if (position[1] < south || position[1] > north) {
      return position[1] < south ? 'south' : 'north';
    }
    return null;
  });
  return ring.filter((_, index) => {
    const edge = edges[index];
    return edge === null || edge !== edges[index - 1] || edge !== edges[index + 1];
  });
}

/** Clips in degrees before it projects, so that no position outside `viewport` is projected. */
function projectLand(viewport: Viewport): string {
  const { width, height, pointsPerDegree } = viewport;
  const bounds = getGeoBounds({
    ...viewport,
    width: width + 2 * CLIP_MARGIN,
    height: height + 2 * CLIP_MARGIN,
  });
  const toleranceDegrees = MIN_DETAIL_SIZE / pointsPerDegree;
  const coordinates = findLandPolygons(bounds, toleranceDegrees).map(rings =>
    rings.map(ring => omitHiddenPositions(simplifyRing(ring, toleranceDegrees), bounds)),
  );
  const clipStream = geoClipRectangle(...bounds);
  const projection = geoTransform({
    point(lng, lat) {
      const { x, y } = projectCoordinates(viewport, { lat, lng });
      this.stream.point(x, y);
    },
  });
  const formatPath = geoPath({ stream: output => clipStream(projection.stream(output)) }).digits(1);
  return formatPath({ type: 'MultiPolygon', coordinates }) ?? '';
}

/** Returns the length in degrees of the segments of `ring` that end within the bounds. */
function measureVisibleLength(ring: Ring, [west, south, east, north]: GeoBounds): number {
  return ring.reduce((length, position, index) => {
    const lng = position[0];
    const lat = position[1];
    if (lng < west || lng > east || lat < south || lat > north) {
      return length;
    }
    const previous = ring[index - 1] ?? position;
    return length + Math.hypot(lng - previous[0], lat - previous[1]);
  }, 0);
}

/** Returns the length of the coastline in `viewport`, divided by the viewport's width. */
function measureCoastlineRatio(viewport: Viewport): number {
  const { width, pointsPerDegree } = viewport;
  const bounds = getGeoBounds(viewport);
  const rings = findLandPolygons(bounds, MIN_DETAIL_SIZE / pointsPerDegree).flat();
  return (sumBy(rings, ring => measureVisibleLength(ring, bounds)) * pointsPerDegree) / width;
}

/** Zooms out until `viewport` shows enough coastline to recognize the region. */
export function zoomOutToCoastline(viewport: Viewport): Viewport {
  const { width, pointsPerDegree } = viewport;
  const isWideEnough =
    width / pointsPerDegree >= MAX_WIDTH_DEGREES ||
    sumBy(listWrappedViewports(viewport), measureCoastlineRatio) >= MIN_COASTLINE_RATIO;
  return isWideEnough
    ? viewport
    : zoomOutToCoastline({ ...viewport, pointsPerDegree: pointsPerDegree / ZOOM_OUT_FACTOR });
}

/** Returns the SVG path of the land in `viewport`. */
export function buildLandPath(viewport: Viewport): string {
  return listWrappedViewports(viewport).map(projectLand).join('');
}
