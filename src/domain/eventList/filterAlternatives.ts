import type { TagUsage } from '../tags/tag';
import {
  hasChipConditions,
  NO_CHIP_CONDITIONS,
  suggestFilterTags,
  type EventFilter,
} from './eventListing';

/** A filter to offer when a similar one matches no event. */
export type FilterAlternative = { filter: EventFilter } & (
  { kind: 'otherList' } | { kind: 'searchOnly' } | { kind: 'tag'; tagName: string }
);

export type MatchingAlternative = FilterAlternative & { eventCount: number };

/** Returns no filter when `filter` covers both lists. */
function listOtherListFilters(filter: EventFilter): EventFilter[] {
  return filter.list === null
    ? []
    : [{ ...filter, list: filter.list === 'went' ? 'want' : 'went' }];
}

export function listFilterAlternatives(
  filter: EventFilter,
  tags: readonly TagUsage[],
): FilterAlternative[] {
  const alternatives: FilterAlternative[] = [];
  for (const otherListFilter of listOtherListFilters(filter)) {
    alternatives.push({ kind: 'otherList', filter: otherListFilter });
  }
  if (filter.search !== null && hasChipConditions(filter)) {
    alternatives.push({ kind: 'searchOnly', filter: { ...filter, ...NO_CHIP_CONDITIONS } });
  }
  for (const tag of suggestFilterTags(tags, filter)) {
    const tagFilter = { ...filter, search: null, tagIds: [...filter.tagIds, tag.id] };
    for (const listFilter of [tagFilter, ...listOtherListFilters(tagFilter)]) {
      alternatives.push({ kind: 'tag', tagName: tag.name, filter: listFilter });
    }
  }
  return alternatives;
}
