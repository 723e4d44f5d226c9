import {
  endSeriesBefore,
  excludeDates,
  isLaterOccurrence,
  listLineageOccurrences,
  type SavedEvent,
  type SeriesScope,
} from '../recurrence/series';
import { createChangeSet, type EventChangeSet } from './eventChangeSet';

/** Adds the dates of deleted occurrences to `excludedDates`, so that they are not regenerated. */
export function planEventDeletion(
  { event, series }: SavedEvent,
  scope: SeriesScope,
): EventChangeSet {
  if (series === null) {
    return createChangeSet({ deletedEvents: [event] });
  }
  if (scope === 'thisOne') {
    const recurrence = excludeDates(series.recurrence, [event.occurrenceDate]);
    return createChangeSet({ recurrences: [recurrence], deletedEvents: [event] });
  }

  const laterOccurrences = listLineageOccurrences(series).filter(occurrence =>
    isLaterOccurrence(occurrence, event),
  );
  const deletedEvents = [event, ...laterOccurrences];
  const deletedDates = deletedEvents.map(({ occurrenceDate }) => occurrenceDate);
  const recurrences = [series.recurrence, ...series.relatedRecurrences].map(recurrence =>
    excludeDates(endSeriesBefore(recurrence, event.date), deletedDates),
  );
  return createChangeSet({ recurrences, deletedEvents });
}
