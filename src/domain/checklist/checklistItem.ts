import * as z from 'zod';

import {
  createErrorParams,
  idSchema,
  localDateSchema,
  localTimeSchema,
  textSchema,
} from '../validation';

export const MAX_CHECKLIST_ITEM_COUNT = 200;
const MAX_CHECKLIST_TEXT_LENGTH = 100;

export const checklistTextSchema = textSchema
  .min(1, createErrorParams('checklistTextRequired'))
  .max(MAX_CHECKLIST_TEXT_LENGTH, createErrorParams('checklistTextTooLong'));

/** What users call a to-do. */
export const checklistItemSchema = z
  .object({
    id: idSchema,
    text: checklistTextSchema,
    isDone: z.boolean(),
    dueDate: localDateSchema.nullable(),
    dueTime: localTimeSchema.nullable(),
  })
  .refine(({ dueDate, dueTime }) => dueTime === null || dueDate !== null, {
    error: 'dueTime must be null when dueDate is null',
    path: ['dueTime'],
  });

export type ChecklistItem = z.infer<typeof checklistItemSchema>;
