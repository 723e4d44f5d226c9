import { differenceBy, union } from 'es-toolkit';

import { addDaysToDate } from '../dates';
import { alignDateToRule } from '../recurrence/rule';
import {
  endSeries,
  isLaterOccurrence,
  type Occurrence,
  type Recurrence,
  type SavedEvent,
  type SeriesScope,
} from '../recurrence/series';
import type { EventRecord } from './event';
import { createChangeSet, type EventChangeSet } from './eventChangeSet';

type OccurrenceDates = Pick<Occurrence, 'date' | 'occurrenceDate'>;

function getExcludedDate(recurrence: Recurrence, { date, occurrenceDate }: OccurrenceDates) {
  // An event of a former frequency fills its period on another day than the rule's.
  return occurrenceDate !== null && occurrenceDate >= recurrence.startDate
    ? alignDateToRule(recurrence, occurrenceDate)
    : (occurrenceDate ?? date);
}

export function excludeOccurrences(
  recurrence: Recurrence,
  occurrences: readonly OccurrenceDates[],
): Recurrence {
  const dates = occurrences.map(occurrence => getExcludedDate(recurrence, occurrence));
  return { ...recurrence, excludedDates: union(recurrence.excludedDates, dates) };
}

export function detachFromTrip(activity: EventRecord): EventRecord {
  return { ...activity, tripId: null };
}

/** A date that is deleted for This one never returns. All future only ends the series. */
export function planEventDeletion(
  { event, series }: SavedEvent,
  scope: SeriesScope,
): EventChangeSet {
  if (series === null) {
    return createChangeSet({ deletedEvents: [event] });
  }
  if (scope === 'thisOne') {
    const recurrence = excludeOccurrences(series.recurrence, [event]);
    return createChangeSet({ recurrence, deletedEvents: [event] });
  }

  const laterEvents = series.occurrences.filter(other => isLaterOccurrence(other, event));
  const deletedEvents = [event, ...laterEvents];
  const recurrence = endSeries(series.recurrence, addDaysToDate(event.date, -1), deletedEvents);
  return createChangeSet({ recurrence, deletedEvents });
}

/** Adds `activities`, which belong to deleted trips, to the deletion, or keeps them without a trip. */
export function planActivityDeletion(
  changeSet: EventChangeSet,
  activities: readonly EventRecord[],
  keepsActivities: boolean,
): EventChangeSet {
  const { deletedEvents, updatedEvents } = changeSet;
  const remainingActivities = differenceBy(activities, deletedEvents, event => event.id);
  if (!keepsActivities) {
    return { ...changeSet, deletedEvents: [...deletedEvents, ...remainingActivities] };
  }
  const keptEvents = remainingActivities.map(detachFromTrip);
  return { ...changeSet, updatedEvents: [...updatedEvents, ...keptEvents] };
}
