import { buildLandPath, zoomOutToCoastline } from './coastline';
import { findLandPolygons } from './landPolygons';
import { clusterPlaces } from './markers';
import { fitViewport, getGeoBounds } from './viewport';

const SIZE = { width: 354, height: 338 };
const TOKYO = { lat: 35.68, lng: 139.77 };
const YOKOHAMA = { lat: 35.45, lng: 139.64 };
const SAPPORO = { lat: 43.06, lng: 141.35 };
const MADRID = { lat: 40.42, lng: -3.7 };
const SUVA = { lat: -18.14, lng: 178.44 };
const APIA = { lat: -13.83, lng: -171.77 };
const SOUTH_POLE = { lat: -90, lng: 0 };

function listMarkers(locations) {
  const places = locations.map(coordinates => ({ coordinates }));
  return clusterPlaces(places, fitViewport(locations, SIZE), 44);
}

test('merges near places into one marker', () => {
  const markers = listMarkers([TOKYO, SAPPORO, YOKOHAMA]);

  expect(markers.map(marker => marker.places.length)).toEqual([2, 1]);
});

test('separates the places of a marker when the map fits only them', () => {
  expect(listMarkers([TOKYO, YOKOHAMA])).toHaveLength(2);
});

test('puts Samoa east of Fiji, across the antimeridian', () => {
  const markers = listMarkers([SUVA, APIA]);

  expect(markers.map(marker => Math.round(marker.center.x))).toEqual([40, 314]);
});

test('zooms out from an inland city until the coasts of its region are in view', () => {
  const [west, , east] = getGeoBounds(zoomOutToCoastline(fitViewport([MADRID], SIZE)));

  expect([Math.round(west), Math.round(east)]).toEqual([-10, 2]);
});

test('keeps the scale of a coastal city', () => {
  const viewport = fitViewport([TOKYO], SIZE);

  expect(zoomOutToCoastline(viewport)).toEqual(viewport);
});

test('decodes no polygon for the open sea', () => {
  expect(findLandPolygons([-30, -20, -25, -15], 0)).toEqual([]);
});

test.each([
  ['a coastal city', [TOKYO]],
  ['the antimeridian', [SUVA, APIA]],
  ['a pole', [SOUTH_POLE, TOKYO]],
  ['the world', [MADRID, TOKYO, APIA]],
])('clips the land around %s to the map and its margin', (_, locations) => {
  const numbers = buildLandPath(fitViewport(locations, SIZE))
    .split(/[MLZ,]+/)
    .map(Number);

  expect(Math.min(...numbers)).toBeGreaterThanOrEqual(-4);
  expect(Math.max(...numbers)).toBeLessThanOrEqual(358);
  expect(numbers.length).toBeGreaterThan(50);
});

test('fills the map with land when the whole coastline is outside it', () => {
  expect(buildLandPath(fitViewport([MADRID], SIZE))).toBe('M-4,342L358,342L358,-4L-4,-4Z');
});
