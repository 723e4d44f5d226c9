import { partition } from 'es-toolkit';

import { normalizeSearchText } from '../../src/domain/search';
import { ServiceError } from '../../src/domain/ServiceError';
import type { AddressSearch, Candidate } from '../../src/interfaces/AddressSearch';
import { KNOWN_PLACES } from './knownPlaces';

/** A query that contains this word has no candidates. */
export const NO_MATCH_QUERY = 'nowhere';

/** Returns the places that contain every word of `term`; those that start with it come first. */
function findKnownPlaces(term: string): Candidate[] {
  const words = term.split(/[\s,]+/);
  const matches = KNOWN_PLACES.filter(({ address }) =>
    words.every(word => normalizeSearchText(address).includes(word)),
  );
  return partition(matches, ({ address }) => normalizeSearchText(address).startsWith(term)).flat();
}

function generateCandidates(query: string): Candidate[] {
  return [
    { address: `${query}, Shibuya, Tokyo, Japan`, lat: 35.6618, lng: 139.7041 },
    { address: `${query}, Shinjuku, Tokyo, Japan`, lat: 35.6938, lng: 139.7034 },
    { address: `${query}, Naka, Yokohama, Japan`, lat: 35.4447, lng: 139.6422 },
  ];
}

export class FakeAddressSearch implements AddressSearch {
  readonly queries: string[] = [];
  isOffline: boolean;
  isBusy = false;

  constructor({ isOffline = false } = {}) {
    this.isOffline = isOffline;
  }

  async search(query: string): Promise<Candidate[]> {
    this.queries.push(query);
    if (this.isOffline) {
      throw new Error('address search failed because isOffline is true');
    }
    if (this.isBusy) {
      throw new ServiceError('busy', 'address search failed because isBusy is true');
    }
    const term = normalizeSearchText(query);
    if (term.includes(NO_MATCH_QUERY)) {
      return [];
    }
    const knownPlaces = findKnownPlaces(term);
    return knownPlaces.length > 0 ? knownPlaces.slice(0, 5) : generateCandidates(query);
  }
}
