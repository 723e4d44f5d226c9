export interface ArchiveEntry {
  /**
   * Where `extractEntries` writes the entry, relative to `targetDirectory`. It can contain the `\`
   * separators of an archive from Windows.
   */
  path: string;
  /** Uncompressed size in bytes. */
  size: number;
  isDirectory: boolean;
}

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/**
 * Zip files, handled by path so that their bytes stay outside JavaScript on a phone. After `signal`
 * aborts, a method either completes or rejects and leaves partial files.
 */
export interface Archiver {
  /** Puts the contents of `sourceDirectory` at the archive root. Replaces `archivePath`. */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    onProgress: ProgressListener,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Rejects when the file is not a readable zip archive. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /**
   * Extracts the non-empty list `entryPaths`, keeping their paths under `targetDirectory`. The path
   * of a directory selects its contents. The time for each entry grows with the list.
   */
  extractEntries(
    archivePath: string,
    entryPaths: readonly string[],
    targetDirectory: string,
    onProgress: ProgressListener,
    signal?: AbortSignal,
  ): Promise<void>;
}
