export type BackupFailure =
  | {
      code:
        | 'notZip'
        | 'damaged'
        | 'dataFileMissing'
        | 'multipleBackups'
        | 'invalidJson'
        | 'newerVersion'
        | 'databaseDamaged'
        | 'dataTooLarge';
    }
  /** `location` is a path in `data.json`, such as `events[3].title`, or an archive entry's path. */
  | { code: 'invalidRow' | 'duplicateRow' | 'danglingReference' | 'unsafePath'; location: string }
  | { code: 'insufficientSpace'; missingBytes: number }
  | { code: 'storageFailure' };

/** A backup or a restore was refused before it changed any data. */
export class BackupError extends Error {
  override name = 'BackupError';
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure) {
    super(`backup check failed: ${JSON.stringify(failure)}`);
    this.failure = failure;
  }
}

/** Any other error comes from the file system or the database. */
export function toBackupFailure(error: unknown): BackupFailure {
  return error instanceof BackupError ? error.failure : { code: 'storageFailure' };
}
