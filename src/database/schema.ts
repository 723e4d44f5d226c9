import type { GeneratedAlways, Kysely } from 'kysely';

import type { BudgetItem } from '../domain/budget/budgetItem';
import type { LocalDate } from '../domain/dates';
import type { Destination } from '../domain/destinations/destination';
import type { EventFields } from '../domain/events/event';
import type { Genre } from '../domain/genres/genre';
import type { Photo } from '../domain/photos/photo';
import type { Recurrence } from '../domain/recurrence/series';
import type { Settings } from '../domain/settings/settings';
import type { Tag } from '../domain/tags/tag';

/** SQLite stores a boolean as 0 or 1. */
type WithIntegerBooleans<Entity> = {
  [Field in keyof Entity]: Entity[Field] extends boolean ? number : Entity[Field];
};

interface EventChildColumns {
  eventId: string;
  /** The zero-based index among the event's rows in this table. */
  order: number;
}

export interface EventTable extends WithIntegerBooleans<EventFields> {
  /** The rowid. It orders events by creation, even when their `createdAt` is equal. */
  creationIndex: GeneratedAlways<number>;
  id: string;
  sortOrder: number;
  recurrenceId: string | null;
  parentEventId: string | null;
  occurrenceDate: LocalDate | null;
  isModified: number;
  importKey: string | null;
  createdAt: string;
  updatedAt: string;
  /** `startTime`, or '' without one. Page cursors compare it, which NULL would prevent. */
  timeKey: GeneratedAlways<string>;
  /** The normalized title, notes and destination names. */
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
  eventTag: EventChildColumns & { tagId: string };
  photo: EventChildColumns & Photo;
  budgetItem: EventChildColumns & BudgetItem;
  destination: EventChildColumns & Destination & { searchText: string };
  recurrence: RecurrenceTable;
  settings: SettingsTable;
}

/** The database, or a transaction on it. */
export type Database = Kysely<DatabaseSchema>;
