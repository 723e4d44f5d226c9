import { range } from 'es-toolkit';

import { projectRoute, type Point } from './projection';

const BOUNDS = { left: 0, top: 100, right: 300, bottom: 500 };

function buildLine(...positions: [lat: number, lng: number][]) {
  return positions.map(([lat, lng]) => ({ lat, lng }));
}

function formatPoints(points: Point[]) {
  return points.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`).join(' ');
}

test('draws north at the top', () => {
  const { stopPoints } = projectRoute(buildLine([35, 139], [36, 139]), [], BOUNDS);

  expect(formatPoints(stopPoints)).toBe('150,500 150,100');
});

test('draws a square as a square at latitude 60, where a degree of longitude is half as long', () => {
  const { stopPoints } = projectRoute(buildLine([59.95, 10], [60.05, 10.2]), [], BOUNDS);

  expect(formatPoints(stopPoints)).toBe('0,450 300,150');
});

test('reports the scale at the latitude of the route', () => {
  const { metersPerPoint } = projectRoute(buildLine([60, 10], [60, 11]), [], BOUNDS);

  expect(metersPerPoint * 300).toBeCloseTo(55_597, 0);
});

test('centers identical stops at the maximum zoom', () => {
  const route = projectRoute(buildLine([35, 139], [35, 139]), [], BOUNDS);

  expect(formatPoints(route.stopPoints)).toBe('150,300 150,300');
  expect(route.metersPerPoint).toBe(1);
});

test('draws a route across the antimeridian from west to east', () => {
  const stops = buildLine([-16.8, 179.9], [-16.8, -179.9]);
  const path = buildLine([-16.8, 179.9], [-16.8, -180], [-16.8, -179.9]);

  const { stopPoints, pathPoints } = projectRoute(stops, path, BOUNDS);

  expect(formatPoints(stopPoints)).toBe('0,300 300,300');
  expect(formatPoints(pathPoints)).toBe('0,300 150,300 300,300');
});

test('fits a path that passes beyond the stops', () => {
  const path = buildLine([0, 0], [0, 3], [0, 1]);

  const { stopPoints } = projectRoute(buildLine([0, 0], [0, 1]), path, BOUNDS);

  expect(formatPoints(stopPoints)).toBe('0,300 100,300');
});

test('reduces a path of 200,000 points to what the screen can show', () => {
  const path = range(200_000).map(index => ({ lat: 0, lng: index / 200_000 }));

  const { pathPoints } = projectRoute(buildLine([0, 0], [0, 1]), path, BOUNDS);

  expect(pathPoints).toHaveLength(200);
});
