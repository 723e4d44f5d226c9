export interface Candidate {
  address: string;
  lat: number;
  lng: number;
}

export interface AddressSearch {
  /** Resolves with at most 5 candidates. Rejects when offline, timed out or refused. */
  search(query: string): Promise<Candidate[]>;
}
