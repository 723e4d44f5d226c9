/** The content of `data.json` before validation. */
export type BackupDocument = Record<string, unknown>;

/** Must pass a malformed value through, so that validation reports its location. */
export type DocumentUpgrade = (document: BackupDocument) => BackupDocument;
