import { sortBy, uniqBy } from 'es-toolkit';

import type { CalendarEntry } from './calendarEntry';
import {
  formatWallDateTime,
  getWallDate,
  roundToMidnight,
  UTC_ZONE_ID,
  type CalendarTime,
} from './calendarTime';
import { expandRule, type ExpansionContext } from './expandRule';
import type { ZoneConverter } from './timeZones';

export interface OverrideEntry extends CalendarEntry {
  recurrenceId: CalendarTime;
}

export interface EntryOccurrence {
  /** The source of the content, the duration and the status. */
  entry: CalendarEntry;
  start: CalendarTime;
  /** The start before any override, which identifies the occurrence. */
  originalStart: CalendarTime;
}

interface EntryExpansion {
  occurrences: EntryOccurrence[];
  /** Whether a rule continues after the last date of the expansion. */
  isLimited: boolean;
}

export function isOverride(entry: CalendarEntry): entry is OverrideEntry {
  return entry.recurrenceId !== null;
}

/** Gives each start the content and the shift of the latest THISANDFUTURE override before it. */
function applyFutureOverrides(
  entry: CalendarEntry,
  starts: readonly CalendarTime[],
  overrides: readonly OverrideEntry[],
  convertZone: ZoneConverter,
): EntryOccurrence[] {
  const toWallMs = (time: CalendarTime) => convertZone(time, entry.start.zoneId);
  const futureOverrides = sortBy(
    overrides.filter(override => override.appliesToFuture),
    [override => -toWallMs(override.recurrenceId)],
  );
  return starts.map(start => {
    const override = futureOverrides.find(
      ({ recurrenceId }) => toWallMs(recurrenceId) < toWallMs(start),
    );
    if (!override) {
      return { entry, start, originalStart: start };
    }
    const wallMs = override.start.wallMs + toWallMs(start) - toWallMs(override.recurrenceId);
    return { entry: override, start: { ...override.start, wallMs }, originalStart: start };
  });
}

/** Lists the occurrences of `entry`, without those that it excludes or that `overrides` replace. */
export async function expandEntry(
  entry: CalendarEntry,
  overrides: readonly OverrideEntry[],
  context: ExpansionContext,
): Promise<EntryExpansion> {
  const { start, recurrenceId } = entry;
  if (recurrenceId) {
    return { occurrences: [{ entry, start, originalStart: recurrenceId }], isLimited: false };
  }

  /** Times in different zones have the same key when they are the same instant. */
  function getTimeKey(time: CalendarTime): string {
    if (start.isAllDay && start.zoneId !== UTC_ZONE_ID && time.zoneId === UTC_ZONE_ID) {
      // A UTC time identifies an all-day occurrence by its midnight in the author's zone.
      return getWallDate(roundToMidnight(time.wallMs));
    }
    return time.isAllDay || start.isAllDay
      ? getWallDate(time.wallMs)
      : formatWallDateTime(context.zones.convertZone(time, start.zoneId));
  }

  const replacedStarts = overrides.map(override => override.recurrenceId);
  const excludedKeys = new Set([...entry.excludedStarts, ...replacedStarts].map(getTimeKey));
  // An exclusion without a time applies to the whole day.
  const isIncluded = (time: CalendarTime) =>
    !excludedKeys.has(getTimeKey(time)) && !excludedKeys.has(getWallDate(time.wallMs));

  context.budget.consumeIterations(entry.additionalStarts.length);
  let starts = uniqBy([start, ...entry.additionalStarts].filter(isIncluded), getTimeKey);
  let isLimited = false;
  for (const rule of entry.rules) {
    const expansion = await expandRule(rule, start, context);
    starts = uniqBy([...starts, ...expansion.starts.filter(isIncluded)], getTimeKey);
    isLimited ||= expansion.isLimited;
  }
  const occurrences = applyFutureOverrides(entry, starts, overrides, context.zones.convertZone);
  return { occurrences, isLimited };
}
