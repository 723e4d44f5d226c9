import { groupBy, partition, uniq } from 'es-toolkit';

import { MAX_DATE } from '../dates';
import { createTextMatcher } from '../search';
import type { ImportCandidate } from './candidate';

const SECTION_KEYS = ['new', 'changed', 'repeating'] as const;

export type SectionKey = (typeof SECTION_KEYS)[number];

/** One candidate, or the dates of one repeating entry in ascending order. */
export type PreviewRow = readonly [ImportCandidate, ...ImportCandidate[]];

export interface PreviewSection {
  key: SectionKey;
  rows: PreviewRow[];
}

function getSectionKey({ update, repeat }: ImportCandidate): SectionKey {
  if (update) {
    return 'changed';
  }
  return repeat ? 'repeating' : 'new';
}

export function getRowKey({ key, repeat }: ImportCandidate): string {
  return repeat?.key ?? key;
}

/** A number, which compares faster than a string. An all-day event precedes the others of its day. */
function getSortKey({ content: { date, startTime } }: ImportCandidate): number {
  return startTime
    ? Date.parse(`${date ?? MAX_DATE}T${startTime}:01Z`)
    : Date.parse(date ?? MAX_DATE);
}

/** Want precedes Went, and each starts with the date that is nearest to today. */
function createRows(candidates: readonly ImportCandidate[]): PreviewRow[] {
  const sortedEntries = candidates
    .map(candidate => ({ candidate, sortKey: getSortKey(candidate) }))
    .sort((first, second) => first.sortKey - second.sortKey);
  const rowsByKey = new Map<string, [...PreviewRow]>();
  for (const { candidate } of sortedEntries) {
    const row = rowsByKey.get(getRowKey(candidate));
    if (row) {
      row.push(candidate);
    } else {
      rowsByKey.set(getRowKey(candidate), [candidate]);
    }
  }
  const [wantRows, wentRows] = partition(
    [...rowsByKey.values()],
    ([candidate]) => candidate.content.list === 'want',
  );
  return [...wantRows, ...wentRows.reverse()];
}

/** Omits empty sections. */
export function createPreviewSections(candidates: readonly ImportCandidate[]): PreviewSection[] {
  const candidatesBySection = groupBy(candidates, getSectionKey);
  return SECTION_KEYS.filter(key => key in candidatesBySection).map(key => ({
    key,
    rows: createRows(candidatesBySection[key]),
  }));
}

/** A repeating entry has no year, because selecting its row selects the dates of every year. */
function getSearchText({ content, repeat }: ImportCandidate): string {
  const destinationNames = content.destinations.map(destination => destination.name);
  const year = repeat ? '' : content.date?.slice(0, 4);
  return [content.title, ...destinationNames, ...content.tagNames, year].join('\n');
}

/** Keeps the rows in which a title, a destination, a tag or the year matches `searchText`. */
export function filterPreviewSections(
  sections: readonly PreviewSection[],
  searchText: string,
): readonly PreviewSection[] {
  if (searchText.trim() === '') {
    return sections;
  }
  const matchesSearch = createTextMatcher(searchText);
  return sections
    .map(({ key, rows }) => ({
      key,
      rows: rows.filter(row => uniq(row.map(getSearchText)).some(matchesSearch)),
    }))
    .filter(section => section.rows.length > 0);
}
