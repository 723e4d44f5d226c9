import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildDestination } from '../../../test/builders/events';
import { pressButton } from '../../../test/screens/controls';
import { openRouteDetail, PARK, UNLOCATED_BAR } from '../../../test/screens/destinationActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { failStatement } from '../../../test/support/queryInspection';

test.each([
  [
    'A route needs two destinations with an address from Search Address.',
    { destinations: [PARK, UNLOCATED_BAR] },
  ],
  [
    'A route can have at most 10 addresses.',
    { destinations: range(11).map(() => buildDestination()) },
  ],
  ['Map display is off for this event.', { mapDisplay: false }],
])('a disabled Show Route Map explains "%s"', async (expectedMessage, overrides) => {
  await openRouteDetail(await createTestContext(), overrides);

  expect(screen.getByRole('button', { name: 'Show Route Map' })).toBeDisabled();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('"Turn on Map display" enables Show Route Map without the Editor', async () => {
  await openRouteDetail(await createTestContext(), { mapDisplay: false });

  await pressButton('Turn on Map display');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Show Route Map' })).toBeEnabled());
});

test('reports that Map display could not be saved', async () => {
  const context = await createTestContext();
  await openRouteDetail(context, { mapDisplay: false });
  failStatement(context.sqlDriver, 'COMMIT');

  await pressButton('Turn on Map display');

  expect(await screen.findByText(/^This could not be saved/)).toBeOnTheScreen();
});

test('opens a destination in the maps app at its coordinates', async () => {
  const context = await createTestContext();
  await openRouteDetail(context);

  await pressButton('Open Yoyogi Park in the maps app');

  expect(context.linkOpener.openedLocations).toEqual([
    { label: 'Yoyogi Park', coordinates: { lat: 35.6715, lng: 139.6949 } },
  ]);
});

test('searches the maps app for the query of a destination without coordinates', async () => {
  const context = await createTestContext();
  await openRouteDetail(context, { destinations: [UNLOCATED_BAR] });

  await pressButton('Open Soba bar in the maps app');

  expect(context.linkOpener.openedLocations).toEqual([
    { label: 'Soba Yurakucho', coordinates: null },
  ]);
});

test('reports that no maps app could be opened', async () => {
  const context = await createTestContext();
  jest.spyOn(context.linkOpener, 'openMapsApp').mockRejectedValue(new Error('no handler'));
  await openRouteDetail(context);

  await pressButton('Open Yoyogi Park in the maps app');

  expect(await screen.findByText('No maps app could be opened.')).toBeOnTheScreen();
});
