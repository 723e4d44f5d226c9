import { union } from 'es-toolkit';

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
import { createChangeSet, type EventChangeSet } from './eventChangeSet';

function excludeOccurrence(recurrence: Recurrence, { date, occurrenceDate }: Occurrence) {
  // An event of a former frequency fills its period on another day than the rule's.
  const excludedDate =
    occurrenceDate !== null && occurrenceDate >= recurrence.startDate
      ? alignDateToRule(recurrence, occurrenceDate)
      : (occurrenceDate ?? date);
  return { ...recurrence, excludedDates: union(recurrence.excludedDates, [excludedDate]) };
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
    const recurrence = excludeOccurrence(series.recurrence, event);
    return createChangeSet({ recurrence, deletedEvents: [event] });
  }

  const laterEvents = series.occurrences.filter(other => isLaterOccurrence(other, event));
  const deletedEvents = [event, ...laterEvents];
  const recurrence = endSeries(series.recurrence, addDaysToDate(event.date, -1), deletedEvents);
  return createChangeSet({ recurrence, deletedEvents });
}
