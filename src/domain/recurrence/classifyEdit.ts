import { isEqual } from 'es-toolkit';

import type { EventContent } from '../events/event';
import type { EventDraft } from '../events/eventDraft';
import type { RecurrenceRule } from './rule';
import type { SeriesScope } from './series';
import { createTemplate } from './template';

/**
 * Returns the scopes that the user can choose for an edit of `occurrence`. There are none when
 * only the list, photos or actuals changed, because those never propagate.
 */
export function getAvailableScopes(
  occurrence: EventContent,
  rule: RecurrenceRule,
  draft: EventDraft,
): SeriesScope[] {
  if (isRuleChanged(rule, draft.recurrence)) {
    return ['allFuture'];
  }
  const isRepeatingFieldChanged =
    draft.date !== occurrence.date || !isEqual(createTemplate(occurrence), createTemplate(draft));
  return isRepeatingFieldChanged ? ['thisOne', 'allFuture'] : [];
}

/** Whether the frequency or the interval differs, or the rule was removed. */
export function isPatternChanged(rule: RecurrenceRule, editedRule: RecurrenceRule | null): boolean {
  return editedRule?.freq !== rule.freq || editedRule.interval !== rule.interval;
}

export function isRuleChanged(rule: RecurrenceRule, editedRule: RecurrenceRule | null): boolean {
  return isPatternChanged(rule, editedRule) || editedRule?.until !== rule.until;
}
