import type { EventRecord } from '../events/event';
import { createChangeSet, type EventChangeSet } from '../events/eventChangeSet';
import { toEventContent, type EventDetails, type EventDraft } from '../events/eventDraft';
import { excludeOccurrences } from '../events/planEventDeletion';
import type { Occurrence, Recurrence } from './series';

function detachFromSeries(event: EventRecord): EventRecord {
  return {
    ...event,
    recurrenceId: null,
    occurrenceDate: null,
    isModified: false,
    budgetItems: event.budgetItems.map(item => ({ ...item, templateItemId: null })),
  };
}

/** Returns an event that shows no rule as it would be after leaving its series. */
export function detachIfNotRepeating(event: EventDetails): EventRecord {
  return event.recurrence === null ? detachFromSeries(event) : event;
}

/** After its "Do not repeat", an event leaves the series by becoming Someday or an activity. */
export function isSeriesExit(recurrence: Recurrence, eventId: string, draft: EventDraft): boolean {
  const showsNoRule = recurrence.finalEventId === eventId && draft.recurrence === null;
  return showsNoRule && (draft.date === null || draft.tripId !== null);
}

/** The series treats the event's period as deleted, so resuming it does not fill that period. */
export function planSeriesExit(
  recurrence: Recurrence,
  event: Occurrence,
  draft: EventDraft,
): EventChangeSet {
  return createChangeSet({
    recurrence: { ...excludeOccurrences(recurrence, [event]), finalEventId: null },
    updatedEvents: [detachFromSeries({ ...event, ...toEventContent(draft) })],
  });
}
