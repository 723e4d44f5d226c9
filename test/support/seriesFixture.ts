import type { EventDetails, EventDraft } from '../../src/domain/events/eventDraft';
import type { SeriesScope } from '../../src/domain/recurrence/series';
import { deleteEvent } from '../../src/services/events/deleteEvent';
import { buildRule } from '../builders/events';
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
    async deleteOccurrence(date: string, scope: SeriesScope) {
      await deleteEvent(context, { eventId: (await readOccurrence(date)).id, scope });
    },
    async relaunchApp(date: string) {
      context.clock.setCurrentTime(`${date}T09:00`);
      await launchContext(context);
    },
  };
}
