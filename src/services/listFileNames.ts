import type { FileStorage } from '../interfaces/FileStorage';

/** Resolves with an empty list when `directory` is missing. */
export async function listFileNames(
  fileStorage: FileStorage,
  directory: string,
): Promise<string[]> {
  return (await fileStorage.pathExists(directory)) ? fileStorage.listDirectory(directory) : [];
}
