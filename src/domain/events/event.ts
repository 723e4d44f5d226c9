import * as z from 'zod';

import type { BudgetItem } from '../budget/budgetItem';
import type { Destination } from '../destinations/destination';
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
  date: localDateSchema,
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

export const eventFieldsSchema = z
  .object(eventFieldSchemas)
  .refine(({ date, endDate }) => endDate === null || endDate >= date, {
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
    activityCount: 0,
  };
}
