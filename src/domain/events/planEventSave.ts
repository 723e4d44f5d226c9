import { isEqual } from 'es-toolkit';

import type { LocalDate } from '../dates';
import { isRuleChanged } from '../recurrence/classifyEdit';
import { planLineageEdit } from '../recurrence/planLineageEdit';
import { planSeriesStart } from '../recurrence/planSeriesStart';
import type { RecurrenceRule } from '../recurrence/rule';
import { listLineageOccurrences, type SavedEvent, type SeriesScope } from '../recurrence/series';
import { createEventRecord, type EventRecord } from './event';
import {
  createChangeSet,
  summarizeChangeSet,
  type ChangeSummary,
  type EventChangeSet,
} from './eventChangeSet';
import { toEventContent, type EventDraft } from './eventDraft';

export interface EventSaveRequest {
  /** An id that no event has yet creates the event, so repeating a request creates no duplicate. */
  eventId: string;
  draft: EventDraft;
  /** Applies only to an occurrence of a series. The default is `thisOne`. */
  scope?: SeriesScope;
}

/** @throws TooManyOccurrencesError when the draft's rule generates too many events. */
export function planEventSave(
  saved: SavedEvent | null,
  { eventId, draft, scope = 'thisOne' }: EventSaveRequest,
  today: LocalDate,
): EventChangeSet {
  const content = toEventContent(draft);
  if (saved === null) {
    const newEvent = createEventRecord(eventId, content);
    const { recurrences, event, occurrences } = applyRule(newEvent, draft.recurrence, today);
    return createChangeSet({ recurrences, createdEvents: [event, ...occurrences] });
  }

  const editedEvent = { ...saved.event, ...content };
  if (saved.series === null) {
    const { recurrences, event, occurrences } = applyRule(editedEvent, draft.recurrence, today);
    return createChangeSet({ recurrences, updatedEvents: [event], createdEvents: occurrences });
  }

  if (scope === 'allFuture') {
    return planLineageEdit(saved.series, saved.event, draft, today);
  }
  if (isRuleChanged(saved.series.recurrence, draft.recurrence)) {
    throw new Error(`scope "thisOne" cannot change the recurrence rule of event ${eventId}`);
  }
  const isModified = saved.event.isModified || !isEqual(editedEvent, saved.event);
  return createChangeSet({ updatedEvents: [{ ...editedEvent, isModified }] });
}

export interface SaveSummary extends ChangeSummary {
  /** The other occurrences that lose notes which the edited event did not have. */
  replacedNotesCount: number;
}

export function summarizeEventSave(
  saved: SavedEvent | null,
  changeSet: EventChangeSet,
): SaveSummary {
  const notesById = new Map(changeSet.updatedEvents.map(({ id, notes }) => [id, notes]));
  const occurrences = saved?.series ? listLineageOccurrences(saved.series) : [];
  const replacedNotesCount = occurrences
    .filter(({ notes }) => notes !== '' && notes !== saved?.event.notes)
    .filter(({ id, notes }) => notesById.has(id) && notesById.get(id) !== notes).length;
  return { ...summarizeChangeSet(changeSet), replacedNotesCount };
}

/** Starts a series at an event that has none, if `rule` is set. */
function applyRule(event: EventRecord, rule: RecurrenceRule | null, today: LocalDate) {
  if (rule === null) {
    return { recurrences: [], event, occurrences: [] };
  }
  const start = planSeriesStart(event, rule, { today, reservedDates: [] });
  return {
    recurrences: [start.recurrence],
    event: start.firstOccurrence,
    occurrences: start.generatedOccurrences,
  };
}
