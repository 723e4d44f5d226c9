import {
  appendTag,
  restoreSnapshot,
  writeGenre,
  type EditSnapshot,
} from '../../database/repositories/bulkEditRepository';
import { tagNameSchema } from '../../domain/tags/tag';
import type { StorageContext } from '../ServiceContext';

type EditContext = Pick<StorageContext, 'database' | 'clock'>;

interface GenreRequest {
  eventIds: readonly string[];
  genreId: string | null;
}

interface TagRequest {
  eventIds: readonly string[];
  tagName: string;
}

export function setSelectionGenre(
  { database, clock }: EditContext,
  { eventIds, genreId }: GenreRequest,
): Promise<EditSnapshot> {
  return database
    .transaction()
    .execute(transaction => writeGenre(transaction, eventIds, genreId, clock.getCurrentTime()));
}

export async function addSelectionTag(
  { database, clock }: EditContext,
  { eventIds, tagName }: TagRequest,
): Promise<EditSnapshot> {
  const validName = tagNameSchema.parse(tagName);
  return database
    .transaction()
    .execute(transaction => appendTag(transaction, eventIds, validName, clock.getCurrentTime()));
}

export function undoSelectionEdit(
  { database, clock }: EditContext,
  snapshot: EditSnapshot,
): Promise<void> {
  return database
    .transaction()
    .execute(transaction => restoreSnapshot(transaction, snapshot, clock.getCurrentTime()));
}
