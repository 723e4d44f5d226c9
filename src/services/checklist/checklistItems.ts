import { clamp } from 'es-toolkit';

import { findPreviousChecklistEventId } from '../../database/repositories/checklistRepository';
import { listEventRecords } from '../../database/repositories/eventReadRepository';
import type { Database } from '../../database/schema';
import type { ChecklistFormOutput } from '../../domain/checklist/checklistForm';
import { checklistItemSchema, type ChecklistItem } from '../../domain/checklist/checklistItem';
import { copyChecklistItems } from '../../domain/checklist/copyChecklistItems';
import { createId } from '../../domain/ids';
import { isOccurrence, type Occurrence } from '../../domain/recurrence/series';
import { updateEvent } from '../events/updateEvent';
import type { ServiceContext, StorageContext } from '../ServiceContext';

interface ItemReference {
  eventId: string;
  itemId: string;
}

export interface ChecklistSaveRequest extends ChecklistFormOutput {
  eventId: string;
  /** The item that takes the first text. If no item has this id, the items are appended. */
  itemId: string;
}

function updateChecklist(
  context: StorageContext,
  eventId: string,
  changeItems: (items: ChecklistItem[]) => ChecklistItem[],
): Promise<void> {
  return updateEvent(context, eventId, event => ({
    checklistItems: changeItems(event.checklistItems),
  }));
}

/** Puts `insertedItems` at `index`, and removes any other item that has one of their ids. */
function insertItems(items: ChecklistItem[], index: number, insertedItems: ChecklistItem[]) {
  const otherItems = items.filter(item => !insertedItems.some(({ id }) => id === item.id));
  return [...otherItems.slice(0, index), ...insertedItems, ...otherItems.slice(index)];
}

/** Saves one item for each text. A due date then asks for the notification permission. */
export async function saveChecklistItems(
  context: ServiceContext,
  { eventId, itemId, texts, dueDate, dueTime }: ChecklistSaveRequest,
): Promise<void> {
  await updateChecklist(context, eventId, items => {
    const editedItem = items.find(item => item.id === itemId);
    const firstItem = editedItem ?? { id: itemId, isDone: false };
    const savedItems = texts.map((text, index) => {
      const item = index === 0 ? firstItem : { id: createId(), isDone: false };
      return checklistItemSchema.parse({ ...item, text, dueDate, dueTime });
    });
    return insertItems(items, editedItem ? items.indexOf(editedItem) : items.length, savedItems);
  });
  if (dueDate !== null) {
    // The system shows no prompt once the user has decided.
    await context.notifier.requestPermission('deadline').catch(context.reportError);
  }
}

export function setChecklistItemDone(
  context: StorageContext,
  { eventId, itemId, isDone }: ItemReference & { isDone: boolean },
): Promise<void> {
  return updateChecklist(context, eventId, items =>
    items.map(item => (item.id === itemId ? { ...item, isDone } : item)),
  );
}

export function moveChecklistItem(
  context: StorageContext,
  { eventId, itemId, offset }: ItemReference & { offset: number },
): Promise<void> {
  return updateChecklist(context, eventId, items => {
    const sourceIndex = items.findIndex(item => item.id === itemId);
    const movedItems = items.filter(item => item.id === itemId);
    return insertItems(items, clamp(sourceIndex + offset, 0, items.length), movedItems);
  });
}

export function deleteChecklistItem(
  context: StorageContext,
  { eventId, itemId }: ItemReference,
): Promise<void> {
  return updateChecklist(context, eventId, items => items.filter(item => item.id !== itemId));
}

/** Reverts `deleteChecklistItem`. */
export function restoreChecklistItem(
  context: StorageContext,
  { eventId, item, index }: { eventId: string; item: ChecklistItem; index: number },
): Promise<void> {
  return updateChecklist(context, eventId, items => insertItems(items, index, [item]));
}

export async function findPreviousChecklistEvent(
  database: Database,
  occurrence: Pick<Occurrence, 'recurrenceId' | 'date'>,
): Promise<Occurrence | null> {
  const eventId = await findPreviousChecklistEventId(database, occurrence);
  const events = eventId === null ? [] : await listEventRecords(database, [eventId]);
  return events.find(isOccurrence) ?? null;
}

/** Copies the items of `findPreviousChecklistEvent`. An event that has items is not changed. */
export function reusePreviousChecklist(context: StorageContext, eventId: string): Promise<void> {
  return updateEvent(context, eventId, async (event, transaction) => {
    if (!isOccurrence(event) || event.checklistItems.length > 0) {
      return {};
    }
    const previousEvent = await findPreviousChecklistEvent(transaction, event);
    return { checklistItems: previousEvent ? copyChecklistItems(previousEvent, event.date) : [] };
  });
}
