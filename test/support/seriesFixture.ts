import type { BudgetItem } from '../../src/domain/budget/budgetItem';
import {
  toEventDraft,
  type EventDetails,
  type EventDraft,
} from '../../src/domain/events/eventDraft';
import type { RecurrenceRule } from '../../src/domain/recurrence/rule';
import type { SeriesScope } from '../../src/domain/recurrence/series';
import { deleteEvent } from '../../src/services/events/deleteEvent';
import { previewEventSave } from '../../src/services/events/saveEvent';
import { buildBudgetItem, buildRule } from '../builders/events';
import { createTestContext, launchContext } from './createTestContext';
import { editEvent, readAllEvents, seedEvent } from './seedData';

/**
 * Seeds a series, by default weekly at 19:00 from 2027-03-01 to 03-29, and returns operations that
 * address its occurrences by date.
 */
export async function createSeriesFixture(overrides: Partial<EventDraft> = {}) {
  const context = await createTestContext();
  await seedEvent(context, {
    title: 'Choir',
    list: 'want',
    date: '2027-03-01',
    startTime: '19:00',
    recurrence: buildRule({ until: '2027-03-29' }),
    ...overrides,
  });

  async function readOccurrence(date: string): Promise<EventDetails> {
    const occurrence = (await readAllEvents(context)).find(event => event.date === date);
    if (!occurrence) {
      throw new Error(`no event has the date ${date}`);
    }
    return occurrence;
  }

  return {
    context,
    readOccurrence,
    /** Reads one field of every event, in date order. */
    async readField<Field extends keyof EventDetails>(field: Field) {
      return (await readAllEvents(context)).map(event => event[field]);
    },
    /** Reads the `MM-DD` of every event, in date order. */
    async readMonthDays() {
      return (await readAllEvents(context)).map(event => event.date.slice(5));
    },
    async readParentIds() {
      const query = context.database.selectFrom('event').select('parentEventId').orderBy('date');
      return (await query.execute()).map(row => row.parentEventId);
    },
    async editOccurrence(date: string, scope: SeriesScope, changes: Partial<EventDraft>) {
      await editEvent(context, (await readOccurrence(date)).id, changes, scope);
    },
    /** Changes the occurrence's only budget item. */
    async editItem(date: string, scope: SeriesScope, changes: Partial<BudgetItem>) {
      const { id, budgetItems } = await readOccurrence(date);
      const editedItems = budgetItems.map(item => ({ ...item, ...changes }));
      await editEvent(context, id, { budgetItems: editedItems }, scope);
    },
    /** Changes some fields of the rule that the occurrence shows. */
    async changeRule(date: string, changes: Partial<RecurrenceRule>) {
      const { id, recurrence } = await readOccurrence(date);
      await editEvent(
        context,
        id,
        { recurrence: buildRule({ ...recurrence, ...changes }) },
        'allFuture',
      );
    },
    async previewFutureEdit(date: string, changes: Partial<EventDraft>) {
      const occurrence = await readOccurrence(date);
      const draft = { ...toEventDraft(occurrence), ...changes };
      return previewEventSave(context, { eventId: occurrence.id, draft, scope: 'allFuture' });
    },
    async deleteOccurrence(date: string, scope: SeriesScope) {
      await deleteEvent(context, { eventId: (await readOccurrence(date)).id, scope });
    },
    async relaunchApp(date: string) {
      context.clock.setCurrentTime(`${date}T09:00`);
      await launchContext(context);
    },
  };
}

/** Weekly at ¥2,000, on the five Tuesdays from 2027-02-02 to 03-02. */
export function createTuesdayFixture(overrides: Partial<EventDraft> = {}) {
  return createSeriesFixture({
    date: '2027-02-02',
    budgetItems: [buildBudgetItem({ budgetMinor: 2000 })],
    recurrence: buildRule({ until: '2027-03-02' }),
    ...overrides,
  });
}
