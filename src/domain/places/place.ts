import { sumBy } from 'es-toolkit';

import type { Coordinates } from '../../interfaces/RoutePlanner';
import type { LocalDate } from '../dates';
import type { EventSummary } from '../eventList/eventListing';

/** Destinations with one normalized name are one place, unless their addresses differ. */
export interface PlaceKey {
  normalizedName: string;
  address: string | null;
}

export type VisitImage = Pick<EventSummary, 'thumbnailUri' | 'genreIconKey'>;

/** A Went event that has the place among its destinations. */
export type Visit = VisitImage & Pick<EventSummary, 'id' | 'title' | 'date' | 'endDate'>;

/** Its thumbnail and its genre are each those of the latest visit that has one. */
export interface Place extends VisitImage {
  key: PlaceKey;
  name: string;
  coordinates: Coordinates | null;
  visitCount: number;
  lastVisitDate: LocalDate;
  /** Whether another place of the period has the same normalized name. */
  isNameAmbiguous: boolean;
}

export type LocatedPlace = Place & { coordinates: Coordinates };

export function hasCoordinates(place: Place): place is LocatedPlace {
  return place.coordinates !== null;
}

export function getPlaceId({ key }: Place): string {
  return JSON.stringify([key.normalizedName, key.address]);
}

export function countVisits(places: readonly Place[]): number {
  return sumBy(places, place => place.visitCount);
}
