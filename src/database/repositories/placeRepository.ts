import { sql, type SqlBool } from 'kysely';

import type { LocalDate } from '../../domain/dates';
import type { InsightsPeriod } from '../../domain/insights/insights';
import type { Place, PlaceKey, Visit } from '../../domain/places/place';
import { COVER_THUMBNAIL_URI } from '../eventColumns';
import { selectWentEvents } from '../periodSelection';
import type { Database } from '../schema';

/**
 * With `destination.searchText`, this identifies a place. A destination without an address takes
 * the one that is saved under its name, if there is only one. Each aggregate is one index lookup.
 */
const PLACE_ADDRESS = sql<string | null>`coalesce(destination.address, (
  SELECT min(address) FROM destination AS other WHERE other.searchText = destination.searchText
  INTERSECT
  SELECT max(address) FROM destination AS other WHERE other.searchText = destination.searchText
))`;

/** An event can list a place twice. */
const VISIT_COUNT = sql<number>`count(DISTINCT event.creationIndex)`;

function selectPlaceVisits(database: Database, period: InsightsPeriod, key: PlaceKey) {
  return selectWentEvents(database, period)
    .innerJoin('destination', 'eventId', 'event.id')
    .where('destination.searchText', '=', key.normalizedName)
    .where(sql<SqlBool>`${PLACE_ADDRESS} IS ${key.address}`);
}

/**
 * Matches the event with `eventId` and those before it in date order. The unary plus excludes the
 * date indexes, through which SQLite would read every earlier event.
 */
function buildUpToEventCondition(eventId: string) {
  return sql<SqlBool>`(+event.date, event.timeKey, event.creationIndex) <= (
    SELECT date, timeKey, creationIndex FROM event WHERE id = ${eventId}
  )`;
}

/** Lists the places of the Went events in `period`, the most visited first, then the latest. */
export async function listPlaces(database: Database, period: InsightsPeriod): Promise<Place[]> {
  // The 10-character date prefix makes max() select the latest value that is not NULL.
  const events = selectWentEvents(database, period).select([
    'id',
    'creationIndex',
    'date',
    sql`date || ${COVER_THUMBNAIL_URI}`.as('datedThumbnailUri'),
    sql`date || genreId`.as('datedGenreId'),
  ]);
  // Materialized, so that an event's cover is read once for all its destinations.
  const places = database
    .with(
      cte => cte('wentEvent').materialized(),
      () => events,
    )
    .selectFrom('wentEvent as event')
    .crossJoin('destination')
    .whereRef('eventId', '=', 'event.id')
    .select([
      'destination.searchText as normalizedName',
      PLACE_ADDRESS.as('placeAddress'),
      VISIT_COUNT.as('visitCount'),
      sql<string>`min(name)`.as('name'),
      sql<LocalDate>`max(date)`.as('lastVisitDate'),
      sql<string | null>`min(destination.id) FILTER (WHERE lat IS NOT NULL)`.as('locatedId'),
      sql<string | null>`substr(max(datedThumbnailUri), 11)`.as('thumbnailUri'),
      sql<string | null>`substr(max(datedGenreId), 11)`.as('genreId'),
    ])
    .groupBy(['normalizedName', 'placeAddress']);
  const rows = await database
    .selectFrom(places.as('place'))
    .leftJoin('destination', 'destination.id', 'locatedId')
    .leftJoin('genre', 'genre.id', 'genreId')
    .select(['normalizedName', 'placeAddress', 'place.name', 'lat', 'lng'])
    .select(['visitCount', 'lastVisitDate', 'thumbnailUri', 'iconKey as genreIconKey'])
    .select(sql<number>`count(*) OVER (PARTITION BY normalizedName)`.as('sameNameCount'))
    .orderBy('visitCount', 'desc')
    .orderBy('lastVisitDate', 'desc')
    .orderBy('place.name')
    .execute();
  return rows.map(({ normalizedName, placeAddress, lat, lng, sameNameCount, ...fields }) => ({
    ...fields,
    key: { normalizedName, address: placeAddress },
    coordinates: lat === null || lng === null ? null : { lat, lng },
    isNameAmbiguous: sameNameCount > 1,
  }));
}

/** Lists the visits to a place in `period`, the latest first. */
export function listVisits(
  database: Database,
  period: InsightsPeriod,
  key: PlaceKey,
): Promise<Visit[]> {
  return selectPlaceVisits(database, period, key)
    .leftJoin('genre', 'genre.id', 'genreId')
    .select(['event.id', 'title', 'date', 'endDate', 'iconKey as genreIconKey'])
    .select(COVER_THUMBNAIL_URI.as('thumbnailUri'))
    .groupBy('event.creationIndex')
    .orderBy('date', 'desc')
    .orderBy('timeKey', 'desc')
    .orderBy('event.creationIndex', 'desc')
    .execute();
}

/** For each destination of a Went event, counts the visits to its place up to that event. */
export async function listVisitOrdinals(database: Database, eventId: string) {
  const destinations = await database
    .selectFrom('destination')
    .select(['id', 'searchText as normalizedName', PLACE_ADDRESS.as('address')])
    .where('eventId', '=', eventId)
    .orderBy('order')
    .execute();
  return Promise.all(
    destinations.map(async ({ id, ...key }) => {
      const { ordinal } = await selectPlaceVisits(database, 'allTime', key)
        .where(buildUpToEventCondition(eventId))
        .select(VISIT_COUNT.as('ordinal'))
        .executeTakeFirstOrThrow();
      return { destinationId: id, ordinal };
    }),
  );
}

/** For each tag of a Went event, counts the Went events with that tag up to that event. */
export function listTagOrdinals(database: Database, eventId: string) {
  return database
    .selectFrom('eventTag as ownTag')
    .innerJoin('tag', 'tag.id', 'ownTag.tagId')
    .innerJoin('eventTag', 'eventTag.tagId', 'ownTag.tagId')
    .innerJoin('event', 'event.id', 'eventTag.eventId')
    .where('ownTag.eventId', '=', eventId)
    .where('list', '=', 'went')
    .where(buildUpToEventCondition(eventId))
    .select(['tag.name as tagName', sql<number>`count(*)`.as('ordinal')])
    .groupBy('ownTag.tagId')
    .execute();
}
