import { screen } from '@testing-library/react-native';

import { NO_MATCH_QUERY } from '../../../test/fakes/FakeAddressSearch';
import { KNOWN_PLACES } from '../../../test/fakes/knownPlaces';
import {
  performAction,
  pressButton,
  pressButtonTwice,
  selectOption,
  typeText,
} from '../../../test/screens/controls';
import { editDestinations, PARK } from '../../../test/screens/destinationActions';
import type { Destination } from '../../domain/destinations/destination';
import { ServiceError } from '../../domain/ServiceError';
import type { Candidate } from '../../interfaces/AddressSearch';

const QUERY_LABEL = 'Place or address';

async function openEditor(destinations: Destination[] = [], rowLabel: RegExp = /^Add destination/) {
  const { context, saveAndReadEvent } = await editDestinations(destinations);
  await pressButton(rowLabel);

  async function saveAndReadDestinations() {
    await pressButton('Save destination');
    return (await saveAndReadEvent()).destinations;
  }

  return { ...context, saveAndReadEvent, saveAndReadDestinations };
}

async function searchAddress(query: string) {
  await typeText(QUERY_LABEL, query);
  await pressButton('Search Address');
}

describe('searching', () => {
  test('stores the address and the coordinates of a single candidate without a tap', async () => {
    const { saveAndReadDestinations } = await openEditor();

    await searchAddress('ueno');
    await screen.findByRole('radio', { name: /^Ueno Park/, checked: true });

    expect(await saveAndReadDestinations()).toMatchObject([
      {
        name: 'Ueno Park',
        query: 'ueno',
        address: 'Ueno Park, Taito, Tokyo, Japan',
        lat: 35.7148,
        lng: 139.7734,
      },
    ]);
  });

  test('preselects none of several candidates', async () => {
    await openEditor();

    await searchAddress('Yoyogi Park');

    await screen.findByText('3 matches');
    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  });

  test('stores the chosen candidate', async () => {
    const { saveAndReadDestinations } = await openEditor();
    await searchAddress('Soba bar');

    await selectOption(/Yokohama/);

    expect(await saveAndReadDestinations()).toMatchObject([
      { address: 'Soba bar, Naka, Yokohama, Japan' },
    ]);
  });

  test('shows an ad on the second search only', async () => {
    const { adGate } = await openEditor();
    const showIfDue = jest.spyOn(adGate, 'showIfDue');

    await searchAddress('Yoyogi Park');
    await screen.findByText('3 matches');
    expect(showIfDue).toHaveBeenCalledTimes(0);

    await searchAddress('Tokyo');
    await screen.findByText('5 matches');
    expect(showIfDue).toHaveBeenCalledTimes(1);
  });

  test('searches for the name when the query is blank', async () => {
    await openEditor();
    await typeText('Name', 'Tokyo Dome');

    await pressButton('Search Address');

    expect(await screen.findByRole('radio', { name: /^Tokyo Dome/ })).toBeOnTheScreen();
    expect(screen.getByLabelText(QUERY_LABEL)).toHaveDisplayValue('Tokyo Dome');
  });

  test('searches for the corrected name', async () => {
    const { addressSearch } = await openEditor();
    await typeText('Name', 'Tokyo Dmoe');
    await pressButton('Search Address');
    await screen.findByText('3 matches');

    await typeText('Name', 'Tokyo Dome');
    await pressButton('Search Address');

    await screen.findByRole('radio', { name: /^Tokyo Dome/ });
    expect(addressSearch.queries).toEqual(['Tokyo Dmoe', 'Tokyo Dome']);
  });

  test.each([
    [1, 'Enter at least 2 characters.'],
    [201, 'A search can have up to 200 characters.'],
  ])('refuses a query of %d characters', async (length, expectedMessage) => {
    const { addressSearch } = await openEditor();

    await searchAddress('a'.repeat(length));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(addressSearch.queries).toEqual([]);
  });

  test('reports that nothing matches', async () => {
    await openEditor();

    await searchAddress(NO_MATCH_QUERY);

    expect(await screen.findByText('No match; try a different wording')).toBeOnTheScreen();
  });

  test('offline, saves the destination without coordinates', async () => {
    const { addressSearch, saveAndReadDestinations } = await openEditor();
    addressSearch.isOffline = true;

    await searchAddress('Ueno Park');

    expect(await screen.findByText('Address search needs a connection')).toBeOnTheScreen();
    expect(await saveAndReadDestinations()).toMatchObject([{ name: 'Ueno Park', lat: null }]);
  });

  test('lists an address that was typed offline', async () => {
    const { addressSearch } = await openEditor();
    addressSearch.isOffline = true;
    await typeText('Name', 'Hotel');
    await searchAddress('1 Main Street');

    await pressButton('Save destination');

    expect(await screen.findByLabelText('Hotel, 1 Main Street')).toBeOnTheScreen();
  });

  test('says that the server refused the search', async () => {
    const { addressSearch } = await openEditor();
    jest
      .spyOn(addressSearch, 'search')
      .mockRejectedValue(new ServiceError('refused', 'status 400'));

    await searchAddress('Ueno Park');

    expect(await screen.findByText(/^The server refused this search/)).toBeOnTheScreen();
  });

  test('discards candidates that arrive after the query was edited', async () => {
    const { addressSearch } = await openEditor();
    let resolveSearch: (candidates: Candidate[]) => void;
    jest
      .spyOn(addressSearch, 'search')
      .mockReturnValue(new Promise(resolve => (resolveSearch = resolve)));
    await searchAddress('Yoyogi Park');
    await screen.findByText('Searching…');

    await typeText(QUERY_LABEL, 'Ueno');
    jest.mocked(addressSearch.search).mockRestore();
    await pressButton('Search Address');
    await screen.findByText('1 match');
    await performAction(() => resolveSearch(KNOWN_PLACES.slice(0, 1)));

    await selectOption(/^Ueno Park/);
    expect(screen.queryByText('Yoyogi Park')).not.toBeOnTheScreen();
  });
});

