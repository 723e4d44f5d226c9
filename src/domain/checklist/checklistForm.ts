import { compact } from 'es-toolkit';
import * as z from 'zod';

import { createErrorParams, textSchema } from '../validation';
import { checklistItemSchema, checklistTextSchema } from './checklistItem';

const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]/;
/** The bullet or empty checkbox with which a notes app starts each line of a copied list. */
const LIST_MARKER_PATTERN = /^(?:[-*]\s+(?:\[ \])?|[•◦・☐□])/;

export function splitItemTexts(text: string): string[] {
  const lines = text.split(LINE_BREAK_PATTERN);
  return compact(lines.map(line => line.trim().replace(LIST_MARKER_PATTERN, '').trim()));
}

/** Each line of `texts` becomes one item, and at most `maxItemCount` are accepted. */
export function createChecklistFormSchema(maxItemCount: number) {
  return z.object({
    texts: textSchema
      .transform(splitItemTexts)
      .refine(texts => texts.length > 0, createErrorParams('checklistTextRequired'))
      .refine(texts => texts.length <= maxItemCount, createErrorParams('tooManyChecklistItems'))
      .refine(
        texts => texts.every(text => checklistTextSchema.safeParse(text).success),
        createErrorParams('checklistTextTooLong'),
      ),
    dueDate: checklistItemSchema.shape.dueDate,
    dueTime: checklistItemSchema.shape.dueTime,
  });
}

type ChecklistFormSchema = ReturnType<typeof createChecklistFormSchema>;
export type ChecklistFormOutput = z.output<ChecklistFormSchema>;
