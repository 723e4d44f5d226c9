import { chunk, range, uniq } from 'es-toolkit';

import { BUDGET_CATEGORIES, type BudgetItem } from '../../src/domain/budget/budgetItem';
import type { ChecklistItem } from '../../src/domain/checklist/checklistItem';
import { addDaysToDate, type LocalDate } from '../../src/domain/dates';
import type { Destination } from '../../src/domain/destinations/destination';
import {
  createEventRecord,
  type DatedEvent,
  type EventContent,
  type EventList,
} from '../../src/domain/events/event';
import { BUILT_IN_GENRES } from '../../src/domain/genres/builtInGenres';
import { createPhotoFileNames, type Photo } from '../../src/domain/photos/photo';
import { buildExchangeRate } from '../../test/builders/rates';
import { DESTINATION_KEYS, getSampleDestination } from './sampleDestinations';
import { SeededRandom } from './SeededRandom';

/** About 40 events a month at any size: 1,000 events cover 2 years, and 10,000 cover 20. */
const DAYS_PER_EVENT = 0.75;
const LATEST_DAY_OFFSET = 120;
const MIN_NOTES_LENGTH = 180;
/** One event in this many has to-dos. */
const CHECKLIST_INTERVAL = 10;
const CHECKLIST_TEXTS = ['Book the seats', 'Pay the balance', 'Print the voucher'];
/** One event in this many is a trip. */
const TRIP_INTERVAL = 50;
const ACTIVITIES_PER_TRIP = 4;
/** One in this many events with a cost in euros has a rate. */
const RATE_INTERVAL = 10;
const EURO_RATE = buildExchangeRate({
  sourceCurrency: 'EUR',
  targetCurrency: 'JPY',
  targetMinor: 16400,
});

const ENGLISH_TEXT = {
  titlePrefixes: ['Aurora Lane', 'Blue Hour', 'Harbour', 'Midsummer', 'Riverside', 'Café Étoile'],
  titleSuffixes: ['live', 'festival', 'matinee', 'weekend', 'market', 'anniversary tour finale'],
  sentences: [
    'Doors open an hour before the start.',
    'Meet at the east exit of the station.',
    'The encore alone was worth the trip.',
    'Book earlier next time, and bring cash for the stalls.',
    'It rained at first, then cleared up by the evening.',
  ],
};
const JAPANESE_TEXT = {
  titlePrefixes: ['東京ドーム', '横浜', '京都', '下北沢', '真夏の'],
  titleSuffixes: ['公演', '花火大会', 'バスツアー', 'カフェ巡り'],
  sentences: ['開場は開演の一時間前。', '駅の東口で待ち合わせ。', 'アンコールが最高だった。'],
};
const COMMON_TAG_NAMES = ['live', 'cafe', 'friends', 'family', 'solo', 'yearly', 'art', '遠征'];
const RARE_TAG_NAMES = range(1, 101).map(tourNumber => `tour ${tourNumber}`);

export interface GenerationOptions {
  eventCount: number;
  seed: number;
  today: LocalDate;
}

/** Generates `meanLength` items, give or take one. */
function generateArray<Item>(random: SeededRandom, meanLength: number, generateItem: () => Item) {
  return range(random.generateInteger(meanLength - 1, meanLength + 1)).map(generateItem);
}

function generateBudgetItem(random: SeededRandom, list: EventList): BudgetItem {
  const budgetMinor = random.generateInteger(10, 120) * 100;
  const isPaid = random.generateBoolean(list === 'went' ? 0.9 : 0.2);
  return {
    id: random.generateId(),
    category: random.pickItem(BUDGET_CATEGORIES),
    label: '',
    budgetMinor,
    actualMinor: isPaid ? budgetMinor + random.generateInteger(-100, 90) * 10 : null,
    currency: random.generateBoolean(0.05) ? 'EUR' : 'JPY',
    templateItemId: null,
  };
}

function generateDestination(random: SeededRandom): Destination {
  const fields = getSampleDestination(random.pickItem(DESTINATION_KEYS));
  const nameSuffix = random.generateBoolean(0.5) ? `, gate ${random.generateInteger(1, 40)}` : '';
  return { ...fields, id: random.generateId(), name: fields.name + nameSuffix };
}

