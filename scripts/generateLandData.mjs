// Writes the land polygons of world-atlas, each with its bounding box, for the map in Places.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { feature } from 'topojson-client';

const INPUT_DIRECTORY = 'node_modules/world-atlas';
const OUTPUT_DIRECTORY = 'src/domain/places/worldAtlas';

const topology = JSON.parse(readFileSync(`${INPUT_DIRECTORY}/land-50m.json`, 'utf8'));

/** Shifts each longitude to within 180° of the one before it. */
function unwrapLongitudes(ring) {
  let unwrappedLng = ring[0][0];
  return ring.map(([lng]) => {
    unwrappedLng = lng + 360 * Math.round((unwrappedLng - lng) / 360);
    return unwrappedLng;
  });
}

/** The east edge of a polygon that crosses the antimeridian exceeds 180. */
function createPolygon(arcs) {
  const polygon = { type: 'Polygon', arcs };
  const rings = feature(topology, polygon).geometry.coordinates;
  const longitudes = unwrapLongitudes(rings[0]);
  const latitudes = rings.flat().map(([, lat]) => lat);
  const offset = Math.min(...longitudes) < -180 ? 360 : 0;
  const bbox = [
    Math.min(...longitudes) + offset,
    Math.min(...latitudes),
    Math.max(...longitudes) + offset,
    Math.max(...latitudes),
  ];
  return { ...polygon, bbox: bbox.map(degrees => Number(degrees.toFixed(2))) };
}

const geometries = topology.objects.land.geometries.flatMap(({ arcs }) => arcs.map(createPolygon));
const landJson = JSON.stringify({
  ...topology,
  objects: { land: { type: 'GeometryCollection', geometries } },
});

// The file holds one string, because Hermes compiles nested arrays to nearly twice that size.
writeFileSync(`${OUTPUT_DIRECTORY}/land.json`, `${JSON.stringify(landJson)}\n`);
copyFileSync(`${INPUT_DIRECTORY}/LICENSE`, `${OUTPUT_DIRECTORY}/LICENSE`);
