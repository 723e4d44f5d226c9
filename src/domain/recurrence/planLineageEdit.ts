import { isEqual } from 'es-toolkit';

import type { LocalDate } from '../dates';
import type { EventChangeSet } from '../events/eventChangeSet';
import type { EventDraft } from '../events/eventDraft';
import { planFutureEdit } from './planFutureEdit';
import { isLaterOccurrence, type Occurrence, type Series } from './series';
import { createTemplate } from './template';
import { applyEditToEvent, applyEditToTemplate } from './templateEdit';

/**
 * Plans an "All future" edit of `occurrence`. The changed fields also reach the later events of the
 * related series, which keep their own dates and rules.
 */
export function planLineageEdit(
  series: Series,
  occurrence: Occurrence,
  draft: EventDraft,
  today: LocalDate,
): EventChangeSet {
  const changeSet = planFutureEdit(series, occurrence, draft, today);
  const edit = { before: createTemplate(occurrence), after: createTemplate(draft) };
  if (isEqual(edit.before, edit.after)) {
    return changeSet;
  }

  const editedRecurrences = series.relatedRecurrences
    .filter(({ until }) => until === null || until > occurrence.date)
    .map(recurrence => ({
      ...recurrence,
      template: applyEditToTemplate(recurrence.template, edit),
    }));
  const editedOccurrences = series.relatedOccurrences
    .filter(event => isLaterOccurrence(event, occurrence))
    .map(event => applyEditToEvent(event, edit));
  return {
    ...changeSet,
    recurrences: [...changeSet.recurrences, ...editedRecurrences],
    updatedEvents: [...changeSet.updatedEvents, ...editedOccurrences],
  };
}
