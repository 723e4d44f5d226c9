import { E_CANCELED } from 'async-mutex';
import { difference, isEqual } from 'es-toolkit';

import { listUpcomingDays } from '../../database/repositories/scheduleRepository';
import { getSettings, updateSettings } from '../../database/repositories/settingsRepository';
import type { Database } from '../../database/schema';
import type { LocalDate, LocalTime } from '../../domain/dates';
import {
  getDailyReminderId,
  isUpcoming,
  MAX_PENDING_NOTIFICATION_COUNT,
  selectNotifications,
  type DailyReminder,
} from '../../domain/reminder/notifications';
import { toZonedDateTime } from '../../domain/timeZone';
import { i18n } from '../../i18n';
import type { Notifier } from '../../interfaces/Notifier';
import type { ServiceContext } from '../ServiceContext';
import type { RescheduleOutcome } from './ReminderState';

type ReminderContext = Pick<
  ServiceContext,
  'database' | 'clock' | 'notifier' | 'reminderState' | 'reportError'
>;

async function listDailyReminders(
  database: Database,
  today: LocalDate,
  time: LocalTime,
): Promise<DailyReminder[]> {
  // The extra day replaces today once its reminder has been delivered.
  const days = await listUpcomingDays(database, today, MAX_PENDING_NOTIFICATION_COUNT + 1);
  return days.map(({ date, eventCount }) => ({
    id: getDailyReminderId({ date, time }),
    date,
    time,
    eventCount,
  }));
}

/** Cancels and schedules only the notifications that differ from the pending ones. */
async function updateNotifications(
  { database, clock, notifier, reminderState: { scheduledInputsById } }: ReminderContext,
  reminderTime: LocalTime,
  canScheduleExactly: boolean,
): Promise<void> {
  const timeZone = clock.getTimeZone();
  const currentTime = toZonedDateTime(clock.getCurrentTime(), timeZone);
  const candidates = await listDailyReminders(database, currentTime.date, reminderTime);
  const pendingIds = await notifier.listPendingIds();
  const notifications = selectNotifications(candidates, pendingIds, currentTime);

  const selectedIds = notifications.map(({ id }) => id);
  for (const id of difference(pendingIds, selectedIds)) {
    scheduledInputsById.delete(id);
    await notifier.cancel(id);
  }
  for (const notification of notifications) {
    const { id, date, time, eventCount } = notification;
    // These fix the instant, the alarm type and the text when the notification is scheduled.
    const inputs = { notification, timeZone, canScheduleExactly, language: i18n.language };
    const isUnchanged = pendingIds.includes(id) && isEqual(scheduledInputsById.get(id), inputs);
    if (!isUnchanged && isUpcoming(notification, currentTime)) {
      await notifier.schedule({ date, time }, eventCount);
      scheduledInputsById.set(id, inputs);
    }
  }
}

/** A needless `cancelAll` could still be running when the reminder is switched on. */
async function cancelPendingNotifications(notifier: Notifier): Promise<void> {
  if ((await notifier.listPendingIds()).length > 0) {
    await notifier.cancelAll();
  }
}

async function applyReminderSettings(context: ReminderContext): Promise<RescheduleOutcome> {
  const { database, notifier } = context;
  const { reminderEnabled, reminderTime } = await getSettings(database);
  if (!reminderEnabled) {
    await cancelPendingNotifications(notifier);
    return 'skipped';
  }
  const { isGranted, canScheduleExactly } = await notifier.getPermissionStatus();
  if (!isGranted) {
    await cancelPendingNotifications(notifier);
    await updateSettings(database, { reminderEnabled: false });
    return 'permissionDenied';
  }
  await updateNotifications(context, reminderTime, canScheduleExactly);
  return 'scheduled';
}

/**
 * Makes the pending notifications match the stored data, and turns the reminder off when its
 * permission is missing. Runs never overlap, and the promise never rejects.
 */
export async function rescheduleReminders(context: ReminderContext): Promise<RescheduleOutcome> {
  const { reminderState, reportError } = context;
  // This drops a queued run, which would read the same data. A started run continues.
  reminderState.mutex.cancel();
  const outcome = await reminderState.mutex
    .runExclusive(() => applyReminderSettings(context))
    .catch((error: unknown): RescheduleOutcome => {
      if (error === E_CANCELED) {
        return 'skipped';
      }
      reportError(error);
      return 'failed';
    });
  if (outcome !== 'skipped') {
    reminderState.publishOutcome(outcome);
  }
  return outcome;
}
