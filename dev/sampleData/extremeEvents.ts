import { range } from 'es-toolkit';

import { getMaxAmountMinor } from '../../src/domain/budget/budgetItem';
import { MAX_PHOTO_COUNT } from '../../src/domain/photos/photo';
import type { SampleEvent, SampleEventsByList } from './SampleEvent';
import type { SamplePhotoName } from './samplePhotos';

/** Its length is `MAX_TITLE_LENGTH`. */
export const EXTREME_TITLE =
  'The International Midsummer Festival of Contemporary Chamber Music and Open-Air Theatre: Final Night';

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
    { text: EXTREME_TITLE, dueDayOffset: -400, dueTime: '23:59' },
    { text: EXTREME_TITLE, dueDayOffset: 0, dueTime: '23:59' },
  ],
};

/** Events with long texts, many children and the largest amounts, for checking layouts. */
export const EXTREME_EVENTS: SampleEventsByList = {
  went: [EXTREME_EVENT],
  want: [
    { ...EXTREME_EVENT, dayOffset: 1, photos: ['seaside'] },
    { ...EXTREME_EVENT, dayOffset: 300, dayCount: undefined, frequency: 'yearly', photos: [] },
  ],
};
