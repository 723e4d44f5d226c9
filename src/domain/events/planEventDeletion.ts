import {
  endSeriesBefore,
  excludeDates,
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

  const deletedEvents = series.occurrences.filter(
    ({ occurrenceDate }) => occurrenceDate >= event.occurrenceDate,
  );
  const recurrence = excludeDates(
    endSeriesBefore(series.recurrence, event.occurrenceDate),
    deletedEvents.map(({ occurrenceDate }) => occurrenceDate),
  );
  return createChangeSet({ recurrences: [recurrence], deletedEvents });
}