describe('a stored address', () => {
  test('is removed, with a notice, when the query is edited', async () => {
    const { saveAndReadDestinations } = await openEditor([PARK], /^Yoyogi Park, /);

    await typeText(QUERY_LABEL, 'Ueno');

    expect(screen.getByText(/this address will be removed: Yoyogi Park/)).toBeOnTheScreen();
    expect(await saveAndReadDestinations()).toMatchObject([{ address: null, lat: null }]);
  });

  test('can be kept after the query is edited', async () => {
    const { saveAndReadDestinations } = await openEditor([PARK], /^Yoyogi Park, /);
    await typeText(QUERY_LABEL, 'Yoyogi Park, west gate');

    await pressButton('Keep it');

    expect(await saveAndReadDestinations()).toEqual([{ ...PARK, query: 'Yoyogi Park, west gate' }]);
  });

  test('can be cleared', async () => {
    const { saveAndReadDestinations } = await openEditor([PARK], /^Yoyogi Park, /);

    await pressButton('Clear address');

    expect(await saveAndReadDestinations()).toEqual([
      { ...PARK, address: null, lat: null, lng: null },
    ]);
  });

  test('is suggested for a new destination, without a request', async () => {
    const { addressSearch, saveAndReadDestinations } = await openEditor([PARK]);
    await typeText('Name', 'yoyo');
    await screen.findByText('Your earlier destinations');

    await pressButton(/^Yoyogi Park, /);

    expect(await saveAndReadDestinations()).toEqual([PARK, { ...PARK, id: expect.any(String) }]);
    expect(addressSearch.queries).toEqual([]);
  });
});

describe('leaving', () => {
  test('Save asks for a name when everything is blank', async () => {
    await openEditor();

    await pressButton('Save destination');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  test('two presses of Save add one destination', async () => {
    const { saveAndReadEvent } = await openEditor();
    await typeText('Name', 'Home');

    await pressButtonTwice('Save destination');

    expect((await saveAndReadEvent()).destinations).toMatchObject([{ name: 'Home' }]);
  });

  test.each([
    ['typed text', () => typeText('Name', 'Picnic spot')],
    ['a cleared address', () => pressButton('Clear address')],
  ])('Back asks before discarding %s', async (_description, makeChange) => {
    await openEditor([PARK], /^Yoyogi Park, /);
    await makeChange();

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
