import type { IssueReason } from '../import/issues';

/** One entry is skipped for `reason`. Any other error in an entry means `unreadable`. */
export class EntryError extends Error {
  override name = 'EntryError';
  readonly reason: IssueReason;

  constructor(reason: IssueReason) {
    super(`calendar entry skipped with reason ${reason}`);
    this.reason = reason;
  }
}
