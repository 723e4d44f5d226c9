import { millisecondsInDay } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';

import type { CalendarEntry } from './calendarEntry';
import { roundToMidnight, UTC_ZONE_ID, type CalendarTime } from './calendarTime';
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

/** Returns the one occurrence of an entry that needs no expansion, and null for any other entry. */
export function getSingleOccurrence(
  entry: CalendarEntry,
  overrides: readonly OverrideEntry[],
): EntryOccurrence | null {
  const { start, recurrenceId, rules, additionalStarts, excludedStarts } = entry;
  const modifierCount =
    rules.length + additionalStarts.length + excludedStarts.length + overrides.length;
  return recurrenceId || modifierCount === 0
    ? { entry, start, originalStart: recurrenceId ?? start }
    : null;
}

/** A string, so that it differs from the key of a time at midnight. */
function getDayKey(wallMs: number): string {
  return String(Math.floor(wallMs / millisecondsInDay));
}

/** Lists the occurrences of `entry`, without those that it excludes or that `overrides` replace. */
export async function expandEntry(
  entry: CalendarEntry,
  overrides: readonly OverrideEntry[],
  context: ExpansionContext,
): Promise<EntryExpansion> {
  const { start, additionalStarts, excludedStarts } = entry;
  const { budget, zones } = context;
  budget.consumeIterations(additionalStarts.length);

  /** Times in different zones have the same key when they are the same instant. */
  function getTimeKey(time: CalendarTime): string | number {
    if (start.isAllDay && start.zoneId !== UTC_ZONE_ID && time.zoneId === UTC_ZONE_ID) {
      // A UTC time identifies an all-day occurrence by its midnight in the author's zone.
      return getDayKey(roundToMidnight(time.wallMs));
    }
    return time.isAllDay || start.isAllDay
      ? getDayKey(time.wallMs)
      : zones.convertZone(time, start.zoneId);
  }

  const replacedStarts = overrides.map(override => override.recurrenceId);
  const excludedKeys = new Set([...excludedStarts, ...replacedStarts].map(getTimeKey));
  const startsByKey = new Map<string | number, CalendarTime>();

  function addStart(time: CalendarTime): void {
    const key = getTimeKey(time);
    // An exclusion without a time applies to the whole day.
    const isExcluded = excludedKeys.has(key) || excludedKeys.has(getDayKey(time.wallMs));
    if (!isExcluded && !startsByKey.has(key)) {
      startsByKey.set(key, time);
    }
  }

  [start, ...additionalStarts].forEach(addStart);
  let isLimited = false;
  for (const rule of entry.rules) {
    const expansion = await expandRule(rule, start, context);
    expansion.starts.forEach(addStart);
    isLimited ||= expansion.isLimited;
  }
  const starts = [...startsByKey.values()];
  return {
    occurrences: applyFutureOverrides(entry, starts, overrides, zones.convertZone),
    isLimited,
  };
}
