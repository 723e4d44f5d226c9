import { sql } from 'kysely';

import { toValueList } from '../batching';
import type { Database } from '../schema';

/**
 * One value for all rows, because each launch reads them, and the binding converts rows on the
 * JavaScript thread. No file name contains a slash.
 */
const JOINED_FILE_NAMES = sql<string | null>`group_concat(fileUri || '/' || thumbnailUri, '/')`;

/** Lists the files that the rows with `photoIds` refer to, or that any row refers to. */
export async function listReferencedFileNames(
  database: Database,
  photoIds?: readonly string[],
): Promise<string[]> {
  const allPhotos = database.selectFrom('photo').select(JOINED_FILE_NAMES.as('fileNames'));
  const query = photoIds ? allPhotos.where('id', 'in', toValueList(photoIds)) : allPhotos;
  const { fileNames } = await query.executeTakeFirstOrThrow();
  return fileNames?.split('/') ?? [];
}
