import * as z from 'zod';

import { idSchema } from '../validation';

export const MAX_PHOTO_COUNT = 20;
export const PHOTO_MAX_EDGE_PX = 2048;

/** A name directly inside the photo directory, whose own path changes when iOS updates the app. */
export const storedFileNameSchema = z.string().regex(/^[\w-][\w.-]*$/);

export const photoSchema = z.object({
  id: idSchema,
  fileUri: storedFileNameSchema,
  thumbnailUri: storedFileNameSchema,
  width: z.int().positive(),
  height: z.int().positive(),
});

export const photoDraftSchema = photoSchema.extend({
  /** True until the event is saved: the files are still in the staging directory. */
  isStaged: z.boolean(),
});

export type Photo = z.infer<typeof photoSchema>;
export type PhotoDraft = z.infer<typeof photoDraftSchema>;

type PhotoFileNames = Pick<Photo, 'fileUri' | 'thumbnailUri'>;

export function getThumbnailName(fileName: string): string {
  return `${fileName.replace(/\.jpg$/, '')}-thumbnail.jpg`;
}

export function createPhotoFileNames(fileId: string): PhotoFileNames {
  const fileUri = `${fileId}.jpg`;
  return { fileUri, thumbnailUri: getThumbnailName(fileUri) };
}

export function getPhotoFileNames(photo: PhotoFileNames): string[] {
  return [photo.fileUri, photo.thumbnailUri];
}

/** Counts the images that an import skipped. */
export interface PhotoImportReport {
  /** Images beyond `MAX_PHOTO_COUNT`. */
  excessCount: number;
  failedCount: number;
}
