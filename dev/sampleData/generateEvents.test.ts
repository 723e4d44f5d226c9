import { meanBy } from 'es-toolkit';

import { eventDraftSchema } from '../../src/domain/events/eventDraft';
import { getPhotoFileNames } from '../../src/domain/photos/photo';
import { generateEvents } from './generateEvents';

const OPTIONS = { eventCount: 1000, seed: 1, today: '2027-01-09' };
const events = generateEvents(OPTIONS);

describe('generateEvents', () => {
  test('generates a prefix of a larger log from the same seed', () => {
    expect(generateEvents({ ...OPTIONS, eventCount: 50 })).toEqual(events.slice(0, 50));
  });

  test('generates different events from a different seed', () => {
    expect(generateEvents({ ...OPTIONS, eventCount: 1, seed: 2 })).not.toEqual(events.slice(0, 1));
  });

  test('generates only events that pass validation', () => {
    const invalidEvents = events.filter(
      event => !eventDraftSchema.safeParse({ ...event, photos: [], recurrence: null }).success,
    );

    expect(invalidEvents).toEqual([]);
  });

  test.each([
    ['tagNames', 2],
    ['budgetItems', 3],
    ['destinations', 2],
    ['photos', 2],
  ])('generates %s with a mean length of %i', (field, expectedLength) => {
    expect(meanBy(events, event => event[field].length)).toBeCloseTo(expectedLength, 0);
  });

  test.each([
    [20, 'trips', event => event.activityCount > 0],
    [80, 'activities', event => event.tripId !== null],
    [100, 'events with to-dos', event => event.checklistItems.length > 0],
  ])('generates %i %s', (expectedCount, _description, isCounted) => {
    expect(events.filter(isCounted)).toHaveLength(expectedCount);
  });

  test('shares no file name between photos', () => {
    const fileNames = events.flatMap(event => event.photos).flatMap(getPhotoFileNames);

    expect(new Set(fileNames).size).toBe(fileNames.length);
  });
});
