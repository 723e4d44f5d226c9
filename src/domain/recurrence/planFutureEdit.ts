import { partition } from 'es-toolkit';

import { getEarlierDate, MAX_DATE, type LocalDate } from '../dates';
import { createChangeSet, type EventChangeSet } from '../events/eventChangeSet';
import { toEventContent, type EventDraft } from '../events/eventDraft';
import { isPatternChanged } from './classifyEdit';
import { hasPhotoOrActual, planSeriesStart } from './planSeriesStart';
import { MAX_GENERATED_COUNT, type RecurrenceRule } from './rule';
import {
  endSeriesBefore,
  excludeDates,
  extendSeries,
  isLaterOccurrence,
  type GenerationContext,
  type Occurrence,
  type Recurrence,
  type Series,
} from './series';
import { createTemplate, type EventTemplate } from './template';
import { applyEditToEvent, applyEditToTemplate } from './templateEdit';

/** A series after the changed fields have propagated, and before its rule changes. */
interface EditedSeries {
  recurrence: Recurrence;
  editedTemplate: EventTemplate;
  /** The date of `editedOccurrence` before the edit. */
  savedDate: LocalDate;
  earlierOccurrences: Occurrence[];
  editedOccurrence: Occurrence;
  laterOccurrences: Occurrence[];
}

/** Plans an "All future" edit of `occurrence` within its own series. */
export function planFutureEdit(
  { recurrence, occurrences, reservedDates }: Series,
  occurrence: Occurrence,
  draft: EventDraft,
  today: LocalDate,
): EventChangeSet {
  const edit = { before: createTemplate(occurrence), after: createTemplate(draft) };
  const [laterOccurrences, earlierOccurrences] = partition(
    occurrences.filter(({ id }) => id !== occurrence.id),
    otherOccurrence => isLaterOccurrence(otherOccurrence, occurrence),
  );
  const series: EditedSeries = {
    recurrence,
    editedTemplate: applyEditToTemplate(recurrence.template, edit),
    savedDate: occurrence.date,
    earlierOccurrences,
    editedOccurrence: {
      ...occurrence,
      ...toEventContent(draft),
      isModified:
        occurrence.isModified || draft.list !== occurrence.list || hasPhotoOrActual(draft),
    },
    laterOccurrences: laterOccurrences.map(event => applyEditToEvent(event, edit)),
  };

  if (draft.recurrence === null) {
    return planSeriesEnd(series);
  }
  if (draft.date !== occurrence.date || isPatternChanged(recurrence, draft.recurrence)) {
    return planSeriesReplacement(series, draft.recurrence, { today, reservedDates });
  }
  if (draft.recurrence.until !== recurrence.until) {
    return planUntilChange(series, draft.recurrence.until, { today, reservedDates });
  }
  return createChangeSet({
    recurrences: [{ ...recurrence, template: series.editedTemplate }],
    updatedEvents: [series.editedOccurrence, ...series.laterOccurrences],
  });
}

/** Returns the current and original dates of `occurrences` that are after `afterDate`. */
function listOccupiedDates(occurrences: readonly Occurrence[], afterDate: LocalDate): LocalDate[] {
  return occurrences
    .flatMap(({ date, occurrenceDate }) => [date, occurrenceDate])
    .filter(date => date > afterDate);
}

/** The edited event stops repeating and leaves the series. */
function planSeriesEnd(series: EditedSeries): EventChangeSet {
  const { recurrence, editedOccurrence, laterOccurrences } = series;
  const [keptOccurrences, deletedEvents] = partition(laterOccurrences, event => event.isModified);
  const singleEvent = {
    ...editedOccurrence,
    recurrenceId: null,
    occurrenceDate: null,
    isModified: false,
  };
  const { date, occurrenceDate } = editedOccurrence;
  return createChangeSet({
    recurrences: [
      excludeDates(endSeriesBefore(recurrence, series.savedDate), [date, occurrenceDate]),
    ],
    updatedEvents: [singleEvent, ...keptOccurrences],
    deletedEvents,
  });
}

/** Ends the series before the edited event, and starts a new one there. */
function planSeriesReplacement(
  series: EditedSeries,
  rule: RecurrenceRule,
  generationContext: GenerationContext,
): EventChangeSet {
  const { recurrence, earlierOccurrences, editedOccurrence, laterOccurrences } = series;
  const [keptOccurrences, deletedEvents] = partition(laterOccurrences, event => event.isModified);
  const endedRecurrence = excludeDates(
    endSeriesBefore(recurrence, series.savedDate),
    listOccupiedDates([...earlierOccurrences, ...keptOccurrences], editedOccurrence.date),
  );
  const start = planSeriesStart(editedOccurrence, rule, generationContext, {
    lineageId: recurrence.lineageId,
    excludedDates: endedRecurrence.excludedDates,
    template: series.editedTemplate,
  });

  // A kept occurrence joins the new series, unless it precedes that series' start.
  const reassignedOccurrences = keptOccurrences.map(event =>
    event.occurrenceDate > editedOccurrence.date
      ? { ...event, recurrenceId: start.recurrence.id }
      : event,
  );
  return {
    recurrences: [endedRecurrence, start.recurrence],
    createdEvents: start.generatedOccurrences,
    updatedEvents: [start.firstOccurrence, ...reassignedOccurrences],
    deletedEvents,
  };
}

/** Trims or appends occurrences. The others keep their ids and dates. */
function planUntilChange(
  series: EditedSeries,
  until: LocalDate | null,
  generationContext: GenerationContext,
): EventChangeSet {
  const { recurrence, earlierOccurrences, editedOccurrence, laterOccurrences } = series;
  const [deletedEvents, keptOccurrences] = partition(
    laterOccurrences,
    event => until !== null && event.occurrenceDate > until && !event.isModified,
  );
  const updatedEvents = [editedOccurrence, ...keptOccurrences];

  // After a trim, a later `until` generates the trimmed dates again.
  const lastGeneratedDate = getEarlierDate(until ?? MAX_DATE, recurrence.lastGeneratedDate);
  const extension = extendSeries(
    excludeDates(
      { ...recurrence, until, lastGeneratedDate, template: series.editedTemplate },
      listOccupiedDates([...earlierOccurrences, ...updatedEvents], lastGeneratedDate),
    ),
    { ...generationContext, pastList: editedOccurrence.list, maxCount: MAX_GENERATED_COUNT },
  );
  return {
    recurrences: [extension.recurrence],
    createdEvents: extension.occurrences,
    updatedEvents,
    deletedEvents,
  };
}
