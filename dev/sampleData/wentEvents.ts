import type { BudgetCategory } from '../../src/domain/budget/budgetItem';
import { addMonthsToDate, countDaysBetween, getYear, type LocalDate } from '../../src/domain/dates';
import type { DestinationKey } from './sampleDestinations';
import type { SampleEvent } from './SampleEvent';

const DETAILED_EVENTS: SampleEvent[] = [
  {
    title: 'Aurora Lane: Winter Tour',
    dayOffset: -42,
    startTime: '18:00',
    genre: 'Concert',
    tagNames: ['live', 'aurora lane', 'front row'],
    notes:
      'Arena B, row 3. They closed with the song from the first album and the whole hall sang the last verse.',
    costs: [
      ['ticket', '', 8000, 8500],
      ['transport', 'Train', 2000, null],
      ['goods', 'Tour T-shirt', 5000, 8400],
    ],
    destinations: ['harajuku', 'yoyogiPark', 'yoyogiGym'],
    photos: ['concert', 'jazz', 'fireworks', 'coffee'],
  },
  {
    title: 'Autumn leaves in Nikko',
    dayOffset: -56,
    dayCount: 2,
    genre: 'Trip',
    tagNames: ['family'],
    notes: 'Take the first bus up to the lake. By ten the road is one long queue.',
    costs: [
      ['lodging', 'Ryokan', 28000, 24000],
      ['transport', 'Limited express', 9000, 7800],
      ['food', 'Yuba lunch', 8000, 6400],
    ],
    destinations: ['toshogu', 'chuzenji'],
    photos: ['autumn', 'mountains'],
  },
  {
    title: 'Kissaten crawl',
    dayOffset: -67,
    genre: 'Café',
    tagNames: ['cafe'],
    costs: [['food', 'Coffee and pudding', 3000, 2150]],
    destinations: ['jimbocho'],
    photos: ['coffee'],
  },
  {
    title: 'The Glass Orchard',
    dayOffset: -76,
    startTime: '13:00',
    genre: 'Theatre',
    tagNames: ['matinee'],
    costs: [
      ['ticket', 'Stalls', 10000, 8800],
      ['goods', 'Programme', 2000, 1000],
    ],
    destinations: ['theatre'],
    photos: ['theatre'],
  },
  {
    title: 'River fireworks',
    dayOffset: -84,
    genre: 'Fireworks',
    tagNames: ['family'],
    photos: ['fireworks', 'autumn', 'coffee'],
  },
  {
    title: 'Sunrise on Mt. Takao',
    dayOffset: -91,
    startTime: '04:30',
    genre: 'Hiking',
    tagNames: ['friends'],
    costs: [['transport', 'Train and cable car', 2000, 1840]],
    destinations: ['takao'],
    photos: ['mountains'],
  },
  { title: 'Poetry evening', dayOffset: -94, genre: 'Books', tagNames: ['friends'] },
  { title: 'Late jazz set', dayOffset: -98, genre: 'Jazz', tagNames: [], photos: ['jazz'] },
  { title: 'Last swim', dayOffset: -99, genre: 'Beach', tagNames: ['family'], photos: ['seaside'] },
  {
    title: '隅田川花火大会',
    dayOffset: -168,
    startTime: '19:00',
    genre: 'Fireworks',
    tagNames: ['夏', 'friends'],
    notes: '場所取りは15時までに。帰りは押上駅まで歩くと空いている。',
    costs: [['food', '屋台', 4000, 3600]],
    destinations: ['sumida'],
    photos: ['fireworks'],
  },
  {
    title: 'Five days in Lisbon',
    dayOffset: -150,
    dayCount: 5,
    genre: 'Trip',
    tagNames: ['abroad', 'family'],
    notes: 'Flights were on miles. Tram 28 is empty before eight.',
    costs: [
      ['transport', 'Flight taxes', 60000, 54300],
      ['lodging', 'Guesthouse', 48000, 45200, 'EUR'],
      ['food', '', 20000, 23650, 'EUR'],
      ['ticket', 'Fado night', 4500, 4500, 'EUR'],
    ],
    destinations: ['alfama', 'belem'],
    photos: ['seaside'],
  },
];

/** These are relative to today, so that Home always has a countdown and "On this day". */
const ANNIVERSARY_EVENTS: SampleEvent[] = [
  // Its occurrences after today start in Want.
  {
    title: 'Snow Festival',
    dayOffset: 27,
    yearOffset: -1,
    dayCount: 3,
    frequency: 'yearly',
    genre: 'Snow',
    tagNames: ['yearly', 'friends'],
    notes: 'The sculptures are lit until 22:00. Bring shoe grips.',
    costs: [
      ['transport', 'Flights', 32000, 31000],
      ['lodging', 'Hotel', 24000, 19800],
      ['food', 'Soup curry', 8000, 6900],
    ],
    destinations: ['odori'],
  },
  {
    title: 'Sailing off Enoshima',
    dayOffset: 0,
    yearOffset: -2,
    genre: 'Beach',
    tagNames: ['friends'],
    costs: [['ticket', 'Boat hire', 9000, 9000]],
    destinations: ['enoshima'],
    photos: ['seaside'],
  },
];

