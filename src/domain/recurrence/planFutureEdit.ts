import { differenceBy, intersectionBy, isEqual, keyBy, partition } from 'es-toolkit';

import { getLaterDate, MAX_DATE, type LocalDate } from '../dates';
import { createChangeSet, type EventChangeSet } from '../events/eventChangeSet';
import type { Dated } from '../events/eventDates';
import { toEventContent, type EventDraft } from '../events/eventDraft';
import { changePattern } from './changePattern';
import { planExtension } from './generation';
import { moveSeries } from './moveSeries';
import { anchorRule, type RecurrenceRule } from './rule';
import {
  endSeries,
  hasOwnData,
  isLaterOccurrence,
  type EditedSeries,
  type Occurrence,
  type Series,
} from './series';
import { SeriesEditError } from './SeriesEditError';
import { createTemplate } from './template';
import { applyEditToEvent, applyEditToTemplate } from './templateEdit';

function getEventId(event: Occurrence): string {
  return event.id;
}

function applyFields({ recurrence, occurrences }: Series, event: Occurrence, draft: EventDraft) {
  const edit = { before: createTemplate(event), after: createTemplate(draft) };
  return {
    recurrence: { ...recurrence, template: applyEditToTemplate(recurrence.template, edit) },
    event,
    otherEvents: occurrences
      .filter(other => other.id !== event.id)
      .map(other => (isLaterOccurrence(other, event) ? applyEditToEvent(other, edit) : other)),
    keptEvents: [],
  };
}

function applyDate(series: EditedSeries, date: LocalDate, rule: RecurrenceRule): EditedSeries {
  const { recurrence, event, otherEvents } = series;
  const isWeekly = rule.freq === 'weekly' || recurrence.freq === 'weekly';
  const repeatBy = isWeekly ? recurrence.repeatBy : rule.repeatBy;
  // An event that shows no rule resumes the series from the date that it has been moved to.
  const ruleDate = recurrence.finalEventId === event.id ? event.occurrenceDate : event.date;
  if (date === ruleDate && repeatBy === recurrence.repeatBy) {
    return series;
  }
  const previousEvent = otherEvents.filter(other => !isLaterOccurrence(other, event)).at(-1);
  if (previousEvent && date <= previousEvent.date) {
    throw new SeriesEditError({ code: 'notAfterPreviousEvent', previousEvent });
  }
  return moveSeries(series, anchorRule({ ...recurrence, repeatBy }, date));
}

/** Ends the series by `lastDate`, and removes those of `lateEvents` that have no own data. */
function applyEnd(series: EditedSeries, lastDate: LocalDate, lateEvents: Occurrence[]) {
  const [keptEvents, removedEvents] = partition(lateEvents, hasOwnData);
  return {
    recurrence: endSeries(series.recurrence, lastDate, removedEvents),
    event: series.event,
    otherEvents: differenceBy(series.otherEvents, removedEvents, getEventId),
    keptEvents: [...series.keptEvents, ...keptEvents],
  };
}

function applyUntil(series: EditedSeries, until: LocalDate | null): EditedSeries {
  if (until === null || until >= (series.recurrence.until ?? MAX_DATE)) {
    return { ...series, recurrence: { ...series.recurrence, until } };
  }
  const lateEvents = series.otherEvents.filter(({ date }) => date > until);
  return applyEnd(series, until, lateEvents);
}

/** Applies the date and the rule of `draft`. A move alone adds no event. */
function applySchedule(series: EditedSeries, draft: Dated<EventDraft>, today: LocalDate) {
  const { recurrence, event, otherEvents } = series;
  const { date, recurrence: rule } = draft;
  if (rule === null) {
    const laterEvents = otherEvents.filter(other => isLaterOccurrence(other, event));
    const ended = applyEnd(series, date, laterEvents);
    return { ...ended, recurrence: { ...ended.recurrence, finalEventId: event.id } };
  }

  const moved = applyDate(series, date, rule);
  const isNewPattern = rule.freq !== recurrence.freq || rule.interval !== recurrence.interval;
  const isNewUntil = rule.until !== recurrence.until || recurrence.finalEventId === event.id;
  if (!isNewPattern && !isNewUntil) {
    return moved;
  }
  const restarted = isNewPattern ? changePattern(moved, rule) : moved;
  const edited = isNewUntil ? applyUntil(restarted, rule.until) : restarted;
  const extension = planExtension(
    { ...edited.recurrence, finalEventId: null },
    [edited.event, ...edited.otherEvents],
    isNewPattern ? getLaterDate(today, date) : today,
  );
  return { ...edited, ...extension };
}

/** Plans an "All future" edit: first the fields, then the date, the pattern and the end. */
export function planFutureEdit(
  series: Series,
  savedEvent: Occurrence,
  draft: Dated<EventDraft>,
  today: LocalDate,
): EventChangeSet {
  const edited = applySchedule(applyFields(series, savedEvent, draft), draft, today);
  const { event, otherEvents, keptEvents, ...changes } = edited;
  const savedEventsById = keyBy(series.occurrences, getEventId);
  return createChangeSet({
    ...changes,
    updatedEvents: [
      { ...event, ...toEventContent(draft) },
      ...otherEvents.filter(other => !isEqual(other, savedEventsById[other.id])),
    ],
    deletedEvents: differenceBy(series.occurrences, [event, ...otherEvents], getEventId),
    keptEvents: intersectionBy(otherEvents, keptEvents, getEventId),
  });
}
