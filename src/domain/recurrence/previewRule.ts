import type { LocalDate } from '../dates';
import { toEventDraft } from '../events/eventDraft';
import { isRuleChanged } from './classifyEdit';
import { planFutureEdit } from './planFutureEdit';
import { previewOccurrenceDates, type RecurrenceRule } from './rule';
import { TooManyOccurrencesError, type SavedEvent } from './series';

type RuleErrorCode = 'untilBeforeDate' | 'tooManyOccurrences';

/** Returns the reason why a series with `rule` cannot start on `date`, or null. */
export function findSeriesStartError(
  rule: RecurrenceRule | null,
  date: LocalDate,
  today: LocalDate,
): RuleErrorCode | null {
  if (rule === null) {
    return null;
  }
  if (rule.until !== null && rule.until < date) {
    return 'untilBeforeDate';
  }
  return previewOccurrenceDates(rule, date, today) === null ? 'tooManyOccurrences' : null;
}

/** A rule equal to `savedRule` is always valid: a kept or moved occurrence can lie past `until`. */
export function findRuleEditError(
  savedRule: RecurrenceRule | null,
  rule: RecurrenceRule | null,
  date: LocalDate,
  today: LocalDate,
): RuleErrorCode | null {
  const isEdited = savedRule === null || isRuleChanged(savedRule, rule);
  return isEdited ? findSeriesStartError(rule, date, today) : null;
}

/**
 * Returns the dates of the events that follow an event once it is saved with `rule` on `date`, or
 * null when there are too many. An existing series keeps its start date and its exceptions.
 */
export function previewLaterDates(
  saved: SavedEvent | null,
  rule: RecurrenceRule,
  date: LocalDate,
  today: LocalDate,
): LocalDate[] | null {
  if (!saved?.series) {
    return previewOccurrenceDates(rule, date, today);
  }
  const draft = toEventDraft({ ...saved.event, date, genre: null, recurrence: rule });
  try {
    const changeSet = planFutureEdit(saved.series, saved.event, draft, today);
    return [...changeSet.updatedEvents, ...changeSet.createdEvents]
      .filter(event => event.id !== saved.event.id)
      .map(event => event.date)
      .sort();
  } catch (error) {
    if (error instanceof TooManyOccurrencesError) {
      return null;
    }
    throw error;
  }
}
