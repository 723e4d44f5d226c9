import { pickBy } from 'es-toolkit';

import { toEventDraft, type EventDetails, type EventDraft } from '../events/eventDraft';
import { getAvailableScopes } from '../recurrence/classifyEdit';
import type { SeriesScope } from '../recurrence/series';
import type { BudgetItem } from './budgetItem';
import { hasBudget } from './costs';

export interface ItemEdit {
  before: BudgetItem;
  /** Null removes the item. */
  after: BudgetItem | null;
}

/** Applies only the fields that the edit changes, because `event` can be newer than `before`. */
export function applyItemEdit(event: EventDetails, { before, after }: ItemEdit): EventDraft {
  const changedFields = after && pickBy(after, (value, field) => value !== before[field]);
  const budgetItems = changedFields
    ? event.budgetItems.map(item => (item.id === before.id ? { ...item, ...changedFields } : item))
    : event.budgetItems.filter(item => item.id !== before.id);
  return { ...toEventDraft(event), budgetItems };
}

/** Returns no scope for an actual, or for an unbudgeted cost that was added to this occurrence. */
export function listItemEditScopes(event: EventDetails, edit: ItemEdit): SeriesScope[] {
  // An item has no templateItemId in the occurrence to which the user added it, even for All future.
  const canRepeat = edit.before.templateItemId !== null || hasBudget(edit.before);
  return canRepeat ? getAvailableScopes(event, applyItemEdit(event, edit)) : [];
}
