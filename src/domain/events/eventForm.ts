import * as z from 'zod';

import type { LocalDate } from '../dates';
import type { RecurrenceRule } from '../recurrence/rule';
import { TAG_PREFIX_PATTERN } from '../search';
import { cleanTagName, deduplicateTagNames, tagNameSchema } from '../tags/tag';
import { createErrorParams } from '../validation';
import { eventDraftSchema, type EventDraft } from './eventDraft';
import { isUntilBeforeDate, previewRule } from './previewRule';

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
  // Any other failure of a saved series depends on its events, so the scope sheet reports it.
  function findRuleErrorCode(rule: RecurrenceRule, date: LocalDate) {
    if (savedRule === null) {
      return previewRule(null, rule, date, today).failure?.code;
    }
    return isUntilBeforeDate(savedRule, rule, date) ? 'untilBeforeDate' : undefined;
  }

  return eventDraftSchema
    .safeExtend({ tagText: tagTextSchema })
    .superRefine(({ recurrence, date }, context) => {
      const errorCode = recurrence && date && findRuleErrorCode(recurrence, date);
      if (errorCode) {
        context.addIssue({ code: 'custom', path: ['recurrence'], message: errorCode });
      }
    })
    .transform(({ tagText, ...draft }): EventDraft => ({
      ...draft,
      tagNames: appendTagText(draft.tagNames, tagText),
    }));
}
