import { maxBy, partition } from 'es-toolkit';

import type { ImportRepeat } from '../import/candidate';
import { mapInBatches } from '../import/mapInBatches';
import type { CalendarEntry } from './calendarEntry';
import { UTC_ZONE_ID } from './calendarTime';
import { isOverride, type OverrideEntry } from './expandEntry';
import type { ZoneConverter } from './timeZones';

/** An entry, with what the other entries of its UID say about it. */
export interface GroupedEntry {
  entry: CalendarEntry;
  overrides: OverrideEntry[];
  hasUniqueUid: boolean;
  /** Whether the file has a revision with a higher SEQUENCE. */
  isSuperseded: boolean;
  isSeriesCancelled: boolean;
  repeat: ImportRepeat | undefined;
}

function splitIntoGroups<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Item[][] {
  const groupsByKey = new Map<unknown, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key) ?? [];
    group.push(item);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

function selectLatestRevisions<Entry extends CalendarEntry>(revisions: Entry[]): Entry[] {
  const maxSequence = maxBy(revisions, entry => entry.sequence)?.sequence;
  return revisions.filter(entry => entry.sequence === maxSequence);
}

function createRepeat(entry: CalendarEntry): ImportRepeat | undefined {
  const { uid, start, content, rules, additionalStarts } = entry;
  if (rules.length === 0 && additionalStarts.length === 0) {
    return undefined;
  }
  return {
    key: JSON.stringify([uid, start.wallMs, content.title]),
    title: content.title,
    isOpenEnded: rules.some(rule => !rule.isFinite()),
  };
}

/** Most entries have no revision or override, and need none of the comparisons. */
function createLoneEntry(entry: CalendarEntry): GroupedEntry {
  return {
    entry,
    overrides: [],
    hasUniqueUid: entry.uid !== '',
    isSuperseded: false,
    isSeriesCancelled: false,
    repeat: createRepeat(entry),
  };
}

function resolveUidGroup(entries: CalendarEntry[], convertZone: ZoneConverter): GroupedEntry[] {
  const onlyEntry = entries.length === 1 ? entries[0] : undefined;
  if (onlyEntry) {
    return [createLoneEntry(onlyEntry)];
  }
  const [overrideRevisions, baseRevisions] = partition(entries, isOverride);
  const baseEntries = selectLatestRevisions(baseRevisions);
  const overrides = splitIntoGroups(overrideRevisions, ({ recurrenceId }) =>
    convertZone(recurrenceId, UTC_ZONE_ID),
  ).flatMap(selectLatestRevisions);
  const currentEntries = new Set([...baseEntries, ...overrides]);
  const series = baseEntries.length === 1 ? baseEntries[0] : undefined;

  return entries.map(entry => ({
    entry,
    overrides,
    hasUniqueUid: entry.uid !== '' && baseEntries.length <= 1,
    isSuperseded: !currentEntries.has(entry),
    isSeriesCancelled: series?.isCancelled ?? false,
    repeat: createRepeat(series ?? entry),
  }));
}

/** An entry without a UID is related to no other. */
export async function groupEntries(
  entries: readonly CalendarEntry[],
  convertZone: ZoneConverter,
): Promise<GroupedEntry[]> {
  const uidGroups = splitIntoGroups(entries, entry => entry.uid || entry);
  return (await mapInBatches(uidGroups, group => resolveUidGroup(group, convertZone))).flat();
}
