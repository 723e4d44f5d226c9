import { pick } from 'es-toolkit';

import type { LocalDate } from '../../domain/dates';
import { SOMEDAY_FIELDS, type EventRecord } from '../../domain/events/event';
import { calculateEndDate, getEndOffsetDays } from '../../domain/events/eventDates';
import { canBecomeSomeday } from '../../domain/events/someday';
import { isOccurrence } from '../../domain/recurrence/series';
import type { StorageContext } from '../ServiceContext';
import { updateEvent } from './updateEvent';

export interface RescheduleRequest {
  eventId: string;
  /** Null moves the event to Someday. */
  date: LocalDate | null;
}

/** A new date keeps the times and the duration. In a series, it is a This one edit. */
export function rescheduleEvent(
  context: StorageContext,
  { eventId, date }: RescheduleRequest,
): Promise<void> {
  return updateEvent(context, eventId, event => {
    if (date !== null) {
      const endDate = calculateEndDate(date, getEndOffsetDays(event));
      return { date, endDate, isModified: isOccurrence(event) };
    }
    if (!canBecomeSomeday(event)) {
      throw new Error(`date must not be null for event ${eventId}, which is in a series or a trip`);
    }
    return SOMEDAY_FIELDS;
  });
}

/** Restores the fields that `rescheduleEvent` changes from `formerEvent`. */
export function undoReschedule(context: StorageContext, formerEvent: EventRecord): Promise<void> {
  return updateEvent(context, formerEvent.id, () =>
    pick(formerEvent, ['date', 'endDate', 'startTime', 'endTime', 'isModified']),
  );
}
