import type { IssueReason } from '../import/issues';

export class RowError extends Error {
  override name = 'RowError';
  readonly reason: IssueReason;

  constructor(reason: IssueReason) {
    super(`spreadsheet row refused with reason ${reason}`);
    this.reason = reason;
  }
}
