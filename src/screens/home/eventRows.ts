import {
  getEventMonth,
  type EventSummary,
  type MonthSummary,
} from '../../domain/eventList/eventListing';
import type { EventPage } from '../../hooks/eventList';

/** A month header belongs to the row of its first event, so a row index is an event index. */
export interface EventRowData {
  event: EventSummary;
  monthHeader: MonthSummary | null;
  isYearShown: boolean;
}

export function buildEventRows(pages: readonly EventPage[]): EventRowData[] {
  const events = pages.flatMap(page => page.events);
  const months = events.map(getEventMonth);
  const summaries = new Map(pages.flatMap(page => page.months).map(entry => [entry.month, entry]));
  const isYearShown = pages[0]?.order === 'custom';

  return events.map((event, index) => {
    const month = getEventMonth(event);
    const monthHeader = month === months[index - 1] ? null : (summaries.get(month) ?? null);
    return { event, monthHeader, isYearShown };
  });
}
