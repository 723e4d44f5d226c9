import * as z from 'zod';

import type { Candidate } from '../../interfaces/AddressSearch';
import { normalizeSearchText } from '../search';
import { truncateText } from '../text';
import { splitAddress } from './addresses';
import {
  destinationFieldsSchema,
  MAX_DESTINATION_NAME_LENGTH,
  type DestinationFields,
} from './destination';

export type DestinationLocation = Pick<DestinationFields, 'address' | 'lat' | 'lng'>;

/** The Destination Editor's form values. */
export interface DestinationDraft extends DestinationFields {
  /** The query for which `address`, `lat` and `lng` were chosen. */
  locationQuery: string;
}

/** An `outdated` location was chosen for another query, and is not saved. */
type LocationStatus = 'none' | 'current' | 'outdated';

const NO_LOCATION: DestinationLocation = { address: null, lat: null, lng: null };
const EMPTY_FIELDS: DestinationFields = { name: '', query: '', ...NO_LOCATION };

export function createDestinationDraft({
  name,
  query,
  address,
  lat,
  lng,
}: DestinationFields = EMPTY_FIELDS): DestinationDraft {
  return { name, query, address, lat, lng, locationQuery: query };
}

export function getLocationStatus(draft: DestinationDraft): LocationStatus {
  if (draft.address === null && draft.lat === null) {
    return 'none';
  }
  const isSameQuery =
    normalizeSearchText(draft.query).trim() === normalizeSearchText(draft.locationQuery).trim();
  return isSameQuery ? 'current' : 'outdated';
}

export function clearLocation(draft: DestinationDraft): DestinationDraft {
  return { ...draft, ...NO_LOCATION };
}

/** Makes the draft's location apply to its present query. */
export function confirmLocation(draft: DestinationDraft): DestinationDraft {
  return { ...draft, locationQuery: draft.query };
}

function getDefaultName(address: string | null, query: string): string {
  const name = address === null ? query.trim() : splitAddress(address).placeName;
  return truncateText(name, MAX_DESTINATION_NAME_LENGTH);
}

/** A name that only repeats the chosen address follows it; one that the user wrote is kept. */
function hasCustomName({ name, address }: DestinationDraft): boolean {
  return name.trim() !== '' && name !== getDefaultName(address, '');
}

export function applyCandidate(draft: DestinationDraft, candidate: Candidate): DestinationDraft {
  const name = hasCustomName(draft) ? draft.name : getDefaultName(candidate.address, draft.query);
  return confirmLocation({ ...draft, ...candidate, name });
}

/** Completes `typedField` from an earlier destination. */
export function applySuggestion(
  draft: DestinationDraft,
  suggestion: DestinationFields,
  typedField: 'name' | 'query',
): DestinationDraft {
  const name = typedField === 'query' && hasCustomName(draft) ? draft.name : suggestion.name;
  return createDestinationDraft({ ...suggestion, name });
}

/** Copies the name into a blank query, so that a place need not be typed twice. */
export function fillBlankQuery(draft: DestinationDraft): DestinationDraft {
  return draft.query.trim() === '' ? { ...draft, query: draft.name } : draft;
}

function toDestinationFields(draft: DestinationDraft): DestinationFields {
  const { locationQuery, ...fields } =
    getLocationStatus(draft) === 'outdated' ? clearLocation(draft) : draft;
  return { ...fields, name: fields.name.trim() || getDefaultName(fields.address, fields.query) };
}

export const destinationDraftSchema = z
  .transform(toDestinationFields)
  .pipe(destinationFieldsSchema);
