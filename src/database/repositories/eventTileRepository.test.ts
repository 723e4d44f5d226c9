import { createTestContext } from '../../../test/support/createTestContext';
import { buildFilter } from '../../../test/support/eventListing';
import { explainQueries } from '../../../test/support/queryInspection';
import { seedEvent, stagePhoto } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { parseSearchQuery } from '../../domain/search';
import { getEventPage } from './eventListRepository';

const WENT_TRIP = { title: 'Kyoto', list: 'went', date: '2026-11-02', endDate: '2026-11-06' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function stagePhotos(photoCount) {
  return Promise.all(Array.from({ length: photoCount }, () => stagePhoto(context)));
}

async function seedWithPhotos(title, date, photoCount) {
  await seedEvent(context, { title, date, photos: await stagePhotos(photoCount) });
}

async function readGridEvents(filter = {}, options = {}) {
  const gridOptions = { layout: 'grid', ...options };
  return (await getEventPage(context.database, buildFilter(filter), gridOptions)).events;
}

async function readLargeTitles(filter, options) {
  const events = await readGridEvents(filter, options);
  return events.filter(event => event.tile.isLarge).map(event => event.title);
}

describe('the large tile', () => {
  test('is the event with the most photos in each month', async () => {
    await seedWithPhotos('Jazz', '2026-11-20', 1);
    await seedWithPhotos('Tour', '2026-11-10', 3);
    await seedWithPhotos('Hike', '2026-10-10', 1);

    expect(await readLargeTitles()).toEqual(['Tour', 'Hike']);
  });

  test('is the latest event among equal photo counts', async () => {
    await seedWithPhotos('Jazz', '2026-11-20', 1);
    await seedWithPhotos('Tour', '2026-11-10', 1);

    expect(await readLargeTitles()).toEqual(['Jazz']);
  });

  test('is absent from a month without photos', async () => {
    await seedWithPhotos('Jazz', '2026-11-20', 0);

    expect(await readLargeTitles()).toEqual([]);
  });

  test('can be on a later page of its month', async () => {
    await seedWithPhotos('Jazz', '2026-11-20', 1);
    await seedWithPhotos('Tour', '2026-11-10', 2);

    expect(await readLargeTitles({}, { pageSize: 1 })).toEqual([]);
  });

  test('is selected among the matches of a search', async () => {
    await seedWithPhotos('Jazz', '2026-11-20', 1);
    await seedWithPhotos('Tour', '2026-11-10', 2);

    expect(await readLargeTitles({ search: parseSearchQuery('jazz') })).toEqual(['Jazz']);
  });

  test('counts the photos of activities for their trip', async () => {
    await seedWithPhotos('Jazz', '2026-11-20', 1);
    const tripId = await seedTrip(context, WENT_TRIP);
    await seedActivity(context, tripId, { photos: await stagePhotos(2) });

    expect(await readLargeTitles()).toEqual(['Kyoto']);
  });
});

describe('the cover of a trip', () => {
  test('is its own first photo', async () => {
    const photos = await stagePhotos(2);
    const tripId = await seedTrip(context, { ...WENT_TRIP, photos });
    await seedActivity(context, tripId, { photos: await stagePhotos(1) });

    const [trip] = await readGridEvents();

    expect(trip.tile.cover.id).toBe(photos[0].id);
  });

  test('falls back to the earliest activity with a photo', async () => {
    const photos = await stagePhotos(2);
    const tripId = await seedTrip(context, WENT_TRIP);
    await seedActivity(context, tripId, { date: '2026-11-05', photos: await stagePhotos(1) });
    await seedActivity(context, tripId, { date: '2026-11-03', photos });
    await seedActivity(context, tripId, { date: '2026-11-02' });

    const [trip] = await readGridEvents();

    expect(trip.tile.cover.id).toBe(photos[0].id);
  });
});

test('a grid page scans no table of events or photos', async () => {
  await seedWithPhotos('Jazz', '2026-11-20', 1);

  const steps = await explainQueries(context.sqlDriver, () => readGridEvents());

  expect(steps.filter(step => /^SCAN (event|activity|photo|cover)\b/.test(step))).toEqual([]);
});
