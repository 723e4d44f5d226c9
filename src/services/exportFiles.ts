import type { FileStorage } from '../interfaces/FileStorage';

/** Android shares files only from the cache directory. */
function getExportDirectory(fileStorage: FileStorage): string {
  return `${fileStorage.cacheDirectory}/exports`;
}

/** Resolves with the path at which to write a file for the share sheet. */
export async function prepareExportPath(
  fileStorage: FileStorage,
  fileName: string,
): Promise<string> {
  const directory = getExportDirectory(fileStorage);
  await fileStorage.createDirectory(directory);
  return `${directory}/${fileName}`;
}

/** Runs at launch, because the receiving app can read a file after the share sheet has closed. */
export function deleteExportedFiles(fileStorage: FileStorage): Promise<void> {
  return fileStorage.deletePath(getExportDirectory(fileStorage));
}
