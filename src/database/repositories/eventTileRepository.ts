import { sql } from 'kysely';

import type { EventTile } from '../../domain/eventList/eventListing';
import { selectEventsById } from '../eventSelection';
import { buildOrderTerms, SORT_KEYS } from '../eventSorting';
import type { Database } from '../schema';
import { MONTH } from './monthSummaryRepository';

/** A trip's count includes the photos of its activities. */
const PHOTO_COUNT = sql`(SELECT count(*) FROM photo WHERE eventId = event.id) + (
  SELECT count(*) FROM event AS activity JOIN photo ON photo.eventId = activity.id
  WHERE activity.tripId = event.id
)`;

const RANK_IN_MONTH = sql<number>`row_number() OVER (
  PARTITION BY ${MONTH} ORDER BY ${PHOTO_COUNT} DESC, ${buildOrderTerms(SORT_KEYS.dateDescending)}
)`;

/** The event's first photo, or else that of its earliest activity with a photo. */
const COVER_ID = sql<string>`coalesce(
  (SELECT id FROM photo WHERE eventId = event.id ORDER BY "order" LIMIT 1),
  (
    SELECT photo.id FROM event AS activity JOIN photo ON photo.eventId = activity.id
    WHERE activity.tripId = event.id
    ORDER BY activity.date, activity.timeKey, activity.creationIndex, photo."order" LIMIT 1
  )
)`;

function listCovers(database: Database, eventIds: readonly string[]) {
  return selectEventsById(database, eventIds)
    .innerJoin('photo as cover', join => join.on('cover.id', '=', COVER_ID))
    .select(['event.id as eventId', 'cover.id', 'fileUri', 'thumbnailUri', 'width', 'height'])
    .execute();
}

/** Lists each month's event with the most photos, and the latest one among equals. */
function listFeaturedEvents(database: Database, eventIds: readonly string[]) {
  const selection = selectEventsById(database, eventIds);
  return database
    .selectFrom(selection.select(['id', RANK_IN_MONTH.as('monthRank')]).as('rankedEvent'))
    .select('id')
    .where('monthRank', '=', 1)
    .execute();
}

/** `monthEventIds` has every event of the months of `eventIds`, so no later page changes a tile. */
export async function getEventTiles(
  database: Database,
  eventIds: readonly string[],
  monthEventIds: readonly string[],
): Promise<Map<string, EventTile>> {
  const featuredEvents = await listFeaturedEvents(database, monthEventIds);
  const featuredIds = new Set(featuredEvents.map(event => event.id));

  const tiles = new Map<string, EventTile>(
    eventIds.map(id => [id, { cover: null, isLarge: false }]),
  );
  for (const { eventId, ...cover } of await listCovers(database, eventIds)) {
    tiles.set(eventId, { cover, isLarge: featuredIds.has(eventId) });
  }
  return tiles;
}
