import { difference } from 'es-toolkit';

import {
  deleteEditorDraft,
  listStoredDrafts,
} from '../../database/repositories/editorDraftRepository';
import { getPhotoFileNames } from '../../domain/photos/photo';
import { listFileNames } from '../listFileNames';
import { getStagedPhotoDirectory, getStagedPhotoPath } from '../photos/photoPaths';
import { moveToRecoveryDirectory } from '../recovery/recoveryDirectory';
import type { StorageContext } from '../ServiceContext';

/**
 * Deletes the staged files that no draft refers to. If a draft is unreadable, they may be its
 * photos, so they are recovered instead and the draft is deleted. The caller holds `storageMutex`.
 */
export async function cleanStagingDirectory({
  database,
  fileStorage,
  reportError,
}: StorageContext): Promise<void> {
  const directory = getStagedPhotoDirectory(fileStorage);
  const storedDrafts = await listStoredDrafts(database);
  const draftPhotos = storedDrafts.flatMap(({ draft }) => draft?.values.photos ?? []);
  const unreferencedNames = difference(
    await listFileNames(fileStorage, directory),
    draftPhotos.flatMap(getPhotoFileNames),
  );
  const unreadableDrafts = storedDrafts.filter(({ draft }) => draft === null);

  if (unreadableDrafts.length === 0) {
    for (const name of unreferencedNames) {
      await fileStorage.deletePath(getStagedPhotoPath(fileStorage, name));
    }
    return;
  }
  await moveToRecoveryDirectory(fileStorage, directory, unreferencedNames);
  for (const { id, parseError } of unreadableDrafts) {
    reportError(parseError);
    await deleteEditorDraft(database, id);
  }
}
