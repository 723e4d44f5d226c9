import { subHours } from 'date-fns/subHours';

import { countDaysBetween, type LocalDate, type LocalDateTime, type LocalTime } from '../dates';
import { toZonedDateTime, toZonedInstant } from '../timeZone';
import type { ChecklistItem } from './checklistItem';

export interface Deadline {
  dueDate: LocalDate;
  /** Null means the end of the day. */
  dueTime: LocalTime | null;
}

/** A checklist item that has a due date, with its event. */
export interface DueItem extends ChecklistItem {
  dueDate: LocalDate;
  eventId: string;
  eventTitle: string;
}

/** What a card shows of a checklist. */
export interface ChecklistSummary {
  itemCount: number;
  doneCount: number;
  /** That of the open item which is due first. */
  nextDeadline: (Deadline & Pick<ChecklistItem, 'text'>) | null;
}

export type Urgency = 'overdue' | 'near' | 'later';

const NEAR_DAY_COUNT = 3;
const END_OF_DAY: LocalTime = '23:59';

export function getUrgency({ dueDate, dueTime }: Deadline, currentTime: LocalDateTime): Urgency {
  const dayCount = countDaysBetween(currentTime.date, dueDate);
  if (dayCount < 0 || (dayCount === 0 && (dueTime ?? END_OF_DAY) < currentTime.time)) {
    return 'overdue';
  }
  return dayCount <= NEAR_DAY_COUNT ? 'near' : 'later';
}

/** Returns the time one elapsed hour before `dueTime`, or else `reminderTime` on `dueDate`. */
export function getNotificationTime(
  { dueDate, dueTime }: Deadline,
  reminderTime: LocalTime,
  timeZone: string,
): LocalDateTime {
  if (dueTime === null) {
    return { date: dueDate, time: reminderTime };
  }
  const dueInstant = toZonedInstant({ date: dueDate, time: dueTime }, timeZone);
  return toZonedDateTime(subHours(dueInstant, 1), timeZone);
}
