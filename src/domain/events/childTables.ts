import * as z from 'zod';

import { attachmentSchema, MAX_ATTACHMENT_COUNT } from '../attachments/attachment';
import { budgetItemSchema } from '../budget/budgetItem';
import { checklistItemSchema, MAX_CHECKLIST_ITEM_COUNT } from '../checklist/checklistItem';
import { exchangeRateSchema } from '../budget/exchangeRate';
import { destinationSchema } from '../destinations/destination';
import { MAX_PHOTO_COUNT, photoSchema } from '../photos/photo';
import { idSchema } from '../validation';

const positionFields = {
  eventId: idSchema,
  /** The zero-based index among the event's rows in the table. */
  order: z.int().min(0),
};

const ORDERED_ITEM_KEYS = [['id'], ['eventId', 'order']] as const;

/**
 * The tables whose rows belong to one event, by their name in `data.json` and in `EventRecord`.
 * Reading, saving, backup, restore and the integrity checks iterate over them.
 */
export const CHILD_TABLES = {
  eventTags: {
    sqlName: 'eventTag',
    rowSchema: z.object({ tagId: idSchema, ...positionFields }),
    uniqueKeys: [['eventId', 'tagId']],
  },
  photos: {
    sqlName: 'photo',
    rowSchema: photoSchema.extend({
      ...positionFields,
      order: positionFields.order.lt(MAX_PHOTO_COUNT),
    }),
    uniqueKeys: ORDERED_ITEM_KEYS,
  },
  attachments: {
    sqlName: 'attachment',
    rowSchema: attachmentSchema.extend({
      ...positionFields,
      order: positionFields.order.lt(MAX_ATTACHMENT_COUNT),
    }),
    uniqueKeys: ORDERED_ITEM_KEYS,
  },
  budgetItems: {
    sqlName: 'budgetItem',
    rowSchema: budgetItemSchema.safeExtend(positionFields),
    uniqueKeys: ORDERED_ITEM_KEYS,
  },
  exchangeRates: {
    sqlName: 'exchangeRate',
    rowSchema: exchangeRateSchema.safeExtend(positionFields),
    uniqueKeys: [
      ['eventId', 'order'],
      ['eventId', 'sourceCurrency'],
    ],
  },
  destinations: {
    sqlName: 'destination',
    rowSchema: destinationSchema.safeExtend(positionFields),
    uniqueKeys: ORDERED_ITEM_KEYS,
  },
  checklistItems: {
    sqlName: 'checklistItem',
    rowSchema: checklistItemSchema.safeExtend({
      ...positionFields,
      order: positionFields.order.lt(MAX_CHECKLIST_ITEM_COUNT),
    }),
    uniqueKeys: ORDERED_ITEM_KEYS,
  },
} as const;

export type ChildTableName = keyof typeof CHILD_TABLES;
export type ChildRowSchemas = {
  [Table in ChildTableName]: (typeof CHILD_TABLES)[Table]['rowSchema'];
};
export type ChildRow<Table extends ChildTableName> = z.infer<ChildRowSchemas[Table]>;
export type ChildRows = { [Table in ChildTableName]: ChildRow<Table>[] };

export const CHILD_TABLE_NAMES = Object.keys(CHILD_TABLES) as ChildTableName[];

/** The tables that an `EventRecord` holds as arrays of items. It holds `eventTags` as `tagNames`. */
export const ITEM_TABLE_NAMES = CHILD_TABLE_NAMES.filter(table => table !== 'eventTags');

/** The rows of one event without their position fields. Each array is in display order. */
export type EventItems = {
  [Table in (typeof ITEM_TABLE_NAMES)[number]]: Omit<
    ChildRow<Table>,
    keyof typeof positionFields
  >[];
};
