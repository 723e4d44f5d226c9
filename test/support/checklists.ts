import { listEventRecords } from '../../src/database/repositories/eventReadRepository';
import { writeEvents } from '../../src/database/repositories/eventWriteRepository';
import type { ChecklistItem } from '../../src/domain/checklist/checklistItem';
import type { EventDraft } from '../../src/domain/events/eventDraft';
import { createId } from '../../src/domain/ids';
import type { StorageContext } from '../../src/services/ServiceContext';
import { readEvent, seedEvent } from './seedData';

export function buildChecklistItem(overrides: Partial<ChecklistItem> = {}): ChecklistItem {
  return {
    id: createId(),
    text: 'Pay for the ticket',
    isDone: false,
    dueDate: null,
    dueTime: null,
    ...overrides,
  };
}

/** Replaces the checklist of a saved event. */
export async function seedChecklist(
  context: StorageContext,
  eventId: string,
  items: Partial<ChecklistItem>[],
): Promise<void> {
  const checklistItems = items.map(buildChecklistItem);
  await context.database.transaction().execute(async transaction => {
    const events = await listEventRecords(transaction, [eventId]);
    const changedEvents = events.map(event => ({ ...event, checklistItems }));
    await writeEvents(transaction, changedEvents, context.clock.getCurrentTime());
  });
}

/** Saves "Dome Final" in Want on 2027-01-30 with `items`, and resolves with its id. */
export async function seedEventWithChecklist(
  context: StorageContext,
  items: Partial<ChecklistItem>[],
  overrides: Partial<EventDraft> = {},
): Promise<string> {
  const defaults = { title: 'Dome Final', list: 'want', date: '2027-01-30' } as const;
  const eventId = await seedEvent(context, { ...defaults, ...overrides });
  await seedChecklist(context, eventId, items);
  return eventId;
}

export async function readChecklist(
  context: StorageContext,
  eventId: string,
): Promise<ChecklistItem[]> {
  return (await readEvent(context, eventId)).checklistItems;
}
