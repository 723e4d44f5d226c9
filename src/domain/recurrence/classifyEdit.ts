import { isEqual } from 'es-toolkit';

import type { EventContent } from '../events/event';
import type { EventDetails, EventDraft } from '../events/eventDraft';
import { selectRuleFields, type RecurrenceRule } from './rule';
import type { SeriesScope } from './series';
import { createTemplate } from './template';

export function isRuleChanged(
  rule: RecurrenceRule | null,
  editedRule: RecurrenceRule | null,
): boolean {
  return !isEqual(rule && selectRuleFields(rule), editedRule);
}

/** False when only the list, photos or actuals differ, because those never propagate. */
export function isRepeatingFieldChanged(event: EventContent, editedEvent: EventContent): boolean {
  return (
    editedEvent.date !== event.date || !isEqual(createTemplate(event), createTemplate(editedEvent))
  );
}

/** Returns the scopes that the user can choose for an edit. With none, it affects only `event`. */
export function getAvailableScopes(event: EventDetails, draft: EventDraft): SeriesScope[] {
  if (event.recurrenceId === null) {
    return [];
  }
  if (isRuleChanged(event.recurrence, draft.recurrence)) {
    return ['allFuture'];
  }
  return event.recurrence && isRepeatingFieldChanged(event, draft) ? ['thisOne', 'allFuture'] : [];
}
