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

type DestinationLocation = Pick<DestinationFields, 'address' | 'lat' | 'lng'>;

/** The Destination Editor's form values. */
export interface DestinationDraft extends DestinationFields {
  /** The query for which `address`, `lat` and `lng` were chosen. */
  locationQuery: string;
  /** A `name` that equals this came from the address or the query, and follows a new address. */
  automaticName: string;
  /** A `query` that equals this was copied from the name, and follows a corrected name. */
  automaticQuery: string;
}

/** An `outdated` location was chosen for another query, and is not saved. */
type LocationStatus = 'none' | 'current' | 'outdated';

const NO_LOCATION: DestinationLocation = { address: null, lat: null, lng: null };
const EMPTY_FIELDS: DestinationFields = { name: '', query: '', ...NO_LOCATION };

function getAutomaticName(address: string | null, query: string): string {
  const name = address === null ? query.trim() : splitAddress(address).placeName;
  return truncateText(name, MAX_DESTINATION_NAME_LENGTH);
}

export function createDestinationDraft({
  name,
  query,
  address,
  lat,
  lng,
}: DestinationFields = EMPTY_FIELDS): DestinationDraft {
  return {
    name,
    query,
    address,
    lat,
    lng,
    locationQuery: query,
    automaticName: getAutomaticName(address, query),
    automaticQuery: '',
  };
}

export function getLocationStatus(draft: DestinationDraft): LocationStatus {
  if (draft.address === null && draft.lat === null) {
    return 'none';
  }
  const isSameQuery =
    normalizeSearchText(draft.query).trim() === normalizeSearchText(draft.locationQuery).trim();
  return isSameQuery ? 'current' : 'outdated';
}

function hasCustomName({ name, automaticName }: DestinationDraft): boolean {
  return name.trim() !== '' && name !== automaticName;
}

function hasCustomQuery({ query, automaticQuery }: DestinationDraft): boolean {
  return query.trim() !== '' && query !== automaticQuery;
}

/** Also clears the location's automatic name, unless no query remains to replace it. */
export function clearLocation(draft: DestinationDraft): DestinationDraft {
  const keepsName = hasCustomName(draft) || draft.query.trim() === '';
  return { ...draft, ...NO_LOCATION, name: keepsName ? draft.name : '' };
}

/** Makes the draft's location apply to its present query. */
export function confirmLocation(draft: DestinationDraft): DestinationDraft {
  return { ...draft, locationQuery: draft.query };
}

export function applyCandidate(draft: DestinationDraft, candidate: Candidate): DestinationDraft {
  const automaticName = getAutomaticName(candidate.address, draft.query);
  const name = hasCustomName(draft) ? draft.name : automaticName;
  return confirmLocation({ ...draft, ...candidate, name, automaticName });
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

/** Lets a search use the name, so that a place need not be typed twice. A typed query is kept. */
export function copyNameToQuery(draft: DestinationDraft): DestinationDraft {
  if (hasCustomQuery(draft) || draft.name.trim() === '') {
    return draft;
  }
  return { ...draft, query: draft.name, automaticQuery: draft.name };
}

function toDestinationFields(draft: DestinationDraft): DestinationFields {
  const status = getLocationStatus(draft);
  const { locationQuery, automaticName, automaticQuery, ...fields } =
    status === 'outdated' ? clearLocation(draft) : draft;
  return {
    ...fields,
    name: fields.name.trim() || getAutomaticName(fields.address, fields.query),
    // Without a location the query is shown as the address, which a copy of the name is not.
    query: status === 'current' || hasCustomQuery(draft) ? fields.query : '',
  };
}

export const destinationDraftSchema = z
  .transform(toDestinationFields)
  .pipe(destinationFieldsSchema);
