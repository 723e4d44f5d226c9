import * as z from 'zod';

import type { BudgetItem } from '../budget/budgetItem';
import type { LocalDate } from '../dates';
import type { Destination } from '../destinations/destination';
import { importSnapshotSchema } from '../import/importSnapshot';
import type { Photo } from '../photos/photo';
import {
  idSchema,
  localDateSchema,
  localTimeSchema,
  createErrorParams,
  textSchema,
} from '../validation';
import type { EventItems } from './childTables';

export const EVENT_LISTS = ['went', 'want'] as const;
export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTES_LENGTH = 5000;

/** The rule for each single-valued field that the user edits. */
export const eventFieldSchemas = {
  title: textSchema
    .min(1, createErrorParams('titleRequired'))
    .max(MAX_TITLE_LENGTH, createErrorParams('titleTooLong')),
  list: z.enum(EVENT_LISTS),
  /** Null for a Someday event. */
  date: localDateSchema.nullable(),
  startTime: localTimeSchema.nullable(),
  /** On the last day of the event, or on the next day if `endsAfterMidnight`. */
  endTime: localTimeSchema.nullable(),
  /** Inclusive. */
  endDate: localDateSchema.nullable(),
  notes: textSchema.max(MAX_NOTES_LENGTH, createErrorParams('notesTooLong')),
  genreId: idSchema.nullable(),
  mapDisplay: z.boolean(),
  /** The event that this one is an activity of. */
  tripId: idSchema.nullable(),
};

/** The values that every Someday event has. */
export const SOMEDAY_FIELDS = {
  list: 'want',
  date: null,
  startTime: null,
  endTime: null,
  endDate: null,
  tripId: null,
} as const;

export const SOMEDAY_FIELD_NAMES = Object.keys(SOMEDAY_FIELDS) as (keyof typeof SOMEDAY_FIELDS)[];

export const eventFieldsSchema = z
  .object(eventFieldSchemas)
  .refine(
    event =>
      event.date !== null ||
      SOMEDAY_FIELD_NAMES.every(name => event[name] === SOMEDAY_FIELDS[name]),
    {
      error: 'date can be null only in the list "want", without a time, an endDate or a tripId',
      path: ['date'],
    },
  )
  .refine(({ date, endDate }) => date === null || endDate === null || endDate >= date, {
    ...createErrorParams('endDateBeforeDate'),
    path: ['endDate'],
  })
  .refine(({ startTime, endTime }) => endTime === null || startTime !== null, {
    error: 'endTime must be null when startTime is null',
    path: ['endTime'],
  });

/** The rule for each single-valued field that the app maintains. The Editor's draft omits them. */
export const recordFieldsSchema = z.object({
  recurrenceId: idSchema.nullable(),
  /** The period that the event fills in its series, if any. A This one move keeps it. */
  occurrenceDate: localDateSchema.nullable(),
  /** Whether the occurrence has a This one edit, other than of `mapDisplay`. */
  isModified: z.boolean(),
  /** Identifies the calendar entry that the event was imported from. */
  importKey: z.string().nullable(),
  /** Null unless version 2 or later imported the event from a calendar. */
  importSnapshot: importSnapshotSchema.nullable(),
});

export const EVENT_FIELD_NAMES = eventFieldsSchema.keyof().options;

export type EventList = (typeof EVENT_LISTS)[number];
export type EventFields = z.infer<typeof eventFieldsSchema>;
export type RecordFields = z.infer<typeof recordFieldsSchema>;

/** Everything that the Editor changes in one event. Each array is in display order. */
export interface EventContent extends EventFields {
  tagNames: string[];
  budgetItems: BudgetItem[];
  destinations: Destination[];
  photos: Photo[];
}

/** An event with its child rows. It is always read and written whole. */
export interface EventRecord extends EventContent, RecordFields, EventItems {
  id: string;
  /** Derived when the record is read. An event that has activities is a trip. */
  activityCount: number;
  /** The trip that `tripId` referred to when the event was read. It is never written. */
  savedTrip: Pick<EventRecord, 'id' | 'exchangeRates'> | null;
}

/** Any event but a Someday event. `isDated` narrows to it. */
export interface DatedEvent extends EventRecord {
  date: LocalDate;
}

/** Creates a record that belongs to no series. */
export function createEventRecord(id: string, content: EventContent): EventRecord {
  return {
    ...content,
    id,
    recurrenceId: null,
    occurrenceDate: null,
    isModified: false,
    importKey: null,
    importSnapshot: null,
    exchangeRates: [],
    savedTrip: null,
    checklistItems: [],
    attachments: [],
    activityCount: 0,
  };
}
