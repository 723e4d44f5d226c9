import { AbortError } from 'es-toolkit';

import { MAX_TITLE_LENGTH } from '../events/event';
import type { ImportIssue, IssueReason } from '../import/issues';
import { truncateText } from '../text';
import { EntryError } from './EntryError';
import type { EntryOccurrence } from './expandEntry';
import type { GroupedEntry } from './groupEntries';
import {
  createImportCandidate,
  type CalendarCandidate,
  type CandidateOptions,
} from './importCandidate';

/** Collects the candidates of one file, and the reasons why anything was skipped or shortened. */
export class CandidateCollector {
  readonly issues: ImportIssue[] = [];
  private readonly candidatesByKey = new Map<string, CalendarCandidate>();
  private readonly options: CandidateOptions;

  constructor(options: CandidateOptions) {
    this.options = options;
  }

  listCandidates(): CalendarCandidate[] {
    return [...this.candidatesByKey.values()];
  }

  addIssues(reasons: readonly IssueReason[], title: string): void {
    reasons.forEach(reason => this.issues.push({ reason, title }));
  }

  /** Rethrows the error that ends the whole import. */
  addError(error: unknown, title: string): void {
    if (error instanceof AbortError) {
      throw error;
    }
    const reason = error instanceof EntryError ? error.reason : 'unreadable';
    this.addIssues([reason], truncateText(title, MAX_TITLE_LENGTH));
  }

  addOccurrence(occurrence: EntryOccurrence, groupedEntry: GroupedEntry): void {
    const { title } = groupedEntry.entry.content;
    if (occurrence.entry.isCancelled) {
      this.addIssues(['cancelled'], title);
      return;
    }
    const candidate = createImportCandidate(occurrence, groupedEntry, this.options);
    if (!candidate) {
      this.addIssues(['dateOutOfRange'], title);
    } else if (this.candidatesByKey.has(candidate.key)) {
      this.addIssues(['duplicate'], candidate.content.title);
    } else {
      this.candidatesByKey.set(candidate.key, candidate);
    }
  }
}
