import { buildDestination, getBuiltInGenreId } from '../../../test/builders/events';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { explainQueries } from '../../../test/support/queryInspection';
import { seedEvent } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { listPlaces, listTagOrdinals, listVisitOrdinals, listVisits } from './placeRepository';

const TOKYO_CLUB = { name: 'Zepp', address: 'Koto, Tokyo', lat: 35.6, lng: 139.8 };
const OSAKA_CLUB = { name: 'Zepp', address: 'Naniwa, Osaka', lat: 34.7, lng: 135.5 };
const UNADDRESSED_CLUB = { name: 'Zepp', address: null, lat: null, lng: null };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function seedVisit(destinations, overrides = {}) {
  return seedEvent(context, { destinations: destinations.map(buildDestination), ...overrides });
}

describe('listPlaces', () => {
  test('merges names that differ in case, width or accents', async () => {
    await seedVisit([{ name: 'Cafe Luna' }]);
    await seedVisit([{ name: 'café luna' }]);
    await seedVisit([{ name: 'ＣＡＦＥ ＬＵＮＡ' }]);

    expect(await listPlaces(context.database, 2027)).toMatchObject([
      { name: 'Cafe Luna', visitCount: 3, isNameAmbiguous: false },
    ]);
  });

  test('separates one name at two addresses', async () => {
    await seedVisit([TOKYO_CLUB]);
    await seedVisit([TOKYO_CLUB, OSAKA_CLUB]);

    expect(await listPlaces(context.database, 2027)).toMatchObject([
      { key: { address: 'Koto, Tokyo' }, visitCount: 2, isNameAmbiguous: true },
      { key: { address: 'Naniwa, Osaka' }, visitCount: 1, isNameAmbiguous: true },
    ]);
  });

  test('merges a destination without an address into the only address of its name', async () => {
    await seedVisit([TOKYO_CLUB]);
    await seedVisit([UNADDRESSED_CLUB]);

    expect(await listPlaces(context.database, 2027)).toMatchObject([
      { visitCount: 2, coordinates: { lat: 35.6, lng: 139.8 } },
    ]);
  });

  test('separates a destination without an address when its name has two', async () => {
    await seedVisit([TOKYO_CLUB, OSAKA_CLUB, UNADDRESSED_CLUB]);

    expect(await listPlaces(context.database, 2027)).toHaveLength(3);
  });

  test('counts a place once in an event that lists it twice', async () => {
    await seedVisit([{ name: 'Hotel' }, { name: 'Museum' }, { name: 'Hotel' }]);
    await seedVisit([{ name: 'Museum' }]);

    expect(await listPlaces(context.database, 2027)).toMatchObject([
      { name: 'Museum', visitCount: 2 },
      { name: 'Hotel', visitCount: 1 },
    ]);
  });

  test('ranks equal visit counts by the latest visit', async () => {
    await seedVisit([{ name: 'Hotel' }], { date: '2025-05-01' });
    await seedVisit([{ name: 'Museum' }], { date: '2026-05-01' });

    expect(await listPlaces(context.database, 'allTime')).toMatchObject([
      { name: 'Museum', lastVisitDate: '2026-05-01' },
      { name: 'Hotel', lastVisitDate: '2025-05-01' },
    ]);
  });

  test('takes the genre of the latest visit that has one', async () => {
    await seedVisit([TOKYO_CLUB], { date: '2024-05-01', genreId: getBuiltInGenreId('Trip') });
    await seedVisit([TOKYO_CLUB], { date: '2025-05-01', genreId: getBuiltInGenreId('Concert') });
    await seedVisit([TOKYO_CLUB], { date: '2026-05-01', genreId: null });

    expect(await listPlaces(context.database, 'allTime')).toMatchObject([
      { genreIconKey: 'music' },
    ]);
  });

  test('ignores Want events', async () => {
    await seedVisit([TOKYO_CLUB], { list: 'want' });

    expect(await listPlaces(context.database, 'allTime')).toEqual([]);
  });

  test('counts an activity in the year of its trip', async () => {
    const tripId = await seedTrip(context, {
      list: 'went',
      date: '2026-12-30',
      endDate: '2027-01-02',
    });
    await seedActivity(context, tripId, { date: '2027-01-01', destinations: [buildDestination()] });

    expect(await listPlaces(context.database, 2026)).toHaveLength(1);
    expect(await listPlaces(context.database, 2027)).toEqual([]);
  });
});

test('listVisits lists the events of one place and period, the latest first', async () => {
  await seedVisit([TOKYO_CLUB, TOKYO_CLUB], { title: 'Spring', date: '2026-04-01' });
  await seedVisit([TOKYO_CLUB], { title: 'Autumn', date: '2026-10-01' });
  await seedVisit([TOKYO_CLUB], { title: 'Other year', date: '2025-10-01' });
  await seedVisit([OSAKA_CLUB], { title: 'Other address', date: '2026-10-01' });
  const key = { normalizedName: 'zepp', address: 'Koto, Tokyo' };

  expect(await listVisits(context.database, 2026, key)).toMatchObject([
    { title: 'Autumn' },
    { title: 'Spring' },
  ]);
});

describe.each([listVisitOrdinals, listTagOrdinals])('%p', listOrdinals => {
  function seedConcert(overrides) {
    return seedVisit([TOKYO_CLUB], { tagNames: ['live'], date: '2026-05-01', ...overrides });
  }

  test('counts the events up to this one in date order', async () => {
    await seedConcert({ date: '2026-06-01' });
    const eventId = await seedConcert({ date: '2026-05-01' });
    await seedConcert({ date: '2024-05-01' });

    expect(await listOrdinals(context.database, eventId)).toMatchObject([{ ordinal: 2 }]);
  });

  test('orders the events of one day by start time', async () => {
    await seedConcert({ startTime: '19:00' });
    const eventId = await seedConcert({ startTime: '13:00' });

    expect(await listOrdinals(context.database, eventId)).toMatchObject([{ ordinal: 1 }]);
  });

  test('ignores Want events', async () => {
    await seedConcert({ list: 'want' });
    const eventId = await seedConcert({ list: 'went' });

    expect(await listOrdinals(context.database, eventId)).toMatchObject([{ ordinal: 1 }]);
  });

  test('reads other events only by id', async () => {
    const eventId = await seedConcert({});

    const steps = await explainQueries(context.sqlDriver, () =>
      listOrdinals(context.database, eventId),
    );

    expect(steps.join('\n')).not.toMatch(/^SCAN|INDEX eventBy/m);
  });
});
