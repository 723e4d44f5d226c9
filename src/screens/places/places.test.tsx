import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildDestination } from '../../../test/builders/events';
import { pressButton, selectOption } from '../../../test/screens/controls';
import { openFirstDetail } from '../../../test/screens/detailActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';

const DOME = { name: 'Tokyo Dome', address: 'Bunkyo, Tokyo', lat: 35.7056, lng: 139.7519 };
const HALL = { name: 'Kannai Hall', address: 'Naka, Yokohama', lat: 35.4467, lng: 139.6353 };
const PARK = { name: 'Odori Park', address: 'Chuo, Sapporo', lat: 43.0599, lng: 141.3475 };

async function openPlaces(destinations) {
  const context = await createTestContext();
  await seedEvent(context, { title: 'Picnic', date: '2025-04-04' });
  await seedEvent(context, {
    title: 'Winter Tour',
    date: '2026-11-28',
    destinations: destinations.map(buildDestination),
  });
  await renderApp(context);
  await pressButton('Insights');
  await pressButton('Places');
}

async function openLatestVisit(visitCount) {
  const context = await createTestContext();
  for (const year of range(2010, 2010 + visitCount)) {
    const destinations = [buildDestination(DOME)];
    await seedEvent(context, { date: `${year}-11-28`, tagNames: ['live'], destinations });
  }
  await openFirstDetail(context);
}

test('a place opens its events', async () => {
  await openPlaces([DOME]);

  await pressButton('Tokyo Dome, 1 visit, Last on 28 Nov 2026');

  expect(await screen.findByLabelText('Winter Tour, Sat 28 Nov 2026')).toBeOnTheScreen();
});

test('a marker limits the list to its places', async () => {
  await openPlaces([DOME, HALL, PARK]);

  await pressButton('2 visits to Kannai Hall and 1 more');

  expect(await screen.findByText('2 places · 2 visits')).toBeOnTheScreen();
  expect(screen.queryByText('Odori Park')).toBeNull();
});

test('"Show all places" ends the selection of a marker', async () => {
  await openPlaces([DOME, PARK]);
  await pressButton('1 visit to Tokyo Dome');

  await pressButton('Show all places');

  expect(await screen.findByText('Odori Park')).toBeOnTheScreen();
});

test('replaces the map with a hint when no place has coordinates', async () => {
  await openPlaces([{ name: 'Cafe Luna', address: null, lat: null, lng: null }]);

  expect(await screen.findByText(/^To see a place on a map/)).toBeOnTheScreen();
});

test('shows the empty state for a year without destinations', async () => {
  await openPlaces([DOME]);

  await pressButton('Period, 2026');
  await selectOption('2025');

  expect(await screen.findByText('No places in 2025')).toBeOnTheScreen();
});

test.each([
  [1, 'Bunkyo, Tokyo', '#live'],
  [2, '2nd visit · Bunkyo, Tokyo', '#live · 2nd time'],
  [12, '12th visit · Bunkyo, Tokyo', '#live · 12th time'],
])('Detail of visit %i shows "%s" and "%s"', async (visitCount, expectedSubtitle, expectedTag) => {
  await openLatestVisit(visitCount);

  expect(await screen.findByText(expectedSubtitle)).toBeOnTheScreen();
  expect(await screen.findByText(expectedTag)).toBeOnTheScreen();
});
