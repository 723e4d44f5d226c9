import { sql, type Expression, type SqlBool } from 'kysely';

import { getYearRange } from '../domain/dates';
import { NO_GENRE_ID, type EventFilter } from '../domain/eventList/eventListing';
import type { SearchQuery, TagTerm } from '../domain/search';
import type { Database } from './schema';

export type EventSelection = ReturnType<typeof selectEvents>;

function joinConditions(conditions: readonly Expression<SqlBool>[]) {
  return sql<SqlBool>`(${sql.join(conditions, sql` AND `)})`;
}

/** `instr` has no wildcards, so `%` and `_` in `word` are literal. */
function buildWordCondition(word: string) {
  return sql<SqlBool>`instr(event.searchText, ${word}) > 0`;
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

/** Starts a query of the events that match `filter`. */
export function selectEvents(database: Database, filter: EventFilter) {
  const { list, search, genreId, tagIds, year } = filter;
  let query = database.selectFrom('event');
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
    const { firstDate, lastDate } = getYearRange(year);
    query = query.where('date', '>=', firstDate).where('date', '<=', lastDate);
  }
  if (search !== null) {
    query = query.where(buildSearchCondition(search));
  }
  for (const tagId of tagIds) {
    query = query.where(buildTagCondition(tagId));
  }
  return query;
}
