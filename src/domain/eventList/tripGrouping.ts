import type { EventFilter } from './eventListing';

/**
 * Whether a trip's card stands for its activities. Under a search or a genre or tag filter, each
 * matching event has its own card and its own totals instead.
 */
export function isGroupedByTrip({ search, genreId, tagIds }: EventFilter): boolean {
  return search === null && genreId === null && tagIds.length === 0;
}
