import { range } from 'es-toolkit';

import { buildDestination } from '../../../test/builders/events';
import { listRouteBlockers, listStops } from './stops';

const UNLOCATED_DESTINATION = buildDestination({ address: null, lat: null, lng: null });

test('numbers stops by their index among all destinations', () => {
  const stops = listStops([buildDestination(), UNLOCATED_DESTINATION, buildDestination()]);

  expect(stops.map(stop => stop.number)).toEqual([1, 3]);
});

test('treats latitude 0 and longitude 0 as coordinates', () => {
  expect(listStops([buildDestination({ lat: 0, lng: 0 })])).toHaveLength(1);
});

test.each([
  [1, true, ['tooFewStops']],
  [2, true, []],
  [10, true, []],
  [11, true, ['tooManyStops']],
  [2, false, ['mapDisplayOff']],
  [1, false, ['tooFewStops', 'mapDisplayOff']],
])(
  '%d stops with mapDisplay %s have the blockers %j',
  (stopCount, mapDisplay, expectedBlockers) => {
    const destinations = [UNLOCATED_DESTINATION, ...range(stopCount).map(() => buildDestination())];

    expect(listRouteBlockers({ mapDisplay, destinations })).toEqual(expectedBlockers);
  },
);
