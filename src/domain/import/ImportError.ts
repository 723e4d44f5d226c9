export type ImportErrorCode =
  | 'fileTooLarge'
  | 'zipArchive'
  | 'invalidEncoding'
  | 'notCalendar'
  | 'fileTruncated'
  | 'calendarTooLarge'
  | 'notSpreadsheet'
  | 'noRows'
  | 'tableTooLarge';

/** The whole file was refused. */
export class ImportError extends Error {
  override name = 'ImportError';
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode) {
    super(`import file refused with code ${code}`);
    this.code = code;
  }
}
