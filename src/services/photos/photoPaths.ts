import type { FileStorage } from '../../interfaces/FileStorage';

/** Holds exactly the files that photo rows refer to. */
export function getPhotoDirectory(fileStorage: FileStorage): string {
  return `${fileStorage.documentsDirectory}/photos`;
}

export function getPhotoPath(fileStorage: FileStorage, fileName: string): string {
  return `${getPhotoDirectory(fileStorage)}/${fileName}`;
}

/** Holds imported photos until they are saved. A draft needs them, so it is not in the cache. */
export function getStagedPhotoDirectory(fileStorage: FileStorage): string {
  return `${fileStorage.documentsDirectory}/staged-photos`;
}

export function getStagedPhotoPath(fileStorage: FileStorage, fileName: string): string {
  return `${getStagedPhotoDirectory(fileStorage)}/${fileName}`;
}
