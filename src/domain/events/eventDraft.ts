import { pick } from 'es-toolkit';
import * as z from 'zod';

import { budgetItemSchema } from '../budget/budgetItem';
import type { LocalDate } from '../dates';
import { destinationSchema } from '../destinations/destination';
import type { Genre } from '../genres/genre';
import { MAX_PHOTO_COUNT, photoDraftSchema } from '../photos/photo';
import { recurrenceRuleSchema, selectRuleFields, type AnchoredRule } from '../recurrence/rule';
import { tagNamesSchema } from '../tags/tag';
import { eventFieldsSchema, type EventContent, type EventList, type EventRecord } from './event';

/** The Event Editor's form values, and the input of `saveEvent`. */
export const eventDraftSchema = eventFieldsSchema.safeExtend({
  tagNames: tagNamesSchema,
  budgetItems: z.array(budgetItemSchema),
  destinations: z.array(destinationSchema),
  photos: z.array(photoDraftSchema).max(MAX_PHOTO_COUNT),
  recurrence: recurrenceRuleSchema.nullable(),
});

const DRAFT_FIELD_NAMES = eventDraftSchema.keyof().options;

export type EventDraft = z.infer<typeof eventDraftSchema>;

/** A saved event with its genre and the rule of its series. */
export interface EventDetails extends EventRecord {
  genre: Genre | null;
  recurrence: AnchoredRule | null;
}

export function createEmptyDraft(list: EventList, date: LocalDate | null): EventDraft {
  return {
    title: '',
    list,
    date,
    startTime: null,
    endTime: null,
    endDate: null,
    notes: '',
    genreId: null,
    mapDisplay: false,
    tripId: null,
    tagNames: [],
    budgetItems: [],
    destinations: [],
    photos: [],
    recurrence: null,
  };
}

export function toEventDraft(event: EventDetails): EventDraft {
  return {
    ...pick(event, DRAFT_FIELD_NAMES),
    photos: event.photos.map(photo => ({ ...photo, isStaged: false })),
    recurrence: event.recurrence && selectRuleFields(event.recurrence),
  };
}

export function toEventContent({ recurrence, photos, ...fields }: EventDraft): EventContent {
  return { ...fields, photos: photos.map(({ isStaged, ...photo }) => photo) };
}
