import { omit } from 'es-toolkit';

import {
  MAX_PHOTO_COUNT,
  type PhotoDraft,
  type PhotoImportReport,
} from '../../domain/photos/photo';
import { updateEvent } from '../events/updateEvent';
import type { ServiceContext, StorageContext } from '../ServiceContext';
import { importPhotos, type PhotoImportRequest } from './importPhotos';
import { copyStagedPhotos, discardStagedPhotos } from './photoFiles';

export interface PhotoAddition extends Pick<PhotoImportRequest, 'sourceUris' | 'capacity'> {
  eventId: string;
  onProgress?: (importedCount: number) => void;
}

export interface PhotoAdditionReport extends PhotoImportReport {
  addedCount: number;
}

/** Resolves with the number of `stagedPhotos` for which the stored event had room. */
async function appendPhotos(
  context: StorageContext,
  eventId: string,
  stagedPhotos: readonly PhotoDraft[],
): Promise<number> {
  let addedPhotos: PhotoDraft[] = [];
  await updateEvent(
    context,
    eventId,
    ({ photos }) => {
      addedPhotos = stagedPhotos.slice(0, MAX_PHOTO_COUNT - photos.length);
      return { photos: [...photos, ...addedPhotos.map(photo => omit(photo, ['isStaged']))] };
    },
    () => copyStagedPhotos(context.fileStorage, addedPhotos),
  );
  return addedPhotos.length;
}

/** Imports the images, and appends the readable ones to a saved event in one transaction. */
export async function addPhotos(
  context: ServiceContext,
  { eventId, sourceUris, capacity, onProgress }: PhotoAddition,
): Promise<PhotoAdditionReport> {
  const stagedPhotos: PhotoDraft[] = [];
  try {
    const { failedCount } = await importPhotos(context, {
      sourceUris,
      capacity,
      onImported: photo => {
        stagedPhotos.push(photo);
        onProgress?.(stagedPhotos.length);
      },
    });
    const addedCount =
      stagedPhotos.length > 0 ? await appendPhotos(context, eventId, stagedPhotos) : 0;
    return { addedCount, failedCount, excessCount: sourceUris.length - addedCount - failedCount };
  } finally {
    await discardStagedPhotos(context, stagedPhotos);
  }
}
