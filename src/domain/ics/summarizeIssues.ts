import { groupBy, sumBy, uniq } from 'es-toolkit';

import { ISSUE_REASONS, type ImportIssue, type IssueKind, type IssueReason } from './importPreview';

export interface IssueGroup {
  reason: IssueReason;
  eventCount: number;
  /** Each title once, although a recurring event has an issue for each occurrence. */
  titles: string[];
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
        titles: uniq(issuesByReason[reason].map(issue => issue.title)),
      }));
    return { kind, eventCount: sumBy(groups, group => group.eventCount), groups };
  }).filter(summary => summary.eventCount > 0);
}
