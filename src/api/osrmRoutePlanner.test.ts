import {
  FAILURE_RESPONSES,
  type RequestHandler,
  respondWithJson,
  STALLED_RESPONSES,
  startLoopbackServer,
  UNLIMITED_TIMING,
} from '../../test/support/loopbackServer';
import { NoRouteError } from '../domain/route/NoRouteError';
import { getServiceFailure } from '../domain/ServiceError';
import { createOsrmRoutePlanner } from './osrmRoutePlanner';

const POINTS = [
  { lat: 35.6715, lng: 139.6949 },
  { lat: 35.6812, lng: 139.7671 },
];

/** Like OSRM, this ignores the profile segment and encodes the geometry unless asked for GeoJSON. */
function respondWithRoute(snapDistanceM = 12): RequestHandler {
  return (response, url) => {
    const pointList = url.pathname.slice(url.pathname.lastIndexOf('/') + 1);
    const coordinates = pointList.split(';').map(point => point.split(',').map(Number));
    const isGeoJson = url.searchParams.get('geometries') === 'geojson';
    const route = {
      distance: 7500,
      duration: url.pathname.startsWith('/routed-foot/') ? 6000 : 900,
      geometry: isGeoJson ? { type: 'LineString', coordinates } : '{auxEcbssYs{@gbM',
    };
    const waypoints = coordinates.map((location, index) => ({
      location,
      distance: index === 0 ? 0 : snapDistanceM,
    }));
    respondWithJson({ code: 'Ok', routes: [route], waypoints })(response, url);
  };
}

async function startOsrm(handleRequest = respondWithRoute(), timing = UNLIMITED_TIMING) {
  const { baseUrl, requests } = await startLoopbackServer(handleRequest);
  const routePlanner = createOsrmRoutePlanner({ getBaseUrl: async () => baseUrl, timing });
  return { routePlanner, requests };
}

test('resolves with the distance, the duration and the path', async () => {
  const { routePlanner } = await startOsrm();

  expect(await routePlanner.plan(POINTS, 'driving')).toEqual({
    distanceM: 7500,
    durationS: 900,
    path: POINTS,
  });
});

test('gets a walking duration from a server that ignores the profile segment', async () => {
  const { routePlanner } = await startOsrm();

  expect(await routePlanner.plan(POINTS, 'walking')).toMatchObject({ durationS: 6000 });
});

test('requests each mode once, with longitude before latitude', async () => {
  const { routePlanner, requests } = await startOsrm();

  await routePlanner.plan(POINTS, 'driving');
  await routePlanner.plan(POINTS, 'walking');
  await routePlanner.plan(POINTS, 'driving');

  expect(requests.map(({ url }) => url.pathname)).toEqual([
    '/routed-car/route/v1/driving/139.694900,35.671500;139.767100,35.681200',
    '/routed-foot/route/v1/foot/139.694900,35.671500;139.767100,35.681200',
  ]);
});

test('writes a coordinate near 0 without an exponent', async () => {
  const { routePlanner, requests } = await startOsrm();

  await routePlanner.plan([{ lat: 51.4779, lng: 7e-7 }, ...POINTS], 'driving');

  expect(requests[0].url.pathname).toContain('/0.000001,51.477900;');
});

test('accepts a waypoint that snapped 2,000 m', async () => {
  const { routePlanner } = await startOsrm(respondWithRoute(2000));

  expect(await routePlanner.plan(POINTS, 'driving')).toMatchObject({ distanceM: 7500 });
});

test('rejects a route whose waypoint snapped 2,001 m', async () => {
  const { routePlanner } = await startOsrm(respondWithRoute(2001));

  await expect(routePlanner.plan(POINTS, 'driving')).rejects.toThrow(NoRouteError);
});

test.each(['NoRoute', 'NoSegment'])('rejects the code %s with NoRouteError', async code => {
  const { routePlanner } = await startOsrm(respondWithJson({ code }, 400));

  await expect(routePlanner.plan(POINTS, 'driving')).rejects.toThrow(NoRouteError);
});

test.each(FAILURE_RESPONSES)(
  'rejects %s as %s',
  async (_description, expectedFailure, handleRequest) => {
    const { routePlanner, requests } = await startOsrm(handleRequest);

    const failure = await routePlanner.plan(POINTS, 'driving').catch(getServiceFailure);

    expect(failure).toBe(expectedFailure);
    expect(requests).toHaveLength(1);
  },
);

test.each(STALLED_RESPONSES)(
  'cancels a response that stalls %s',
  async (_description, handleRequest) => {
    const { routePlanner } = await startOsrm(handleRequest, { minIntervalMs: 0, timeoutMs: 100 });

    await expect(routePlanner.plan(POINTS, 'driving')).rejects.toMatchObject({
      code: 'ERR_CANCELED',
    });
  },
);
