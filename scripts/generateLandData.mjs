// Writes the land polygons of world-atlas, each with its bounding box, for the map in Places.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { geoBounds } from 'd3-geo';
import { feature } from 'topojson-client';

const INPUT_DIRECTORY = 'node_modules/world-atlas';
const OUTPUT_DIRECTORY = 'src/domain/places/worldAtlas';

const topology = JSON.parse(readFileSync(`${INPUT_DIRECTORY}/land-50m.json`, 'utf8'));

/** The east edge of a polygon that crosses the antimeridian exceeds 180. */
function createPolygon(arcs) {
  const polygon = { type: 'Polygon', arcs };
  const [[west, south], [east, north]] = geoBounds(feature(topology, polygon));
  const bbox = [west, south, east < west ? east + 360 : east, north];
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
