import { range } from 'es-toolkit';

import { getMaxAmountMinor } from '../../src/domain/budget/budgetItem';
import { MAX_PHOTO_COUNT } from '../../src/domain/photos/photo';
import type { SampleEvent, SampleEventsByList } from './SampleEvent';
import type { SamplePhotoName } from './samplePhotos';

/** Its length is `MAX_TITLE_LENGTH`. */
export const EXTREME_TITLE =
  'The International Midsummer Festival of Contemporary Chamber Music and Open-Air Theatre: Final Night';

export const EXTREME_TRIP_TITLE =
  'Around the Alps by Night Train, Postal Bus, Lake Steamer and Cable Car, with the Whole Family Along';
export const EXTREME_SOMEDAY_TITLE =
  'See the Northern Lights from a Glass Cabin in Lapland, Then Cross the Arctic Circle on a Husky Sled';

const CHECKLIST_TEXT =
  'Pay the second instalment at the convenience store, and send the receipt to everyone in the group';
const SEAT_NAME =
  'Upper Balcony East, Block 12, Row 48, Seats 101 to 104, with the Backstage Tour and Reserved Parking';
const MAX_JPY_MINOR = getMaxAmountMinor('JPY');
const MAX_CHF_MINOR = getMaxAmountMinor('CHF');
const PHOTO_NAMES: SamplePhotoName[] = ['theatre', 'fireworks', 'seaside', 'jazz', 'autumn'];

const EXTREME_EVENT: SampleEvent = {
  title: EXTREME_TITLE,
  dayOffset: 0,
  dayCount: 100,
  startTime: '23:59',
  genre: 'Festival',
  tagNames: range(15).map(index => `midsummer anniversary tour ${index + 100}`),
  notes: `https://tickets.example.org/${'0123456789'.repeat(6)}\n${'Bring a raincoat. '.repeat(8)}`,
  costs: [
    ['ticket', 'Season pass with camping, parking and the shuttle bus', 1, MAX_JPY_MINOR],
    ['lodging', '', MAX_JPY_MINOR, MAX_JPY_MINOR],
    ['transport', 'Charter flight', MAX_CHF_MINOR, MAX_CHF_MINOR, 'CHF'],
    ['food', '', MAX_CHF_MINOR, null, 'CHF'],
  ],
  destinations: range(10).map(index => ({
    name: `Metropolitan Memorial Hall for the Performing Arts, Stage ${index + 1}`,
    query: 'Memorial Hall',
    address: 'Yoyogi Kamizonocho 2-1, Shibuya, Tokyo Metropolis, Kanto Region, 151-0052, Japan',
    lat: 35.6 + index * 0.02,
    lng: 139.6 + (index % 3) * 0.08,
  })),
  photos: range(MAX_PHOTO_COUNT / PHOTO_NAMES.length).flatMap(() => PHOTO_NAMES),
  checklist: [
    { text: CHECKLIST_TEXT, dueDayOffset: -400, dueTime: '23:59' },
    { text: CHECKLIST_TEXT, dueDayOffset: 0, dueTime: '23:59' },
  ],
};

const EXTREME_ACTIVITY: SampleEvent = {
  ...EXTREME_EVENT,
  title: 'Guided Sunrise Walk across the Great Aletsch Glacier, with Breakfast at the Mountain Hut',
  dayCount: undefined,
  startTime: '22:58',
  endTime: '00:59',
  photos: [],
  checklist: [],
};

const EXTREME_TRIP: SampleEvent = {
  ...EXTREME_EVENT,
  title: EXTREME_TRIP_TITLE,
  dayOffset: -20,
  dayCount: 60,
  genre: 'Trip',
  tagNames: [],
  notes: '',
  destinations: [],
  photos: [],
  seats: [SEAT_NAME],
  rate: { sourceCurrency: 'CHF', sourceMinor: 100, targetCurrency: 'JPY', targetMinor: 190 },
  activities: [
    { ...EXTREME_ACTIVITY, seats: [SEAT_NAME] },
    { ...EXTREME_ACTIVITY, dayOffset: 39 },
  ],
};

/** Events with long texts, many children and the largest amounts, for checking layouts. */
export const EXTREME_EVENTS: SampleEventsByList = {
  went: [EXTREME_EVENT],
  want: [
    { ...EXTREME_EVENT, dayOffset: 1, photos: ['seaside'] },
    { ...EXTREME_EVENT, dayOffset: 300, dayCount: undefined, frequency: 'yearly', photos: [] },
    EXTREME_TRIP,
    {
      ...EXTREME_EVENT,
      title: EXTREME_SOMEDAY_TITLE,
      dayOffset: null,
      startTime: undefined,
      photos: [],
    },
  ],
};
