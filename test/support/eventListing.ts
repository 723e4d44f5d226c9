import { getEventPage, type EventPage } from '../../src/database/repositories/eventListRepository';
import { writeEvents } from '../../src/database/repositories/eventWriteRepository';
import { getSettings } from '../../src/database/repositories/settingsRepository';
import {
  EMPTY_FILTER,
  getEventOrder,
  type EventFilter,
} from '../../src/domain/eventList/eventListing';
import { createEventRecord } from '../../src/domain/events/event';
import { toEventContent, type EventDraft } from '../../src/domain/events/eventDraft';
import { createId } from '../../src/domain/ids';
import type { StorageContext } from '../../src/services/ServiceContext';
import { buildEventDraft } from '../builders/events';

export function buildFilter(overrides: Partial<EventFilter> = {}): EventFilter {
  return { ...EMPTY_FILTER, list: 'went', ...overrides };
}

/** Saves the events "Event 0", "Event 1" and so on in one transaction, and resolves with their ids. */
export async function seedNumberedEvents(
  { database, clock }: StorageContext,
  eventCount: number,
  getOverrides: (index: number) => Partial<EventDraft> = () => ({}),
): Promise<string[]> {
  const events = Array.from({ length: eventCount }, (_value, index) => {
    const draft = buildEventDraft({ title: `Event ${index}`, ...getOverrides(index) });
    return createEventRecord(createId(), toEventContent(draft));
  });
  await database
    .transaction()
    .execute(transaction => writeEvents(transaction, events, clock.getCurrentTime()));
  return events.map(event => event.id);
}

export async function readAllPages(
  { database }: StorageContext,
  filterOverrides: Partial<EventFilter> = {},
): Promise<EventPage[]> {
  const filter = buildFilter(filterOverrides);
  const order = getEventOrder(filter.list, await getSettings(database));
  const pages: EventPage[] = [];
  let precedingEventId: string | null = null;
  do {
    const page: EventPage = await getEventPage(database, filter, { order, precedingEventId });
    pages.push(page);
    precedingEventId = page.nextPrecedingEventId;
  } while (precedingEventId !== null);
  return pages;
}

/** Resolves with the titles on every page. The default filter is the whole Went list. */
export async function readListedTitles(
  context: StorageContext,
  filterOverrides: Partial<EventFilter> = {},
): Promise<string[]> {
  const pages = await readAllPages(context, filterOverrides);
  return pages.flatMap(page => page.events).map(event => event.title);
}
