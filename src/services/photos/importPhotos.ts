import { AbortError } from 'es-toolkit';

import { createId } from '../../domain/ids';
import { calculateLongEdge, THUMBNAIL_SHORT_EDGE_PX } from '../../domain/photos/imageSize';
import {
  createPhotoFileNames,
  PHOTO_MAX_EDGE_PX,
  type PhotoDraft,
  type PhotoImportReport,
} from '../../domain/photos/photo';
import type { ServiceContext } from '../ServiceContext';
import { discardStagedPhotos } from './photoFiles';
import { getStagedPhotoDirectory, getStagedPhotoPath } from './photoPaths';

type ImportContext = Pick<ServiceContext, 'fileStorage' | 'imageResizer' | 'reportError'>;

export interface PhotoImportRequest {
  sourceUris: readonly string[];
  /** `MAX_PHOTO_COUNT` minus the number of photos that the event has. */
  capacity: number;
  /** Stops the import, and discards the image that is being processed. */
  signal?: AbortSignal;
  onImported: (photo: PhotoDraft) => void;
}

/** Stages the images one at a time, which bounds memory. A failed image does not stop the others. */
export async function importPhotos(
  context: ImportContext,
  { sourceUris, capacity, signal, onImported }: PhotoImportRequest,
): Promise<PhotoImportReport> {
  let importedCount = 0;
  let failedCount = 0;
  for (const sourceUri of sourceUris) {
    if (importedCount === capacity || signal?.aborted) {
      break;
    }
    try {
      onImported(await stageImage(context, sourceUri, signal));
      importedCount += 1;
    } catch (error) {
      context.reportError(error);
      failedCount += 1;
    }
  }
  return { failedCount, excessCount: sourceUris.length - importedCount - failedCount };
}

/** Writes the resized image and its thumbnail to the staging directory, or neither. */
async function stageImage(
  context: ImportContext,
  sourceUri: string,
  signal?: AbortSignal,
): Promise<PhotoDraft> {
  const { fileStorage } = context;
  const id = createId();
  const { fileUri, thumbnailUri } = createPhotoFileNames(id);
  const size = await stageResizedImage(context, sourceUri, PHOTO_MAX_EDGE_PX, fileUri);
  const photo = { id, fileUri, thumbnailUri, ...size, isStaged: true };
  try {
    const longEdgePx = calculateLongEdge(size, THUMBNAIL_SHORT_EDGE_PX);
    const resizedUri = fileStorage.getFileUri(getStagedPhotoPath(fileStorage, fileUri));
    // The resized image decodes faster, but that of a panorama is smaller than its thumbnail.
    const inputUri = longEdgePx > PHOTO_MAX_EDGE_PX ? sourceUri : resizedUri;
    await stageResizedImage(context, inputUri, longEdgePx, thumbnailUri);
    if (signal?.aborted) {
      throw new AbortError(`the import of sourceUri ${sourceUri} was aborted`);
    }
    return photo;
  } catch (error) {
    await discardStagedPhotos(context, [photo]);
    throw error;
  }
}

async function stageResizedImage(
  { fileStorage, imageResizer }: ImportContext,
  sourceUri: string,
  maxEdgePx: number,
  fileName: string,
) {
  const { path, width, height } = await imageResizer.resizeImage(sourceUri, maxEdgePx);
  await fileStorage.createDirectory(getStagedPhotoDirectory(fileStorage));
  await fileStorage.movePath(path, getStagedPhotoPath(fileStorage, fileName));
  return { width, height };
}
