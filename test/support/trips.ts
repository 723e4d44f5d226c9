import type { EventDraft } from '../../src/domain/events/eventDraft';
import type { StorageContext } from '../../src/services/ServiceContext';
import { readEvent, seedEvent } from './seedData';

/** Saves "Spring in Kyoto", in Want from 2 to 6 April 2027. It has no activities yet. */
export function seedTrip(context: StorageContext, overrides: Partial<EventDraft> = {}) {
  return seedEvent(context, {
    title: 'Spring in Kyoto',
    list: 'want',
    date: '2027-04-02',
    endDate: '2027-04-06',
    ...overrides,
  });
}

/** Saves "Tea ceremony", on the first day of the trip and in its list. */
export async function seedActivity(
  context: StorageContext,
  tripId: string,
  overrides: Partial<EventDraft> = {},
) {
  const { list, date } = await readEvent(context, tripId);
  return seedEvent(context, { title: 'Tea ceremony', list, date, tripId, ...overrides });
}
