import { listUpcomingDueItems } from '../../database/repositories/checklistRepository';
import { listUpcomingDays } from '../../database/repositories/scheduleRepository';
import { getNotificationTime } from '../../domain/checklist/deadlines';
import type { LocalDate, LocalTime } from '../../domain/dates';
import {
  getDailyReminderId,
  getDeadlineNotificationId,
  MAX_PENDING_NOTIFICATION_COUNT,
  type DailyReminder,
  type DeadlineNotification,
} from '../../domain/reminder/notifications';
import { i18n } from '../../i18n';
import { createDateFormatter } from '../../i18n/dateFormatter';
import type { Language } from '../../i18n/resources';
import type { ServiceContext } from '../ServiceContext';

export type CandidateContext = Pick<ServiceContext, 'database' | 'clock' | 'getDeviceLocale'>;

export async function listDailyReminders(
  { database }: CandidateContext,
  today: LocalDate,
  time: LocalTime,
): Promise<DailyReminder[]> {
  // The extra day replaces today once its reminder has been delivered.
  const days = await listUpcomingDays(database, today, MAX_PENDING_NOTIFICATION_COUNT + 1);
  return days.map(({ date, eventCount }) => ({
    kind: 'dailyReminder',
    id: getDailyReminderId({ date, time }),
    date,
    time,
    eventCount,
  }));
}

export async function listDeadlineNotifications(
  { database, clock, getDeviceLocale }: CandidateContext,
  today: LocalDate,
  reminderTime: LocalTime,
): Promise<DeadlineNotification[]> {
  const items = await listUpcomingDueItems(database, today, MAX_PENDING_NOTIFICATION_COUNT);
  const { formatTime } = createDateFormatter(i18n.language as Language, getDeviceLocale());
  const timeZone = clock.getTimeZone();

  return items.map(item => {
    const { eventId, eventTitle, dueTime } = item;
    const time = getNotificationTime(item, reminderTime, timeZone);
    const body = dueTime
      ? i18n.t('checklist:notification.bodyWithTime', { eventTitle, time: formatTime(dueTime) })
      : i18n.t('checklist:notification.bodyWithoutTime', { eventTitle });
    const id = getDeadlineNotificationId(item.id, time);
    return { kind: 'deadline', id, ...time, title: item.text, body, eventId };
  });
}
