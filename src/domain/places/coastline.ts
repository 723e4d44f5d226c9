import { geoClipRectangle, geoPath, geoTransform } from 'd3-geo';
import { sumBy } from 'es-toolkit';

import { findLandPolygons, type Ring } from './landPolygons';
import { getGeoBounds, projectCoordinates, type Viewport } from './viewport';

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
    rings.map(ring => simplifyRing(ring, toleranceDegrees)),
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

/** Returns the length of the coastline in `viewport`, divided by the viewport's width. */
function measureCoastlineRatio(viewport: Viewport): number {
  const { width, pointsPerDegree } = viewport;
  const bounds = getGeoBounds(viewport);
  const lengthDegrees = geoPath({ stream: geoClipRectangle(...bounds) }).measure({
    type: 'MultiLineString',
    coordinates: findLandPolygons(bounds, MIN_DETAIL_SIZE / pointsPerDegree).flat(),
  });
  return (lengthDegrees * pointsPerDegree) / width;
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
