import { getPhotoFileNames } from '../../domain/photos/photo';
import { toValueList } from '../batching';
import type { Database } from '../schema';

/** Lists the files that the rows with `photoIds` refer to, or that any row refers to. */
export async function listReferencedFileNames(
  database: Database,
  photoIds?: readonly string[],
): Promise<string[]> {
  const query = database.selectFrom('photo').select(['fileUri', 'thumbnailUri']);
  const rows = await (photoIds ? query.where('id', 'in', toValueList(photoIds)) : query).execute();
  return rows.flatMap(getPhotoFileNames);
}
