import type { GeneratedAlways, Kysely } from 'kysely';

import type { ChildRow } from '../domain/events/childTables';
import type { EventFields, RecordFields } from '../domain/events/event';
import type { Genre } from '../domain/genres/genre';
import type { Recurrence } from '../domain/recurrence/series';
import type { Settings } from '../domain/settings/settings';
import type { Tag } from '../domain/tags/tag';
import type { WithIntegerBooleans } from './booleanColumns';

export interface EventTable extends WithIntegerBooleans<
  EventFields & Omit<RecordFields, 'importSnapshot'>
> {
  /** The rowid. It orders events by creation, even when their `createdAt` is equal. */
  creationIndex: GeneratedAlways<number>;
  id: string;
  sortOrder: number;
  parentEventId: string | null;
  /** JSON. */
  importSnapshot: string | null;
  createdAt: string;
  updatedAt: string;
  /** `startTime`, or '' without one. Page cursors compare it, which NULL would prevent. */
  timeKey: GeneratedAlways<string>;
  /** The normalized title, notes, destination names and checklist texts. */
  searchText: string;
}

export interface TagTable extends Tag {
  /** The result of `getTagKey`. */
  nameKey: string;
  /** The normalized name. */
  searchText: string;
}

export interface RecurrenceTable extends Omit<Recurrence, 'excludedDates' | 'template'> {
  /** JSON. */
  excludedDates: string;
  /** JSON. */
  template: string;
}

/** The table has one row, with the id 1. */
export interface SettingsTable extends WithIntegerBooleans<Settings> {
  id: number;
}

export interface DatabaseSchema {
  event: EventTable;
  genre: WithIntegerBooleans<Genre>;
  tag: TagTable;
  /** Deleting or merging a tag leaves gaps in `order`; the lowest value marks the first tag. */
  eventTag: ChildRow<'eventTags'>;
  photo: ChildRow<'photos'>;
  attachment: ChildRow<'attachments'>;
  budgetItem: ChildRow<'budgetItems'>;
  exchangeRate: ChildRow<'exchangeRates'>;
  destination: ChildRow<'destinations'> & { searchText: string };
  checklistItem: WithIntegerBooleans<ChildRow<'checklistItems'>>;
  recurrence: RecurrenceTable;
  settings: SettingsTable;
  /** `content` is an `EditorDraft` as JSON. */
  editorDraft: { id: string; content: string };
}

/** The database, or a transaction on it. */
export type Database = Kysely<DatabaseSchema>;
