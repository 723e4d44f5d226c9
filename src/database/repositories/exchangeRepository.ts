import { groupBy } from 'es-toolkit';

import { toValueList } from '../batching';
import { TRIP_TITLE } from '../eventColumns';
import { SORT_KEYS, sortEvents } from '../eventSorting';
import type { Database } from '../schema';

function selectEventsByDate(database: Database) {
  return sortEvents(database.selectFrom('event'), SORT_KEYS.dateAscending);
}

/** Lists ids in ascending date order. */
export async function listDatedEventIds(database: Database): Promise<string[]> {
  const rows = await selectEventsByDate(database)
    .select('id')
    .where('date', 'is not', null)
    .execute();
  return rows.map(row => row.id);
}

/** Lists the ids of the events that have budget items, in ascending date order. */
export async function listCostEventIds(database: Database): Promise<string[]> {
  const rows = await selectEventsByDate(database)
    .select('id')
    .where('id', 'in', database.selectFrom('budgetItem').select('eventId'))
    .execute();
  return rows.map(row => row.id);
}

/** Lists those of `eventIds` that have budget items, in ascending date order. */
export async function listCostEvents(database: Database, eventIds: readonly string[]) {
  const idList = toValueList(eventIds);
  const [events, budgetItems, tags] = await Promise.all([
    selectEventsByDate(database)
      .select(['id', 'date', 'title', 'list', 'genreId', TRIP_TITLE])
      .where('id', 'in', idList)
      .execute(),
    database
      .selectFrom('budgetItem')
      .select(['eventId', 'category', 'label', 'currency', 'budgetMinor', 'actualMinor'])
      .where('eventId', 'in', idList)
      .orderBy('eventId')
      .orderBy('order')
      .execute(),
    database
      .selectFrom('eventTag')
      .innerJoin('tag', 'tag.id', 'eventTag.tagId')
      .select(['eventId', 'name'])
      .where('eventId', 'in', idList)
      .orderBy('eventId')
      .orderBy('order')
      .execute(),
  ]);
  const itemsByEventId = groupBy(budgetItems, item => item.eventId);
  const tagsByEventId = groupBy(tags, tag => tag.eventId);
  return events.flatMap(event => {
    const items = itemsByEventId[event.id];
    const tagNames = (tagsByEventId[event.id] ?? []).map(tag => tag.name);
    return items ? [{ ...event, tagNames, budgetItems: items }] : [];
  });
}

export type CostEvent = Awaited<ReturnType<typeof listCostEvents>>[number];
