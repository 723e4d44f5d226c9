import { range } from 'es-toolkit';

import { buildDestination, buildRule } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { explainQueries } from '../../../test/support/queryInspection';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';
import type { Destination } from '../../domain/destinations/destination';
import { findDestinationSuggestions } from './destinationRepository';

const NO_LOCATION = { address: null, lat: null, lng: null };

async function findSuggestions(savedDestinations: Partial<Destination>[], text: string) {
  const context = await createTestContext();
  await seedEvent(context, { destinations: savedDestinations.map(buildDestination) });
  return findDestinationSuggestions(context.database, text);
}

async function findSuggestedNames(savedNames: string[], text: string) {
  const suggestions = await findSuggestions(
    savedNames.map(name => ({ name })),
    text,
  );
  return suggestions.map(({ name }) => name);
}

test('suggests a destination that was saved twice once, with its location', async () => {
  expect(await findSuggestions([{}, {}], 'yoyo')).toEqual([
    {
      name: 'Yoyogi Park',
      query: 'Yoyogi Park',
      address: 'Yoyogi Park, Shibuya, Tokyo, Japan',
      lat: 35.6715,
      lng: 139.6949,
    },
  ]);
});

test('lists names that start with the text before names that contain it', async () => {
  const names = await findSuggestedNames(['Hyde Park', 'Park Hotel', 'Tokyo Dome'], 'park');

  expect(names).toEqual(['Park Hotel', 'Hyde Park']);
});

test('ignores case, width and Latin accents', async () => {
  expect(await findSuggestedNames(['Café Lisboa'], 'ＣＡＦＥ')).toEqual(['Café Lisboa']);
});

test('matches a percent sign literally', async () => {
  expect(await findSuggestedNames(['100% Coffee', 'Hyde Park'], '%')).toEqual(['100% Coffee']);
});

test('suggests nothing for blank text', async () => {
  expect(await findSuggestedNames(['Hyde Park'], ' ')).toEqual([]);
});

test('suggests at most 4 destinations', async () => {
  const names = await findSuggestedNames(
    range(9).map(index => `Hall ${index}`),
    'hall',
  );

  expect(names).toEqual(['Hall 0', 'Hall 1', 'Hall 2', 'Hall 3']);
});

test('suggests each address of a name', async () => {
  const suggestions = await findSuggestions([{ address: 'Kyoto' }, { address: 'Osaka' }], 'yoyo');

  expect(suggestions).toMatchObject([{ address: 'Kyoto' }, { address: 'Osaka' }]);
});

test('omits the version without an address of a name that has one', async () => {
  expect(await findSuggestions([NO_LOCATION, {}], 'yoyo')).toMatchObject([{ lat: 35.6715 }]);
});

test('suggests a name that was never saved with an address', async () => {
  expect(await findSuggestions([NO_LOCATION], 'yoyo')).toMatchObject([{ name: 'Yoyogi Park' }]);
});

test('reads suggestions from the index without sorting', async () => {
  const { sqlDriver, database } = await createTestContext();

  const steps = await explainQueries(sqlDriver, () => findDestinationSuggestions(database, 'park'));

  expect(steps).toEqual([
    'SEARCH destination USING COVERING INDEX destinationBySearchText (searchText>? AND searchText<?)',
    'SCAN destination USING COVERING INDEX destinationBySearchText',
  ]);
});

test('stores the destinations of a series with each occurrence, in order', async () => {
  const context = await createTestContext();
  await seedEvent(context, {
    destinations: [
      buildDestination({ name: 'Park' }),
      buildDestination({ name: 'Bar', ...NO_LOCATION }),
    ],
    recurrence: buildRule({ until: '2027-01-16' }),
  });

  const [, occurrence] = await readAllEvents(context);

  expect(occurrence.destinations).toMatchObject([
    { name: 'Park', lat: 35.6715 },
    { name: 'Bar', lat: null },
  ]);
});
