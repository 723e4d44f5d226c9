import { sortBy } from 'es-toolkit';

import type { LocalDate, LocalDateTime } from '../dates';

/** Android keeps at most 50 pending notifications, and iOS 64. */
export const MAX_PENDING_NOTIFICATION_COUNT = 48;

export interface PlannedNotification extends LocalDateTime {
  /** Includes `date` and `time`, so that a pending notification with this id has the same time. */
  id: string;
}

export interface DailyReminder extends PlannedNotification {
  kind: 'dailyReminder';
  eventCount: number;
}

/** Announces the deadline of one checklist item. `title` and `body` are plain text. */
export interface DeadlineNotification extends PlannedNotification {
  kind: 'deadline';
  title: string;
  body: string;
  eventId: string;
}

export type NotificationKind = (DailyReminder | DeadlineNotification)['kind'];

/** What a press opens: the schedule of `date`, or an event. */
export type NotificationTarget = { date: LocalDate } | { eventId: string };

function formatDateTime({ date, time }: LocalDateTime): string {
  return `${date}T${time}`;
}

export function getDailyReminderId(time: LocalDateTime): string {
  return `reminder-${formatDateTime(time)}`;
}

export function getDeadlineNotificationId(itemId: string, time: LocalDateTime): string {
  return `deadline-${itemId}-${formatDateTime(time)}`;
}

/**
 * Returns the notifications that must be pending, nearest first. One whose time has passed is
 * included only while it is in `pendingIds`: an inexact alarm can be up to an hour late.
 */
export function selectNotifications<Notification extends PlannedNotification>(
  candidates: readonly Notification[],
  pendingIds: readonly string[],
  currentTime: LocalDateTime,
): Notification[] {
  const deliverable = candidates.filter(
    candidate => isUpcoming(candidate, currentTime) || pendingIds.includes(candidate.id),
  );
  return sortBy(deliverable, [formatDateTime]).slice(0, MAX_PENDING_NOTIFICATION_COUNT);
}

export function isUpcoming(time: LocalDateTime, currentTime: LocalDateTime): boolean {
  return formatDateTime(time) > formatDateTime(currentTime);
}
