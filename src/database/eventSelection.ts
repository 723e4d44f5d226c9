import { sql, type Expression, type SqlBool } from 'kysely';

import { getYearRange, type LocalDate } from '../domain/dates';
import { NO_GENRE_ID, type EventFilter } from '../domain/eventList/eventListing';
import { isGroupedByTrip } from '../domain/eventList/tripGrouping';
import type { SearchQuery, TagTerm } from '../domain/search';
import { toValueList } from './batching';
import type { Database } from './schema';

export const LAST_DATE = sql<LocalDate>`coalesce(event.endDate, event.date)`;

export type EventSelection = ReturnType<typeof selectEvents>;

export function selectEventsById(database: Database, eventIds: readonly string[]): EventSelection {
  return database.selectFrom('event').where('event.id', 'in', toValueList(eventIds));
}

function joinConditions(conditions: readonly Expression<SqlBool>[]) {
  return sql<SqlBool>`(${sql.join(conditions, sql` AND `)})`;
}

/** GLOB takes half the time of `instr`. Brackets make its three special characters literal. */
function buildWordCondition(word: string) {
  const literalPattern = word.replace(/[*?[]/g, '[$&]');
  // SQLite would prepare the statement a second time if the parameter were the whole pattern.
  return sql<SqlBool>`event.searchText GLOB '*' || ${literalPattern} || '*'`;
}

function buildTagTermCondition({ name, literalWords }: TagTerm) {
  // The first condition skips the lookup for each event when no tag matches. The unary plus keeps
  // that lookup to one for each event, instead of one for each event and matching tag.
  const matchingTagIds = sql`(SELECT id FROM tag WHERE instr(tag.searchText, ${name}) > 0)`;
  const hasMatchingTag = sql<SqlBool>`${matchingTagIds} IS NOT NULL AND EXISTS (
    SELECT 1 FROM eventTag WHERE eventTag.eventId = event.id AND +tagId IN ${matchingTagIds}
  )`;
  return literalWords === null
    ? hasMatchingTag
    : sql<SqlBool>`(${hasMatchingTag} OR ${joinConditions(literalWords.map(buildWordCondition))})`;
}

function buildSearchCondition({ words, tagTerms }: SearchQuery) {
  return joinConditions([...words.map(buildWordCondition), ...tagTerms.map(buildTagTermCondition)]);
}

function buildTagCondition(tagId: string) {
  return sql<SqlBool>`EXISTS (
    SELECT 1 FROM eventTag WHERE eventTag.eventId = event.id AND eventTag.tagId = ${tagId}
  )`;
}

/** An activity belongs to the year of its trip. */
function buildYearCondition(year: number, includesActivities: boolean) {
  const { firstDate, lastDate } = getYearRange(year);
  // Only the plain column can use an index.
  const date = includesActivities
    ? sql`coalesce((SELECT trip.date FROM event AS trip WHERE trip.id = event.tripId), event.date)`
    : sql`event.date`;
  return sql<SqlBool>`${date} BETWEEN ${firstDate} AND ${lastDate}`;
}

/** Starts a query of the events that match `filter`. By default, those are the ones with a card. */
export function selectEvents(
  database: Database,
  filter: EventFilter,
  { includesActivities = !isGroupedByTrip(filter) } = {},
) {
  const { list, search, genreId, tagIds, year, isSomedayOnly } = filter;
  let query = database.selectFrom('event');
  if (!includesActivities) {
    query = query.where('event.tripId', 'is', null);
  }
  if (list !== null) {
    query = query.where('list', '=', list);
  }
  if (genreId !== null) {
    query =
      genreId === NO_GENRE_ID
        ? query.where('genreId', 'is', null)
        : query.where('genreId', '=', genreId);
  }
  if (year !== null) {
    query = query.where(buildYearCondition(year, includesActivities));
  }
  if (isSomedayOnly) {
    query = query.where('date', 'is', null);
  }
  if (search !== null) {
    query = query.where(buildSearchCondition(search));
  }
  for (const tagId of tagIds) {
    query = query.where(buildTagCondition(tagId));
  }
  return query;
}
