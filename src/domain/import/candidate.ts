import type { BudgetItem } from '../budget/budgetItem';
import type { DestinationFields } from '../destinations/destination';
import { createEventRecord, type EventContent, type EventRecord } from '../events/event';
import { createId } from '../ids';
import type { Edit } from '../threeWayMerge';
import type { ImportedValues, ImportSnapshot } from './importSnapshot';
import type { ImportIssue } from './issues';

/** A valid event without row ids. An empty `title` becomes "Untitled event". */
export interface ImportContent
  extends ImportedValues, Pick<EventContent, 'list' | 'notes' | 'genreId' | 'tagNames'> {
  budgetItems: Omit<BudgetItem, 'id' | 'templateItemId'>[];
  destinations: DestinationFields[];
}

/** Stored with the event, so that a later import recognizes it. */
export interface ImportOrigin {
  importKey: string;
  importSnapshot: ImportSnapshot;
}

/** A repeating entry. The candidates that have its `key` are one row of the preview. */
export interface ImportRepeat {
  key: string;
  title: string;
  isOpenEnded: boolean;
}

export interface ImportUpdate {
  eventId: string;
  /** The values of the event when the preview was made. */
  eventValues: ImportedValues;
  /** What the file has changed since the last import. */
  fileEdit: Edit<ImportedValues>;
}

/** An event of a calendar or a spreadsheet, which the user can select for import. */
export interface ImportCandidate {
  /** Unique in the file, and the same each time that the file is read. */
  key: string;
  content: ImportContent;
  /**
   * Set if the notes come from HTML, and `content.notes` only approximates them. The conversion is
   * slow and the preview shows no notes, so it runs only for the events that are imported.
   */
  convertNotes?: () => string;
  isInitiallySelected: boolean;
  origin?: ImportOrigin;
  repeat?: ImportRepeat;
  /** Names the zone of the times if it is not the device's, as in "New York time". */
  zoneLabel?: string;
  /** Set if the candidate changes a stored event instead of adding one. */
  update?: ImportUpdate;
}

export interface ImportPreview {
  candidates: ImportCandidate[];
  issues: ImportIssue[];
}

/** `defaults` apply where the candidate has no value. */
export function createImportedEvent(
  id: string,
  { content, convertNotes, origin }: ImportCandidate,
  defaults: Pick<EventContent, 'title' | 'genreId'>,
): EventRecord {
  const event = createEventRecord(id, {
    ...content,
    title: content.title || defaults.title,
    notes: convertNotes?.() ?? content.notes,
    genreId: content.genreId ?? defaults.genreId,
    tripId: null,
    mapDisplay: false,
    destinations: content.destinations.map(destination => ({ ...destination, id: createId() })),
    budgetItems: content.budgetItems.map(item => ({
      ...item,
      id: createId(),
      templateItemId: null,
    })),
    photos: [],
  });
  return { ...event, ...origin };
}
