import { uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { latitudeSchema, longitudeSchema } from '../domain/route/coordinates';
import type { AddressSearch, Candidate } from '../interfaces/AddressSearch';
import type { BaseUrlProvider } from '../interfaces/AppDependencies';
import { createServiceClient, type RequestTiming } from './createServiceClient';

interface NominatimOptions {
  getBaseUrl: BaseUrlProvider;
  /** Returns the BCP 47 tag of the language in which addresses are written. */
  getLanguageTag: () => string;
  timing?: RequestTiming;
}

const MAX_CANDIDATE_COUNT = 5;

const decimalStringSchema = z.string().trim().min(1).transform(Number);

const placesSchema = z.array(
  z.object({
    display_name: z.string().trim().min(1),
    lat: decimalStringSchema.pipe(latitudeSchema),
    lon: decimalStringSchema.pipe(longitudeSchema),
  }),
);

function toCandidates(places: z.infer<typeof placesSchema>): Candidate[] {
  const candidates = places.map(place => ({
    address: place.display_name,
    lat: place.lat,
    lng: place.lon,
  }));
  // Map objects such as the platforms of a station share an address; the first is ranked highest.
  return uniqBy(candidates, candidate => candidate.address).slice(0, MAX_CANDIDATE_COUNT);
}

/** Usage policy: https://operations.osmfoundation.org/policies/nominatim/ */
export function createNominatimAddressSearch({
  getBaseUrl,
  getLanguageTag,
  timing,
}: NominatimOptions): AddressSearch {
  const fetchPlaces = createServiceClient({ statuses: [200], bodySchema: placesSchema }, timing);

  return {
    async search(query) {
      const parameters = [
        `q=${encodeURIComponent(query)}`,
        'format=jsonv2',
        `limit=${MAX_CANDIDATE_COUNT}`,
        // Android sends no Accept-Language header.
        `accept-language=${encodeURIComponent(getLanguageTag())}`,
      ];
      const url = `${await getBaseUrl()}/search?${parameters.join('&')}`;
      return toCandidates(await fetchPlaces(url));
    },
  };
}
