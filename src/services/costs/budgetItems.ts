import { keyBy } from 'es-toolkit';

import { applyChangeSet } from '../../database/repositories/changeSetRepository';
import { findEventDetails, findSavedEvent } from '../../database/repositories/eventReadRepository';
import { writeEvents } from '../../database/repositories/eventWriteRepository';
import { listRecordsWithActivities } from '../../database/repositories/tripRepository';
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

type Actual = Pick<BudgetItem, 'id' | 'actualMinor'>;

export interface ActualsRequest {
  /** The event that has the items, or its trip. */
  eventId: string;
  actuals: readonly Actual[];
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

/**
 * Passes the items of the event and of its activities to `getActuals`, and stores the result in the
 * same transaction. Resolves with the changed items as they were before.
 */
function updateActuals(
  { database, clock }: StorageContext,
  eventId: string,
  getActuals: (items: BudgetItem[]) => readonly Actual[],
): Promise<BudgetItem[]> {
  return database.transaction().execute(async transaction => {
    const events = await listRecordsWithActivities(transaction, [eventId]);
    if (events.length === 0) {
      throw new Error(`eventId ${eventId} does not exist`);
    }
    const items = events.flatMap(event => event.budgetItems);
    const actualsById = keyBy(getActuals(items), actual => actual.id);

    function applyActual(item: BudgetItem): BudgetItem {
      const actual = actualsById[item.id];
      return actual ? budgetItemSchema.parse({ ...item, actualMinor: actual.actualMinor }) : item;
    }

    const changedEvents = events
      .filter(event => event.budgetItems.some(item => item.id in actualsById))
      .map(event => ({ ...event, budgetItems: event.budgetItems.map(applyActual) }));
    await writeEvents(transaction, changedEvents, clock.getCurrentTime());
    return items.filter(item => item.id in actualsById);
  });
}

export async function setActuals(
  context: StorageContext,
  { eventId, actuals }: ActualsRequest,
): Promise<void> {
  await updateActuals(context, eventId, () => actuals);
}

/** Pays an event or a whole trip. Passing the result to `setActuals` undoes it. */
export function payAsBudgeted(context: StorageContext, eventId: string): Promise<BudgetItem[]> {
  return updateActuals(context, eventId, items =>
    listItemsPayableAsBudgeted(items).map(item => ({ ...item, actualMinor: item.budgetMinor })),
  );
}
