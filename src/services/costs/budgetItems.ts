import { applyChangeSet } from '../../database/repositories/changeSetRepository';
import { findEventDetails, findSavedEvent } from '../../database/repositories/eventReadRepository';
import { budgetItemSchema, type BudgetItem } from '../../domain/budget/budgetItem';
import { applyItemEdit, type ItemEdit } from '../../domain/budget/itemEdit';
import { listItemsPayableAsBudgeted } from '../../domain/budget/payments';
import { toLocalDate } from '../../domain/dates';
import { eventDraftSchema } from '../../domain/events/eventDraft';
import { planEventSave } from '../../domain/events/planEventSave';
import type { SeriesScope } from '../../domain/recurrence/series';
import { updateEvent } from '../events/updateEvent';
import type { StorageContext } from '../ServiceContext';

export interface BudgetItemAddition {
  eventId: string;
  item: BudgetItem;
}

export interface BudgetItemEditRequest {
  eventId: string;
  edit: ItemEdit;
  scope: SeriesScope;
}

export interface ActualsRequest {
  eventId: string;
  actuals: readonly Pick<BudgetItem, 'id' | 'actualMinor'>[];
}

export function addBudgetItem(
  context: StorageContext,
  { eventId, item }: BudgetItemAddition,
): Promise<void> {
  return updateEvent(context, eventId, ({ budgetItems }) => ({
    budgetItems: [...budgetItems, budgetItemSchema.parse(item)],
  }));
}

/** Applies `edit` to the stored event, and to its series if `scope` says so, in one transaction. */
export function editBudgetItem(
  { database, clock }: StorageContext,
  { eventId, edit, scope }: BudgetItemEditRequest,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const event = await findEventDetails(transaction, eventId);
    if (!event) {
      throw new Error(`eventId ${eventId} does not exist`);
    }
    const currentTime = clock.getCurrentTime();
    const draft = eventDraftSchema.parse(applyItemEdit(event, edit));
    const saved = await findSavedEvent(transaction, eventId);
    const changeSet = planEventSave(saved, { eventId, draft, scope }, toLocalDate(currentTime));
    await applyChangeSet(transaction, changeSet, currentTime);
  });
}

export function setActuals(
  context: StorageContext,
  { eventId, actuals }: ActualsRequest,
): Promise<void> {
  return updateEvent(context, eventId, ({ budgetItems }) => ({
    budgetItems: budgetItems.map(item => {
      const actual = actuals.find(({ id }) => id === item.id);
      return actual ? budgetItemSchema.parse({ ...item, actualMinor: actual.actualMinor }) : item;
    }),
  }));
}

/** Resolves with the changed items as they were before, which `setActuals` can restore. */
export async function payAsBudgeted(
  context: StorageContext,
  eventId: string,
): Promise<BudgetItem[]> {
  let unpaidItems: BudgetItem[] = [];
  await updateEvent(context, eventId, ({ budgetItems }) => {
    unpaidItems = listItemsPayableAsBudgeted(budgetItems);
    return {
      budgetItems: budgetItems.map(item =>
        unpaidItems.includes(item) ? { ...item, actualMinor: item.budgetMinor } : item,
      ),
    };
  });
  return unpaidItems;
}
