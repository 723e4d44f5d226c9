import { copyChecklistItems } from '../checklist/copyChecklistItems';
import { addDaysToDate, clampDate, countDaysBetween, type LocalDate } from '../dates';
import {
  createEventRecord,
  MAX_TITLE_LENGTH,
  SOMEDAY_FIELDS,
  type EventList,
  type EventRecord,
} from '../events/event';
import { includesDate, isDated } from '../events/eventDates';
import { createId } from '../ids';
import { createTemplate, instantiateTemplate } from '../recurrence/template';
import { truncateText } from '../text';
import type { SavedTrips } from '../trips/planTripChanges';

/** Each copy is shifted by the number of days from `sourceDate` to `targetDate`. */
export interface CopyRequest {
  eventIds: readonly string[];
  /** Null for a copy from Someday. */
  sourceDate: LocalDate | null;
  /** Null for a copy to Someday, which is always in Want. */
  targetDate: LocalDate | null;
  list: EventList;
}

function appendTitleSuffix(title: string, suffix: string): string {
  return truncateText(title, MAX_TITLE_LENGTH - suffix.length).trimEnd() + suffix;
}

function calculateCopyDate(date: LocalDate | null, { sourceDate, targetDate }: CopyRequest) {
  if (date === null || sourceDate === null || targetDate === null) {
    return targetDate;
  }
  // A multi-day event can start before targetDate, and an activity after it.
  return clampDate(addDaysToDate(date, countDaysBetween(sourceDate, targetDate)));
}

/**
 * Copies everything but photos, attachments, actuals, rates and the series. `titleSuffix` is
 * appended only when the date is unchanged.
 */
function createEventCopy(
  event: EventRecord,
  request: CopyRequest,
  titleSuffix: string,
): EventRecord {
  const date = calculateCopyDate(event.date, request);
  const content = instantiateTemplate(createTemplate(event), date, request.list);
  const copy = createEventRecord(createId(), {
    ...content,
    ...(date === null && SOMEDAY_FIELDS),
    title: date === event.date ? appendTitleSuffix(event.title, titleSuffix) : event.title,
    budgetItems: content.budgetItems.map(item => ({ ...item, templateItemId: null })),
  });
  return { ...copy, checklistItems: copyChecklistItems(event, date) };
}

/**
 * Copies `events`, each trip followed by its activities. An activity without its trip in `events`
 * stays in that trip only if its new date lies within it.
 */
export function createEventCopies(
  events: readonly EventRecord[],
  saved: SavedTrips,
  request: CopyRequest,
  titleSuffix: string,
): EventRecord[] {
  const eventIds = new Set<string | null>(events.map(event => event.id));

  function copyWithActivities(event: EventRecord): EventRecord[] {
    const copy = createEventCopy(event, request, titleSuffix);
    const trip = saved.trips.filter(isDated).find(({ id }) => id === event.tripId);
    if (trip && isDated(copy) && includesDate(trip, copy.date)) {
      return [{ ...copy, tripId: trip.id, list: trip.list }];
    }
    const activityCopies = saved.activities
      .filter(activity => activity.tripId === event.id)
      .map(activity => ({ ...createEventCopy(activity, request, titleSuffix), tripId: copy.id }));
    return [copy, ...activityCopies];
  }

  return events.filter(event => !eventIds.has(event.tripId)).flatMap(copyWithActivities);
}
