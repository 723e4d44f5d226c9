import { differenceBy, partition, sortBy, uniq, uniqBy } from 'es-toolkit';

import { countDaysBetween, MAX_DATE } from '../dates';
import { alignDateToRule, anchorRule, getPeriodOffset, type RecurrenceRule } from './rule';
import {
  clearPeriodFrom,
  hasOwnData,
  isFollowingRule,
  isLaterOccurrence,
  listDeletedDates,
  listOccurrenceDates,
  type EditedSeries,
  type Occurrence,
} from './series';

/** Anchors `pattern` in the edited event's period, with the day that the series already uses. */
function anchorPattern({ recurrence, event }: EditedSeries, pattern: RecurrenceRule) {
  const ruleDate = alignDateToRule(recurrence, event.date);
  const isRuleDateKept =
    pattern.freq === recurrence.freq && getPeriodOffset(recurrence, event.date) >= 0;
  const rule = anchorRule(pattern, isRuleDateKept ? ruleDate : event.date);
  const isDayKept = recurrence.freq !== 'weekly' && rule.startDate === ruleDate;
  return { ...rule, dayOfMonth: isDayKept ? recurrence.dayOfMonth : rule.dayOfMonth };
}

/** Starts a new frequency or interval at the edited event. No event changes its date. */
export function changePattern(series: EditedSeries, pattern: RecurrenceRule): EditedSeries {
  const { recurrence, event, otherEvents } = series;
  const rule = anchorPattern(series, { ...pattern, until: recurrence.until });
  const getOffset = ({ date }: Occurrence) => getPeriodOffset(rule, date);

  function assignPeriod(occurrence: Occurrence) {
    const { date } = occurrence;
    const occurrenceDate = isFollowingRule(occurrence) ? date : alignDateToRule(rule, date);
    return { ...occurrence, occurrenceDate };
  }

  const [laterEvents, earlierEvents] = partition(otherEvents, other =>
    isLaterOccurrence(other, event),
  );
  // Of several events in a period, one with own data fills it, or else the nearest to its date.
  const candidates = sortBy(
    laterEvents.filter(other => getOffset(other) > 0 && getOffset(other) % rule.interval === 0),
    [
      other => (hasOwnData(other) ? 0 : 1),
      ({ date }) => Math.abs(countDaysBetween(date, alignDateToRule(rule, date))),
    ],
  );
  const fillingEvents = uniqBy(candidates, getOffset).map(assignPeriod);
  const keptEvents = differenceBy(laterEvents, fillingEvents, other => other.id)
    .filter(hasOwnData)
    .map(other => ({ ...other, occurrenceDate: null }));
  const firstEvent = assignPeriod(event);
  // The date that the user moved an event away from does not return.
  const vacatedDates = listOccurrenceDates(otherEvents.filter(other => !isFollowingRule(other)));
  const excludedDates =
    rule.freq === recurrence.freq
      ? [...listDeletedDates(recurrence), ...vacatedDates].map(date => alignDateToRule(rule, date))
      : [...recurrence.excludedDates, ...vacatedDates];
  return {
    recurrence: {
      ...recurrence,
      ...rule,
      lastGeneratedDate: rule.startDate,
      excludedDates: uniq(excludedDates).filter(date => date <= MAX_DATE),
    },
    event: firstEvent,
    otherEvents: [
      ...earlierEvents.map(other => clearPeriodFrom(other, firstEvent.occurrenceDate)),
      ...fillingEvents,
      ...keptEvents,
    ],
    keptEvents: [...series.keptEvents, ...keptEvents],
  };
}
