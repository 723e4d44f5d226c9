import { budgetItemSchema, type BudgetItem } from '../../domain/budget/budgetItem';
import { updateEvent } from '../events/updateEvent';
import type { StorageContext } from '../ServiceContext';

export interface BudgetItemAddition {
  eventId: string;
  item: BudgetItem;
}

export function addBudgetItem(
  context: StorageContext,
  { eventId, item }: BudgetItemAddition,
): Promise<void> {
  return updateEvent(context, eventId, ({ budgetItems }) => ({
    budgetItems: [...budgetItems, budgetItemSchema.parse(item)],
  }));
}