/** An event with one destination and one budget item. */
type BriefEventRow = [
  dayOffset: number,
  title: string,
  genre: SampleEvent['genre'],
  tagName: string,
  destination: DestinationKey,
  category: BudgetCategory,
  budgetMinor: number,
  actualMinor: number,
];

const BRIEF_EVENT_ROWS: BriefEventRow[] = [
  [-105, 'Paper Lanterns live', 'Concert', 'live', 'budokan', 'ticket', 14000, 12800],
  [-119, 'First tea bowl', 'Pottery', 'friends', 'shimokita', 'ticket', 6000, 5500],
  [-133, 'Market breakfast', 'Ramen', 'family', 'nishiki', 'food', 3000, 2600],
  [-175, 'Aurora Lane in Fukuoka', 'Concert', 'aurora lane', 'marineMesse', 'ticket', 9000, 9000],
  [-182, 'Aurora Lane: Summer Night', 'Concert', 'aurora lane', 'dome', 'ticket', 26000, 24500],
  [-203, 'Night game at Jingu', 'Baseball', 'family', 'jingu', 'ticket', 12000, 9600],
  [-217, 'Rainy day coffee', 'Café', 'cafe', 'jimbocho', 'food', 2000, 1480],
  [-238, 'Green Field Festival', 'Festival', 'live', 'yoyogiPark', 'ticket', 22000, 29800],
  [-249, 'Northbound acoustic set', 'Concert', 'live', 'shimokita', 'ticket', 4500, 4500],
  [-266, 'A Winter Crossing', 'Theatre', 'matinee', 'theatre', 'ticket', 16000, 13200],
  [-280, 'Cherry blossom picnic', 'Picnic', 'friends', 'yoyogiPark', 'food', 6000, 5200],
  [-301, 'Aurora Lane: Fan Day', 'Concert', 'aurora lane', 'budokan', 'ticket', 12000, 12000],
  [-322, 'Morning pour-over', 'Café', 'cafe', 'shimokita', 'food', 1500, 1200],
  [-357, 'New Year concert', 'Concert', 'live', 'budokan', 'ticket', 18000, 15000],
  [-381, 'Winter lights in Sendai', 'Festival', 'friends', 'jozenji', 'food', 4000, 3400],
  [-392, 'Hot springs in Hakone', 'Hot spring', 'family', 'hakone', 'lodging', 36000, 39600],
  [-420, 'Aurora Lane: First Light', 'Concert', 'aurora lane', 'dome', 'ticket', 15000, 14200],
  [-427, 'Aurora Lane in Osaka', 'Concert', 'aurora lane', 'osakaHall', 'ticket', 9000, 8800],
  [-441, 'Garden walk in Kanazawa', 'Trip', 'family', 'kenrokuen', 'transport', 30000, 28400],
  [-455, 'Ink and gold screens', 'Museum', 'art', 'ueno', 'ticket', 2500, 2100],
  [-518, 'Harbour jazz night', 'Jazz', 'live', 'redBrick', 'ticket', 8000, 7500],
  [-574, 'The Lighthouse Keeper', 'Theatre', 'matinee', 'theatre', 'ticket', 11000, 11000],
  [-637, 'Kyoto by bullet train', 'Trip', 'family', 'fushimi', 'transport', 60000, 56800],
  [-686, 'Bookshop café', 'Books', 'cafe', 'jimbocho', 'food', 2000, 1750],
];

function expandRow(row: BriefEventRow): SampleEvent {
  const [dayOffset, title, genre, tagName, destination, category, budgetMinor, actualMinor] = row;
  return {
    title,
    dayOffset,
    genre,
    tagNames: [tagName],
    costs: [[category, '', budgetMinor, actualMinor]],
    destinations: [destination],
  };
}

/**
 * The offsets of the detailed and brief events count back from a 9 January: the latest one that
 * leaves them all in the past. Titles then match their seasons, and Insights opens on a full year.
 */
export function listWentEvents(today: LocalDate): SampleEvent[] {
  const referenceDate = `${getYear(addMonthsToDate(today, 1))}-01-09`;
  const referenceOffset = countDaysBetween(today, referenceDate);
  const seasonalEvents = [...DETAILED_EVENTS, ...BRIEF_EVENT_ROWS.map(expandRow)].map(event => ({
    ...event,
    dayOffset: referenceOffset + (event.dayOffset ?? 0),
  }));
  return [...seasonalEvents, ...ANNIVERSARY_EVENTS];
}
