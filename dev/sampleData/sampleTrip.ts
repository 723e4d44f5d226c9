import type { DestinationFields } from '../../src/domain/destinations/destination';
import type { SampleEvent } from './SampleEvent';

const FIRST_DAY_OFFSET = 83;

function buildDestinations(
  name: string,
  district: string,
  lat: number,
  lng: number,
): DestinationFields[] {
  return [{ name, query: name, address: `${district}, Seoul`, lat, lng }];
}

export const SAMPLE_TRIP: SampleEvent = {
  title: 'Spring in Seoul',
  dayOffset: FIRST_DAY_OFFSET,
  dayCount: 5,
  genre: 'Trip',
  tagNames: ['abroad'],
  notes: 'Buy a transit card at the airport.',
  costs: [
    ['transport', 'Flights', 52000, 48600],
    ['other', 'Everything else', 110000, null],
  ],
  rate: { sourceCurrency: 'KRW', sourceMinor: 10000, targetCurrency: 'JPY', targetMinor: 1080 },
  activities: [
    {
      title: 'Guesthouse',
      dayOffset: FIRST_DAY_OFFSET,
      dayCount: 5,
      startTime: '15:00',
      endTime: '10:00',
      genre: 'Hotel',
      tagNames: [],
      notes: 'The door code comes by message on the day.',
      costs: [['lodging', 'Four nights', 0, 480000, 'KRW']],
      destinations: buildDestinations('Bukchon Hanok Village', 'Jongno', 37.5826, 126.9831),
    },
    {
      title: 'Market lunch',
      dayOffset: FIRST_DAY_OFFSET,
      startTime: '12:30',
      genre: 'Ramen',
      tagNames: [],
      destinations: buildDestinations('Gwangjang Market', 'Jongno', 37.57, 126.9996),
    },
    {
      title: 'Tower at sunset',
      dayOffset: FIRST_DAY_OFFSET,
      startTime: '18:00',
      genre: 'Photo walk',
      tagNames: [],
      costs: [['ticket', 'Cable car', 0, 36000, 'KRW']],
      destinations: buildDestinations('N Seoul Tower', 'Yongsan', 37.5512, 126.9882),
    },
    {
      title: 'Palace garden tour',
      dayOffset: FIRST_DAY_OFFSET + 1,
      startTime: '10:30',
      genre: 'Temple',
      tagNames: [],
      costs: [['ticket', '', 8000, null, 'KRW']],
      destinations: buildDestinations('Changdeokgung', 'Jongno', 37.5794, 126.991),
      checklist: [{ text: 'Reserve the garden tour', dueDayOffset: FIRST_DAY_OFFSET - 5 }],
    },
    {
      title: 'Blossom picnic',
      dayOffset: FIRST_DAY_OFFSET + 2,
      genre: 'Flowers',
      tagNames: [],
      destinations: buildDestinations('Yeouido Hangang Park', 'Yeongdeungpo', 37.5284, 126.9327),
    },
    {
      title: 'Flight home',
      dayOffset: FIRST_DAY_OFFSET + 4,
      startTime: '16:20',
      genre: 'Trip',
      tagNames: [],
      destinations: buildDestinations('Gimpo Airport', 'Gangseo', 37.5583, 126.7906),
    },
  ],
};
