import { getPhotoDirectory, getPhotoPath } from '../../src/services/photos/photoPaths';
import { listRecoveredPaths } from '../../src/services/recovery/recoveredFiles';
import type { StorageContext } from '../../src/services/ServiceContext';

/** Writes a file that no row refers to in the photo directory. */
export async function writeUnreferencedFile(
  { fileStorage }: Pick<StorageContext, 'fileStorage'>,
  fileName: string,
  text: string,
): Promise<void> {
  await fileStorage.createDirectory(getPhotoDirectory(fileStorage));
  await fileStorage.writeText(getPhotoPath(fileStorage, fileName), text);
}

/** Resolves with the sorted text of each recovered file. */
export async function readRecoveredTexts(context: StorageContext): Promise<string[]> {
  const paths = await listRecoveredPaths(context);
  const texts = await Promise.all(paths.map(path => context.fileStorage.readText(path)));
  return texts.sort();
}
