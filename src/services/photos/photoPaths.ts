import type { FileStorage } from '../../interfaces/FileStorage';

/** Holds exactly the files that photo rows refer to. */
export function getPhotoDirectory(fileStorage: FileStorage): string {
  return `${fileStorage.documentsDirectory}/photos`;
}

export function getPhotoPath(fileStorage: FileStorage, fileName: string): string {
  return `${getPhotoDirectory(fileStorage)}/${fileName}`;
}

/** Holds the files of photos that the Event Editor has imported and not yet saved. */
export function getStagedPhotoDirectory(fileStorage: FileStorage): string {
  return `${fileStorage.cacheDirectory}/staged-photos`;
}

export function getStagedPhotoPath(fileStorage: FileStorage, fileName: string): string {
  return `${getStagedPhotoDirectory(fileStorage)}/${fileName}`;
}
