import { E_CANCELED } from 'async-mutex';
import { difference, isEqual } from 'es-toolkit';

import { getSettings, updateSettings } from '../../database/repositories/settingsRepository';
import type { LocalDateTime } from '../../domain/dates';
import {
  isUpcoming,
  selectNotifications,
  type DailyReminder,
  type DeadlineNotification,
} from '../../domain/reminder/notifications';
import { toZonedDateTime } from '../../domain/timeZone';
import { i18n } from '../../i18n';
import type { Notifier } from '../../interfaces/Notifier';
import type { ServiceContext } from '../ServiceContext';
import {
  listDailyReminders,
  listDeadlineNotifications,
  type CandidateContext,
} from './notificationCandidates';
import type { RescheduleOutcome } from './ReminderState';

type ReminderContext = CandidateContext &
  Pick<ServiceContext, 'notifier' | 'reminderState' | 'reportError'>;

type Notification = DailyReminder | DeadlineNotification;

function scheduleNotification(notifier: Notifier, notification: Notification): Promise<void> {
  if (notification.kind === 'deadline') {
    return notifier.scheduleDeadline(notification);
  }
  const { date, time, eventCount } = notification;
  return notifier.schedule({ date, time }, eventCount);
}

/** Cancels and schedules only the notifications that differ from the pending ones. */
async function updateNotifications(
  { clock, notifier, reminderState: { scheduledInputsById } }: ReminderContext,
  candidates: readonly Notification[],
  currentTime: LocalDateTime,
  canScheduleExactly: boolean,
): Promise<void> {
  const timeZone = clock.getTimeZone();
  const pendingIds = await notifier.listPendingIds();
  const notifications = selectNotifications(candidates, pendingIds, currentTime);

  const selectedIds = notifications.map(({ id }) => id);
  for (const id of difference(pendingIds, selectedIds)) {
    scheduledInputsById.delete(id);
    await notifier.cancel(id);
  }
  for (const notification of notifications) {
    const { id } = notification;
    // These fix the instant, the alarm type and the text when the notification is scheduled.
    const inputs = { notification, timeZone, canScheduleExactly, language: i18n.language };
    const isUnchanged = pendingIds.includes(id) && isEqual(scheduledInputsById.get(id), inputs);
    if (!isUnchanged && isUpcoming(notification, currentTime)) {
      await scheduleNotification(notifier, notification);
      scheduledInputsById.set(id, inputs);
    }
  }
}

/** A needless `cancelAll` could still be running when the permission is granted. */
async function cancelPendingNotifications(notifier: Notifier): Promise<void> {
  if ((await notifier.listPendingIds()).length > 0) {
    await notifier.cancelAll();
  }
}

async function applyReminderSettings(context: ReminderContext): Promise<RescheduleOutcome> {
  const { database, clock, notifier } = context;
  const { reminderEnabled, reminderTime } = await getSettings(database);
  const reminderPermission = await notifier.getPermissionStatus('dailyReminder');
  const deadlinePermission = await notifier.getPermissionStatus('deadline');

  if (reminderPermission.isGranted || deadlinePermission.isGranted) {
    const currentTime = toZonedDateTime(clock.getCurrentTime(), clock.getTimeZone());
    const candidates: Notification[] = [];
    if (reminderEnabled && reminderPermission.isGranted) {
      candidates.push(...(await listDailyReminders(context, currentTime.date, reminderTime)));
    }
    if (deadlinePermission.isGranted) {
      candidates.push(
        ...(await listDeadlineNotifications(context, currentTime.date, reminderTime)),
      );
    }
    await updateNotifications(
      context,
      candidates,
      currentTime,
      reminderPermission.canScheduleExactly,
    );
  } else {
    await cancelPendingNotifications(notifier);
  }

  if (reminderEnabled && !reminderPermission.isGranted) {
    await updateSettings(database, { reminderEnabled: false });
    return 'permissionDenied';
  }
  return reminderEnabled ? 'scheduled' : 'skipped';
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
