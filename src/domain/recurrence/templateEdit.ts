import { differenceBy, differenceWith, isEqual, pickBy } from 'es-toolkit';

import type { BudgetItem } from '../budget/budgetItem';
import { hasActual } from '../budget/costs';
import type { LocalTime } from '../dates';
import type { DestinationFields } from '../destinations/destination';
import type { EventContent } from '../events/event';
import { calculateEndDate } from '../events/eventDates';
import { endsAfterMidnight } from '../events/eventTimes';
import { createId } from '../ids';
import { normalizeSearchText } from '../search';
import { getTagKey } from '../tags/tag';
import { mergeLists, mergeValue, selectField, type Edit } from '../threeWayMerge';
import {
  createTemplate,
  getTemplateItemId,
  instantiateTemplateItem,
  type EventTemplate,
  type TemplateItem,
} from './template';

/** One occurrence's repeating fields, before and after an "All future" edit. */
type TemplateEdit = Edit<EventTemplate>;

function getDestinationKey({ name, query, address, lat, lng }: DestinationFields): string {
  return JSON.stringify([name, query, address, lat, lng]);
}

function getItemId(item: TemplateItem): string {
  return item.id;
}

/** Includes the added items. */
function listChangedItems({ before, after }: TemplateEdit): TemplateItem[] {
  return differenceWith(after.budgetItems, before.budgetItems, isEqual);
}

/** Applies only what `edit` changed, so that the target's own differences remain. */
export function applyEditToTemplate(target: EventTemplate, edit: TemplateEdit): EventTemplate {
  const itemsEdit = selectField(edit, 'budgetItems');
  const destinationsEdit = selectField(edit, 'destinations');
  const editedIdsById = matchEditedItems(target.budgetItems, edit);
  const items = target.budgetItems.map(item => ({
    ...item,
    id: editedIdsById.get(item.id) ?? item.id,
  }));
  // A changed item that the target lacks counts as an addition.
  const missingItems = differenceBy(listChangedItems(edit), items, getItemId);
  const before = differenceBy(itemsEdit.before, missingItems, getItemId);
  return {
    ...target,
    ...pickBy(edit.after, (value, field) => !isEqual(value, edit.before[field])),
    endTime: mergeEndTime(target, edit),
    tagNames: mergeLists(target.tagNames, selectField(edit, 'tagNames'), getTagKey),
    destinations: mergeLists(target.destinations, destinationsEdit, getDestinationKey),
    budgetItems: mergeLists(items, { ...itemsEdit, before }, getItemId).map(item =>
      mergeItemFields(item, itemsEdit),
    ),
  };
}

/** Skips an `endTime` that the merged `startTime` would move across midnight. */
function mergeEndTime(target: EventTemplate, edit: TemplateEdit): LocalTime | null {
  const startTime = mergeValue(target.startTime, selectField(edit, 'startTime'));
  if (startTime === null) {
    return null;
  }
  const dayCount = (mergeValue(target.endOffsetDays, selectField(edit, 'endOffsetDays')) ?? 0) + 1;
  const sources = edit.before.endTime === edit.after.endTime ? [target] : [edit.after, target];
  const compatibleSource = sources.find(
    source =>
      endsAfterMidnight({ ...source, startTime }, dayCount) === endsAfterMidnight(source, dayCount),
  );
  return compatibleSource?.endTime ?? null;
}

function mergeItemFields(target: TemplateItem, itemsEdit: Edit<TemplateItem[]>): TemplateItem {
  const before = itemsEdit.before.find(item => item.id === target.id);
  const after = itemsEdit.after.find(item => item.id === target.id);
  if (!before || !after) {
    return after ?? target;
  }
  // budgetMinor is in units of currency, so the two fields are merged as one value.
  const isAmountChanged =
    before.budgetMinor !== after.budgetMinor || before.currency !== after.currency;
  const { budgetMinor, currency } = isAmountChanged ? after : target;
  return {
    id: target.id,
    category: mergeValue(target.category, { before: before.category, after: after.category }),
    label: mergeValue(target.label, { before: before.label, after: after.label }),
    budgetMinor,
    currency,
  };
}

/** Applies `edit` to a later occurrence. Its date, list, photos and actuals stay as they are. */
export function applyEditToEvent<Event extends EventContent>(
  event: Event,
  edit: TemplateEdit,
): Event {
  const target = createTemplate(event);
  const { endOffsetDays, budgetItems, destinations, ...fields } = applyEditToTemplate(target, edit);
  const editedIdsById = matchEditedItems(target.budgetItems, edit);
  const savedItems = event.budgetItems.map(item => ({
    ...item,
    templateItemId: editedIdsById.get(getTemplateItemId(item)) ?? item.templateItemId,
  }));
  return {
    ...event,
    ...fields,
    endDate: calculateEndDate(event.date, endOffsetDays),
    budgetItems: restoreActuals(budgetItems, savedItems),
    destinations: destinations.map((destination, index) => ({
      ...destination,
      id: event.destinations[index]?.id ?? createId(),
    })),
  };
}

/**
 * Where `edit` adds or changes an item that `items` has only under another id, by category and
 * label, maps that id to the edited item's, so that the merge does not duplicate the item.
 */
function matchEditedItems(items: readonly TemplateItem[], edit: TemplateEdit): Map<string, string> {
  const unlinkedItems = differenceBy(items, edit.after.budgetItems, getItemId);
  const editedIdsById = new Map<string, string>();
  for (const editedItem of differenceBy(listChangedItems(edit), items, getItemId)) {
    const match = unlinkedItems.find(
      item => !editedIdsById.has(item.id) && isSameExpense(item, editedItem),
    );
    if (match) {
      editedIdsById.set(match.id, editedItem.id);
    }
  }
  return editedIdsById;
}

function isSameExpense(first: TemplateItem, second: TemplateItem): boolean {
  return (
    first.category === second.category &&
    normalizeSearchText(first.label) === normalizeSearchText(second.label)
  );
}

/** Converts merged items back to rows. An item with an actual stays, and keeps its currency. */
function restoreActuals(
  mergedItems: readonly TemplateItem[],
  savedItems: readonly BudgetItem[],
): BudgetItem[] {
  const items = mergedItems.map(mergedItem => {
    const savedItem = savedItems.find(item => getTemplateItemId(item) === mergedItem.id);
    if (!savedItem) {
      return instantiateTemplateItem(mergedItem);
    }
    const isAmountLocked = hasActual(savedItem) && savedItem.currency !== mergedItem.currency;
    const { budgetMinor, currency } = isAmountLocked ? savedItem : mergedItem;
    return { ...savedItem, ...mergedItem, id: savedItem.id, budgetMinor, currency };
  });
  const keptIds = new Set(items.map(item => item.id));
  return [...items, ...savedItems.filter(item => hasActual(item) && !keptIds.has(item.id))];
}
