import type { DestinationFields } from '../destinations/destination';
import type { DatedEvent, EventContent } from '../events/event';

export const MAX_FILE_SIZE_BYTES = 20_000_000;
const MAX_EVENT_COUNT = 20_000;

/** Why an event was left out of an import, or why a part of it was. */
export const ISSUE_REASONS = {
  skipped: [
    'alreadyImported',
    'duplicate',
    'cancelled',
    'unreadable',
    'dateOutOfRange',
    'ruleTooLong',
  ],
  shortened: ['ruleLimited', 'titleTooLong', 'notesTooLong', 'tagTooLong', 'locationTooLong'],
} as const;

export type IssueKind = keyof typeof ISSUE_REASONS;
export type IssueReason = (typeof ISSUE_REASONS)[IssueKind][number];

export interface ImportIssue {
  reason: IssueReason;
  title: string;
}

/** What the occurrences of a calendar entry share. `title` is empty without a SUMMARY. */
export interface EntryContent extends Pick<EventContent, 'title' | 'notes' | 'tagNames'> {
  destination: DestinationFields | null;
}

/** An event that the user can select for import. */
export interface ImportCandidate
  extends EntryContent, Pick<DatedEvent, 'list' | 'date' | 'startTime' | 'endDate'> {
  importKey: string;
  /** The id of the event that Wend exported this one from. */
  exportedEventId: string | null;
  isRecurring: boolean;
}

export interface ImportPreview {
  /** In ascending date order. */
  candidates: ImportCandidate[];
  issues: ImportIssue[];
}

type CalendarFileErrorCode = 'notCalendar' | 'fileTooLarge' | 'tooManyEvents';

/** The whole file was refused. */
export class CalendarFileError extends Error {
  override name = 'CalendarFileError';
  readonly code: CalendarFileErrorCode;

  constructor(code: CalendarFileErrorCode) {
    super(`calendar file refused with code ${code}`);
    this.code = code;
  }
}

export function assertEventCount(eventCount: number): void {
  if (eventCount > MAX_EVENT_COUNT) {
    throw new CalendarFileError('tooManyEvents');
  }
}
