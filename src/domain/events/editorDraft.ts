import { isEqual } from 'es-toolkit';
import * as z from 'zod';

import { idSchema } from '../validation';
import { createEmptyDraft, eventDraftSchema } from './eventDraft';

/** Text is kept as it was typed, even if Save would refuse or trim it. */
const fieldsSchema = z.object({ ...eventDraftSchema.shape, title: z.string(), notes: z.string() });

/** The unsaved state of one open Editor, which is stored so that it outlives the process. */
export const editorDraftSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  isNewEvent: z.boolean(),
  /** The form's values without the user's changes. */
  baseValues: fieldsSchema,
  values: fieldsSchema.extend({ tagText: z.string() }),
  isListTouched: z.boolean(),
});

export type EditorDraft = z.infer<typeof editorDraftSchema>;

export function hasUnsavedChanges({ baseValues, values }: EditorDraft): boolean {
  return !isEqual(values, { ...baseValues, tagText: '' });
}

/** Converts the draft of a deleted event. Its saved photos and its series do not carry over. */
export function toNewEventDraft(draft: EditorDraft): EditorDraft {
  const { baseValues, values } = draft;
  return {
    ...draft,
    isNewEvent: true,
    baseValues: createEmptyDraft(values.list, values.date),
    values: {
      ...values,
      photos: values.photos.filter(photo => photo.isStaged),
      budgetItems: values.budgetItems.map(item => ({ ...item, templateItemId: null })),
      recurrence: baseValues.recurrence === null ? values.recurrence : null,
    },
  };
}