function generatePhoto(random: SeededRandom): Photo {
  const id = random.generateId();
  return { id, ...createPhotoFileNames(id), width: 2048, height: 1536 };
}

function generateNotes(random: SeededRandom, sentences: readonly string[]): string {
  let notes = random.pickItem(sentences);
  while (notes.length < MIN_NOTES_LENGTH) {
    notes += ` ${random.pickItem(sentences)}`;
  }
  return notes;
}

function generateChecklist(
  random: SeededRandom,
  date: LocalDate,
  today: LocalDate,
): ChecklistItem[] {
  return CHECKLIST_TEXTS.map(text => {
    const dueDate = addDaysToDate(date, -random.generateInteger(1, 30));
    return { id: random.generateId(), text, isDone: dueDate < today, dueDate, dueTime: null };
  });
}

/** Makes the last event of a whole block a trip, with the events before it as activities. */
function linkTrip(block: DatedEvent[]): DatedEvent[] {
  const trip = block[TRIP_INTERVAL - 1];
  const activities = block.slice(-ACTIVITIES_PER_TRIP - 1, -1);
  const [latestActivity] = activities;
  if (!trip || latestActivity?.list !== trip.list) {
    return block;
  }
  return [
    ...block.slice(0, -ACTIVITIES_PER_TRIP - 1),
    ...activities.map(activity => ({ ...activity, tripId: trip.id, exchangeRates: [] })),
    {
      ...trip,
      endDate: latestActivity.date,
      activityCount: activities.length,
      exchangeRates: [EURO_RATE],
    },
  ];
}

/** The photo rows have no files. */
export function generateEventContent(
  random: SeededRandom,
  list: EventList,
  date: LocalDate,
): EventContent {
  const text = random.generateBoolean(0.15) ? JAPANESE_TEXT : ENGLISH_TEXT;
  const rareTagNames = generateArray(random, 1, () => random.pickItem(RARE_TAG_NAMES));
  return {
    title: `${random.pickItem(text.titlePrefixes)} ${random.pickItem(text.titleSuffixes)}`,
    list,
    date,
    startTime: random.generateBoolean(0.7) ? `${random.generateInteger(10, 20)}:00` : null,
    endTime: null,
    tripId: null,
    endDate: random.generateBoolean(0.1) ? addDaysToDate(date, random.generateInteger(1, 4)) : null,
    notes: generateNotes(random, text.sentences),
    genreId: random.generateBoolean(0.95) ? random.pickItem(BUILT_IN_GENRES).id : null,
    mapDisplay: random.generateBoolean(0.5),
    tagNames: [random.pickItem(COMMON_TAG_NAMES), ...uniq(rareTagNames)],
    budgetItems: generateArray(random, 3, () => generateBudgetItem(random, list)),
    destinations: generateArray(random, 2, () => generateDestination(random)),
    photos: generateArray(random, 2, () => generatePhoto(random)),
  };
}

/**
 * Generates events in descending date order: Want from `today` on, and Went before it. With equal
 * seeds, a result of whole blocks of `TRIP_INTERVAL` events is a prefix of a larger one.
 */
export function generateEvents({ eventCount, seed, today }: GenerationOptions): DatedEvent[] {
  const random = new SeededRandom(seed);
  const events = range(eventCount).map(index => {
    const date = addDaysToDate(today, LATEST_DAY_OFFSET - Math.floor(index * DAYS_PER_EVENT));
    const content = generateEventContent(random, date < today ? 'went' : 'want', date);
    const hasRate =
      index % RATE_INTERVAL === 0 && content.budgetItems.some(item => item.currency === 'EUR');
    return {
      ...createEventRecord(random.generateId(), content),
      date,
      exchangeRates: hasRate ? [EURO_RATE] : [],
      checklistItems:
        index % CHECKLIST_INTERVAL === 0 ? generateChecklist(random, date, today) : [],
    };
  });
  return chunk(events, TRIP_INTERVAL).flatMap(linkTrip);
}
