import { sql } from 'kysely';

import { createId } from '../../domain/ids';
import { normalizeSearchText } from '../../domain/search';
import { deduplicateTagNames, getTagKey, type Tag, type TagUsage } from '../../domain/tags/tag';
import { insertRows, toValueList } from '../batching';
import type { Database, TagTable } from '../schema';

const TAG_EVENT_COUNT = sql<number>`(SELECT count(*) FROM eventTag WHERE tagId = tag.id)`;

export function toTagRow({ id, name }: Tag): TagTable {
  return { id, name, nameKey: getTagKey(name), searchText: normalizeSearchText(name) };
}

/** Lists those of `names` that exist, in any order. */
export function listTagsByName(database: Database, names: readonly string[]) {
  return database
    .selectFrom('tag')
    .select(['id', 'name', 'nameKey'])
    .where('nameKey', 'in', toValueList(names.map(getTagKey)))
    .execute();
}

/** Creates the missing tags, and returns a function from each of `names` to its tag's id. */
export async function ensureTags(
  database: Database,
  names: readonly string[],
): Promise<(name: string) => string> {
  const uniqueNames = deduplicateTagNames(names);
  const existingRows = await listTagsByName(database, uniqueNames);
  const existingKeys = new Set(existingRows.map(row => row.nameKey));
  const newRows = uniqueNames
    .filter(name => !existingKeys.has(getTagKey(name)))
    .map(name => toTagRow({ id: createId(), name }));
  await insertRows(database, 'tag', newRows);

  const idsByKey = new Map([...existingRows, ...newRows].map(row => [row.nameKey, row.id]));
  return name => {
    const tagId = idsByKey.get(getTagKey(name));
    if (tagId === undefined) {
      throw new RangeError(`tag name "${name}" was not passed to ensureTags`);
    }
    return tagId;
  };
}

/** Lists every tag, the most used first. */
export function listTags(database: Database): Promise<TagUsage[]> {
  return database
    .selectFrom('tag')
    .select(['id', 'name', TAG_EVENT_COUNT.as('eventCount')])
    .orderBy('eventCount', 'desc')
    .orderBy('nameKey')
    .execute();
}

export function getTag(database: Database, tagId: string): Promise<Tag> {
  return database
    .selectFrom('tag')
    .select(['id', 'name'])
    .where('id', '=', tagId)
    .executeTakeFirstOrThrow();
}

export function findTagByName(database: Database, name: string): Promise<Tag | undefined> {
  return database
    .selectFrom('tag')
    .select(['id', 'name'])
    .where('nameKey', '=', getTagKey(name))
    .executeTakeFirst();
}

export async function updateTag(database: Database, tag: Tag): Promise<void> {
  const { id, ...columns } = toTagRow(tag);
  await database.updateTable('tag').set(columns).where('id', '=', id).execute();
}

/**
 * Adds the target tag to each event of the source tag, with the source's `order`. An event that
 * has both keeps the lower `order`.
 */
export async function copyTagAssignments(
  database: Database,
  sourceTagId: string,
  targetTagId: string,
): Promise<void> {
  await database
    .insertInto('eventTag')
    .columns(['eventId', 'tagId', 'order'])
    .expression(
      database
        .selectFrom('eventTag')
        .select(builder => ['eventId', builder.val(targetTagId).as('tagId'), 'order'])
        .where('eventTag.tagId', '=', sourceTagId),
    )
    .onConflict(conflict =>
      conflict.columns(['eventId', 'tagId']).doUpdateSet(({ fn }) => ({
        order: fn<number>('min', ['eventTag.order', 'excluded.order']),
      })),
    )
    .execute();
}

/** The foreign key removes the tag from its events. */
export async function deleteTagRow(database: Database, tagId: string): Promise<void> {
  await database.deleteFrom('tag').where('id', '=', tagId).execute();
}
