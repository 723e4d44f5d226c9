import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { buildDestination } from '../../../test/builders/events';
import { performAction, pressButton, pressControl } from '../../../test/screens/controls';
import {
  openRouteDetail,
  PARK,
  STATION,
  UNLOCATED_BAR,
} from '../../../test/screens/destinationActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { updateSettings } from '../../database/repositories/settingsRepository';
import type { EventDraft } from '../../domain/events/eventDraft';
import { NoRouteError } from '../../domain/route/NoRouteError';
import { ServiceError } from '../../domain/ServiceError';
import type { Route } from '../../interfaces/RoutePlanner';
import type { TileMapProps } from '../../interfaces/TileMap';
import type { ServiceContext } from '../../services/ServiceContext';

const DRIVING_DURATION = '14 min';
const WALKING_DURATION = '1 h 28 min';
const SCALE_LABEL = /^Each grid square/;

async function openRouteMap(context: ServiceContext, overrides?: Partial<EventDraft>) {
  await openRouteDetail(context, overrides);
  await pressButton('Show Route Map');
}

function getMarkerLabels() {
  return screen.queryAllByLabelText(/^Stop \d/).map(marker => marker.props['aria-label']);
}

async function openTileMap(overrides?: Partial<EventDraft>) {
  const TileMap = jest.fn(({ markers }: TileMapProps) =>
    markers.map(({ id, view }) => <View key={id}>{view}</View>),
  );
  await openRouteMap(await createTestContext({ TileMap }), overrides);
  await screen.findByText(/\d stops$/);
  return TileMap.mock.lastCall[0];
}

test('shows the map only after the ad has ended', async () => {
  let endAd: () => void;
  const adGate = { showIfDue: () => new Promise<void>(resolve => (endAd = resolve)) };
  await openRouteMap(await createTestContext({ adGate }));
  await screen.findByRole('progressbar', { name: 'Loading' });
  expect(getMarkerLabels()).toEqual([]);

  await performAction(() => endAd());

  expect(await screen.findByLabelText(DRIVING_DURATION)).toBeOnTheScreen();
});

test('walking changes the duration without a second ad', async () => {
  const context = await createTestContext({ adGate: { showIfDue: jest.fn() } });
  await openRouteMap(context);
  await screen.findByLabelText(DRIVING_DURATION);

  await pressControl('tab', 'Walking');

  expect(await screen.findByLabelText(WALKING_DURATION)).toBeOnTheScreen();
  expect(context.adGate.showIfDue).toHaveBeenCalledTimes(1);
});

test('discards a late response for the other mode', async () => {
  const context = await createTestContext();
  const resolvers: ((route: Route) => void)[] = [];
  jest
    .spyOn(context.routePlanner, 'plan')
    .mockImplementation(() => new Promise(resolve => resolvers.push(resolve)));
  await openRouteMap(context);
  await pressControl('tab', 'Walking');
  const [resolveDriving, resolveWalking] = resolvers;

  await performAction(() => {
    resolveWalking({ distanceM: 2000, durationS: 1560, path: [] });
    resolveDriving({ distanceM: 2000, durationS: 240, path: [] });
  });

  expect(await screen.findByLabelText('26 min')).toBeOnTheScreen();
});

test.each([
  ['km', '6.6 km · 2 stops'],
  ['mi', '4.1 mi · 2 stops'],
] as const)('shows the distance in %s', async (routeUnits, expectedText) => {
  const context = await createTestContext();
  await updateSettings(context.database, { routeUnits });

  await openRouteMap(context);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('numbers the markers as in the list, and names a skipped destination', async () => {
  await openRouteMap(await createTestContext(), { destinations: [STATION, UNLOCATED_BAR, PARK] });
  await screen.findByLabelText(DRIVING_DURATION);

  expect(getMarkerLabels()).toEqual(['Stop 1, Tokyo Station', 'Stop 3, Yoyogi Park']);
  expect(screen.getByText('Skipped: not on the map')).toBeOnTheScreen();
});

test('routes the stops in their stored order', async () => {
  const context = await createTestContext();
  await openRouteMap(context, { destinations: [STATION, PARK] });
  await screen.findByLabelText(DRIVING_DURATION);

  expect(context.routePlanner.requests).toEqual([
    {
      mode: 'driving',
      points: [
        { lat: 35.6812, lng: 139.7671 },
        { lat: 35.6715, lng: 139.6949 },
      ],
    },
  ]);
});

test.each([
  ['Check your connection.', new Error('timeout')],
  ['The route server is busy or down. Try again later.', new ServiceError('busy', 'status 429')],
  ['No road or path joins these stops.', new NoRouteError('NoRoute')],
])('keeps the markers when routing fails with "%s"', async (expectedMessage, error) => {
  const context = await createTestContext();
  jest.spyOn(context.routePlanner, 'plan').mockRejectedValue(error);

  await openRouteMap(context);

  expect(await screen.findByText('Route unavailable')).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getMarkerLabels()).toEqual(['Stop 1, Yoyogi Park', 'Stop 2, Tokyo Station']);
});

test('Try again plans the route again', async () => {
  const context = await createTestContext();
  jest.spyOn(context.routePlanner, 'plan').mockRejectedValueOnce(new Error('timeout'));
  await openRouteMap(context);

  await pressButton('Try again');

  expect(await screen.findByLabelText(DRIVING_DURATION)).toBeOnTheScreen();
});

test('links to the page for map corrections', async () => {
  const context = await createTestContext();
  await openRouteMap(context);
  await screen.findByLabelText(DRIVING_DURATION);

  await pressControl('link', 'Fix the map');

  expect(context.linkOpener.openedUrls).toEqual(['https://www.openstreetmap.org/fixthemap']);
});

test('without a tile map, draws the grid and reports no error', async () => {
  await openRouteMap(await createTestContext({ TileMap: null }));
  await screen.findByLabelText(DRIVING_DURATION);

  expect(screen.getByLabelText(SCALE_LABEL)).toBeOnTheScreen();
  expect(screen.queryByText('Route unavailable')).not.toBeOnTheScreen();
});

describe('with a tile map', () => {
  test('draws the path on it instead of on the grid', async () => {
    const { path } = await openTileMap();

    expect(path).toMatchObject([{ lat: 35.6715 }, { lat: 35.6812 }]);
    expect(screen.queryByLabelText(SCALE_LABEL)).not.toBeOnTheScreen();
  });

  test('stops at identical coordinates share a marker that shows both numbers', async () => {
    const { markers } = await openTileMap({ destinations: [PARK, STATION, buildDestination()] });

    expect(markers).toHaveLength(2);
    expect(getMarkerLabels()).toHaveLength(3);
  });

  test('a tile failure moves the markers to the grid', async () => {
    const { onLoadFailure } = await openTileMap();

    act(onLoadFailure);

    expect(screen.getByText('Route unavailable')).toBeOnTheScreen();
    expect(screen.getByLabelText(SCALE_LABEL)).toBeOnTheScreen();
    expect(getMarkerLabels()).toHaveLength(2);
  });

  test('Try again loads the tiles again', async () => {
    const { onLoadFailure } = await openTileMap();
    act(onLoadFailure);

    await pressButton('Try again');

    expect(screen.queryByLabelText(SCALE_LABEL)).not.toBeOnTheScreen();
  });
});
