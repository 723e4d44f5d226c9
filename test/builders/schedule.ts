import type { LocalDate } from '../../src/domain/dates';
import { createEventRecord, type EventRecord } from '../../src/domain/events/event';
import { findBuiltInGenre } from '../../src/domain/genres/genre';
import { createId } from '../../src/domain/ids';
import { toDayEvent, type DayEvent } from '../../src/domain/schedule/daySchedule';
import { buildEventDraft } from './events';

export function buildEventRecord(overrides: Partial<EventRecord> = {}): EventRecord {
  const { recurrence, ...content } = buildEventDraft();
  return { ...createEventRecord(createId(), content), ...overrides };
}

/** Builds an event as it appears on `date`. A `genreId` must be that of a built-in genre. */
export function buildDayEvent(
  overrides: Partial<EventRecord> = {},
  date: LocalDate = '2027-01-09',
): DayEvent {
  const genre = findBuiltInGenre(overrides.genreId ?? '');
  return toDayEvent(buildEventRecord(overrides), genre ? { ...genre, builtIn: true } : null, date);
}
