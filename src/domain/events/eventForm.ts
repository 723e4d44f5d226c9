import * as z from 'zod';

import type { LocalDate } from '../dates';
import { findRuleEditError } from '../recurrence/previewRule';
import type { RecurrenceRule } from '../recurrence/rule';
import { TAG_PREFIX_PATTERN } from '../search';
import { cleanTagName, deduplicateTagNames, tagNameSchema } from '../tags/tag';
import { createErrorParams } from '../validation';
import { eventDraftSchema, type EventDraft } from './eventDraft';

export interface EventFormValues extends EventDraft {
  /** The text in the tag input that is not a chip yet. */
  tagText: string;
}

/** Splits at a comma of any width, and at each `#` that starts a tag. */
function splitTagText(tagText: string): string[] {
  return tagText
    .split(/[,，、]/)
    .flatMap(text => text.split(TAG_PREFIX_PATTERN))
    .map(cleanTagName)
    .filter(name => name !== '');
}

/** Returns `tagNames` followed by the tags in `tagText` that it does not have. */
export function appendTagText(tagNames: readonly string[], tagText: string): string[] {
  return deduplicateTagNames([...tagNames, ...splitTagText(tagText)]);
}

export const tagTextSchema = z
  .string()
  .refine(
    tagText => splitTagText(tagText).every(name => tagNameSchema.safeParse(name).success),
    createErrorParams('tagNameTooLong'),
  );

/** Converts the form's values to a draft. `savedRule` is the rule of the event's series, if any. */
export function createEventFormSchema(savedRule: RecurrenceRule | null, today: LocalDate) {
  return eventDraftSchema
    .safeExtend({ tagText: tagTextSchema })
    .superRefine(({ recurrence, date }, context) => {
      const errorCode = findRuleEditError(savedRule, recurrence, date, today);
      if (errorCode) {
        context.addIssue({ code: 'custom', path: ['recurrence'], message: errorCode });
      }
    })
    .transform(({ tagText, ...draft }): EventDraft => ({
      ...draft,
      tagNames: appendTagText(draft.tagNames, tagText),
    }));
}
