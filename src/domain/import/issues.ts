import { groupBy, sumBy, uniqBy } from 'es-toolkit';

/** Why an entry or a row was left out of an import, or why a part of it was. */
export const ISSUE_REASONS = {
  skipped: [
    'alreadyImported',
    'duplicate',
    'superseded',
    'cancelled',
    'incomplete',
    'quotedPrintable',
    'unreadable',
    'dateOutOfRange',
    'ruleTooLong',
    'tooManyRepeats',
    'missingTitle',
    'invalidDate',
    'endDateBeforeDate',
    'invalidTime',
    'invalidAmount',
    'negativeAmount',
    'invalidDecimals',
    'amountTooLarge',
    'invalidCurrency',
    'extraCells',
    'unmatchedQuote',
  ],
  shortened: [
    'ruleLimited',
    'titleTooLong',
    'notesTooLong',
    'tagTooLong',
    'labelTooLong',
    'locationTooLong',
  ],
} as const;

export type IssueKind = keyof typeof ISSUE_REASONS;
export type IssueReason = (typeof ISSUE_REASONS)[IssueKind][number];

export interface ImportIssue {
  reason: IssueReason;
  /** Empty if the entry or the row has none. */
  title: string;
  /** The one-based number of a spreadsheet's row. */
  rowNumber?: number;
}

export interface IssueGroup {
  reason: IssueReason;
  eventCount: number;
  /** One for each title or row, although a repeating entry has an issue for each occurrence. */
  distinctIssues: ImportIssue[];
}

export interface IssueSummary {
  kind: IssueKind;
  eventCount: number;
  groups: IssueGroup[];
}

const ISSUE_KINDS: readonly IssueKind[] = ['skipped', 'shortened'];

/** Groups `issues` by kind and then by reason, without empty groups. */
export function summarizeIssues(issues: readonly ImportIssue[]): IssueSummary[] {
  const issuesByReason = groupBy(issues, issue => issue.reason);
  return ISSUE_KINDS.map(kind => {
    const groups = ISSUE_REASONS[kind]
      .filter(reason => reason in issuesByReason)
      .map(reason => ({
        reason,
        eventCount: issuesByReason[reason].length,
        distinctIssues: uniqBy(issuesByReason[reason], issue => issue.rowNumber ?? issue.title),
      }));
    return { kind, eventCount: sumBy(groups, group => group.eventCount), groups };
  }).filter(summary => summary.eventCount > 0);
}
