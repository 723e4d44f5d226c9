export type ImportFileKind = 'calendar' | 'spreadsheet';

export type PickedFileKind = 'backup' | ImportFileKind;

export type ExportMethod = 'saveFile' | 'shareFile';

export interface PickedFile {
  /** A copy in the cache directory, which the caller deletes. */
  path: string;
  /** The name that the user saw in the picker. */
  name: string;
}

/** Moves files between the cache directory and other apps, through the system's dialogs. */
export interface FileExchange {
  /**
   * Opens the share sheet and resolves with false when cancelled. `path` must be in the cache
   * directory and must remain there, because the target app can read it after this resolves.
   */
  shareFile(path: string, mimeType: string): Promise<boolean>;
  /** Opens the save dialog and resolves with false when cancelled. */
  saveFile(path: string, mimeType: string): Promise<boolean>;
  /** Opens the file picker and resolves with null when cancelled. */
  pickFile(kind: PickedFileKind): Promise<PickedFile | null>;
}
