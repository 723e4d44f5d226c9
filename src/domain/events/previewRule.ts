import { differenceBy, unionBy } from 'es-toolkit';

import type { LocalDate } from '../dates';
import { createId } from '../ids';
import {
  anchorRule,
  findNextRuleDate,
  type AnchoredRule,
  type RecurrenceRule,
} from '../recurrence/rule';
import type { SavedEvent } from '../recurrence/series';
import { SeriesEditError, type SeriesEditFailure } from '../recurrence/SeriesEditError';
import type { EventDates } from './eventDates';
import { createEmptyDraft, type EventDetails } from './eventDraft';
import { planEventSave } from './planEventSave';

export type RuleFailure = SeriesEditFailure | { code: 'untilBeforeDate' };

type RulePreview =
  { laterDates: LocalDate[]; failure?: never } | { laterDates?: never; failure: RuleFailure };

/** An unchanged `until` is valid: it follows a new date, and a kept event can lie past it. */
export function isUntilBeforeDate(
  savedRule: RecurrenceRule | null,
  { until }: RecurrenceRule,
  date: LocalDate,
): boolean {
  return until !== null && until < date && until !== savedRule?.until;
}

/** Whether the event is still going on when `rule` starts the next one. */
export function isLongerThanPeriod({ date, endDate }: EventDates, rule: RecurrenceRule): boolean {
  return endDate !== null && endDate >= findNextRuleDate(anchorRule(rule, date), date);
}

/** A series keeps its day until the date, the frequency or `repeatBy` is edited. */
export function anchorEditedRule(
  saved: Pick<EventDetails, 'date' | 'recurrence'> | null,
  rule: RecurrenceRule,
  date: LocalDate,
): AnchoredRule {
  const savedRule = saved?.date === date ? saved.recurrence : null;
  const isDayKept = savedRule?.freq === rule.freq && savedRule.repeatBy === rule.repeatBy;
  return isDayKept ? { ...savedRule, ...rule } : anchorRule(rule, date);
}

/** Lists the dates of the events that follow an event once it is saved with `rule` on `date`. */
export function previewRule(
  saved: SavedEvent | null,
  rule: RecurrenceRule,
  date: LocalDate,
  today: LocalDate,
): RulePreview {
  if (isUntilBeforeDate(saved?.series?.recurrence ?? null, rule, date)) {
    return { failure: { code: 'untilBeforeDate' } };
  }
  const eventId = saved?.event.id ?? createId();
  // No other field of the draft affects the dates.
  const draft = { ...createEmptyDraft('want', date), recurrence: rule };
  try {
    const changeSet = planEventSave(saved, { eventId, draft, scope: 'allFuture' }, today);
    const remainingEvents = differenceBy(
      saved?.series?.occurrences ?? [],
      changeSet.deletedEvents,
      event => event.id,
    );
    const writtenEvents = [...changeSet.updatedEvents, ...changeSet.createdEvents];
    const dates = unionBy(writtenEvents, remainingEvents, event => event.id).flatMap(
      event => event.date ?? [],
    );
    return { laterDates: dates.filter(eventDate => eventDate > date).sort() };
  } catch (error) {
    if (error instanceof SeriesEditError) {
      return { failure: error.failure };
    }
    throw error;
  }
}
