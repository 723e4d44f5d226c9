import { intersection } from 'es-toolkit';

import { calculateLongEdge } from '../../domain/photos/imageSize';
import type { Photo } from '../../domain/photos/photo';
import type { FileStorage } from '../../interfaces/FileStorage';
import { listFileNames } from '../listFileNames';
import type { ServiceContext } from '../ServiceContext';
import { getPhotoPath } from './photoPaths';

export interface TileImageRequest {
  photo: Photo;
  shortEdgePx: number;
  signal?: AbortSignal;
}

/** A save or a deletion takes `storageMutex` before every waiting tile. */
const MUTEX_PRIORITY = -1;

/** Has a subdirectory for each photo, named as its `fileUri`, with one image for each size. */
function getTileDirectory(fileStorage: FileStorage): string {
  return `${fileStorage.cacheDirectory}/tiles`;
}

/**
 * Resolves with the path of a cached copy of `photo` that is scaled down to `shortEdgePx`, or with
 * null when the photo's file is missing or `signal` is aborted. A grid cannot show the photos
 * themselves, because iOS decodes a local file at its full size.
 */
export async function loadTileImage(
  { fileStorage, imageResizer, storageMutex }: ServiceContext,
  { photo, shortEdgePx, signal }: TileImageRequest,
): Promise<string | null> {
  const photoPath = getPhotoPath(fileStorage, photo.fileUri);
  const directory = `${getTileDirectory(fileStorage)}/${photo.fileUri}`;
  const tilePath = `${directory}/${shortEdgePx}.jpg`;

  async function writeTileImage() {
    if (signal?.aborted || !(await fileStorage.pathExists(photoPath))) {
      return null;
    }
    const longEdgePx = calculateLongEdge(photo, shortEdgePx);
    const { path } = await imageResizer.resizeImage(fileStorage.getFileUri(photoPath), longEdgePx);
    await fileStorage.createDirectory(directory);
    await fileStorage.movePath(path, tilePath);
    return tilePath;
  }

  return (await fileStorage.pathExists(tilePath))
    ? tilePath
    : storageMutex.runExclusive(writeTileImage, MUTEX_PRIORITY);
}

export async function deleteTileImages(
  fileStorage: FileStorage,
  fileNames: readonly string[],
): Promise<void> {
  if (fileNames.length === 0) {
    return;
  }
  const directory = getTileDirectory(fileStorage);
  for (const fileName of intersection(await listFileNames(fileStorage, directory), fileNames)) {
    await fileStorage.deletePath(`${directory}/${fileName}`);
  }
}
