/** The app's private file system. Every path is absolute, uses `/` and has no URI scheme. */
export interface FileStorage {
  /** Persistent storage. Its path can change between launches, so it is never stored. */
  readonly documentsDirectory: string;
  /** Temporary storage that the operating system may purge. */
  readonly cacheDirectory: string;
  /** Where the camera and the photo library write their images. It can equal `cacheDirectory`. */
  readonly temporaryDirectory: string;
  pathExists(path: string): Promise<boolean>;
  /** Creates `directory` and its missing parents. An existing directory is not an error. */
  createDirectory(directory: string): Promise<void>;
  /** Resolves with the names of the direct children. Rejects when `directory` is missing. */
  listDirectory(directory: string): Promise<string[]>;
  /** Resolves with the size in bytes. */
  getFileSize(path: string): Promise<number>;
  /**
   * Reads UTF-8. A byte order mark may remain at the start of the result. Invalid bytes become
   * U+FFFD, except on iOS, where the result is empty.
   */
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Writes UTF-8, replacing an existing file. */
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** Replaces an existing file at `targetPath`, whose parent directory must exist. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Moves a file or a directory. Replaces an existing `targetPath`, whose parent must exist. */
  movePath(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Resolves with the free space in bytes. */
  getFreeSpace(): Promise<number>;
  /** Returns the URI with which an `Image` or an `ImageResizer` loads the file. */
  getFileUri(path: string): string;
}
