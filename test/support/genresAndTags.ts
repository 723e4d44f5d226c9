import { findTagByName, listTags } from '../../src/database/repositories/tagRepository';
import { createId } from '../../src/domain/ids';
import { saveGenre } from '../../src/services/genres/userGenres';
import type { StorageContext } from '../../src/services/ServiceContext';

/** Saves a user genre, and resolves with its id. */
export async function seedGenre(context: StorageContext, name: string): Promise<string> {
  const id = createId();
  await saveGenre(context, { id, name, iconKey: 'palette-outline' });
  return id;
}

export async function readTagId({ database }: StorageContext, name: string): Promise<string> {
  const tag = await findTagByName(database, name);
  if (!tag) {
    throw new Error(`no tag has the name "${name}"`);
  }
  return tag.id;
}

/** Maps each tag's name to its event count. */
export async function readTagCounts({ database }: StorageContext): Promise<Record<string, number>> {
  return Object.fromEntries((await listTags(database)).map(tag => [tag.name, tag.eventCount]));
}
