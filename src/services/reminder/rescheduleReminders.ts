import { E_CANCELED } from 'async-mutex';

import { listUpcomingDays } from '../../database/repositories/scheduleRepository';
import { getSettings, updateSettings } from '../../database/repositories/settingsRepository';
import {
  addDaysToDate,
  toInstant,
  toLocalDate,
  type LocalDate,
  type LocalTime,
} from '../../domain/dates';
import type { ServiceContext } from '../ServiceContext';

/** `skipped` means that the reminder is off, or that a later call replaced this one. */
export type RescheduleOutcome = 'scheduled' | 'skipped' | 'permissionDenied' | 'failed';

type ReminderContext = Pick<
  ServiceContext,
  'database' | 'clock' | 'notifier' | 'reminderMutex' | 'reportError'
>;

/** Android keeps at most 50 pending notifications, and iOS 64. */
const MAX_REMINDER_COUNT = 48;

function getFirstReminderDate(currentTime: Date, reminderTime: LocalTime): LocalDate {
  const today = toLocalDate(currentTime);
  return toInstant(today, reminderTime) > currentTime ? today : addDaysToDate(today, 1);
}

async function replaceReminders(context: ReminderContext): Promise<RescheduleOutcome> {
  const { database, clock, notifier } = context;
  const { reminderEnabled, reminderTime } = await getSettings(database);
  if (!reminderEnabled) {
    await notifier.cancelAll();
    return 'skipped';
  }
  const { isGranted } = await notifier.getPermissionStatus();
  if (!isGranted) {
    await notifier.cancelAll();
    await updateSettings(database, { reminderEnabled: false });
    return 'permissionDenied';
  }

  // The days are read before cancelAll, so that a failed read keeps the pending notifications.
  const firstDate = getFirstReminderDate(clock.getCurrentTime(), reminderTime);
  const days = await listUpcomingDays(database, firstDate, MAX_REMINDER_COUNT);
  await notifier.cancelAll();
  for (const { date, eventCount } of days) {
    await notifier.schedule({ date, time: reminderTime }, eventCount);
  }
  return 'scheduled';
}

/**
 * Makes the pending notifications match the stored data, and turns the reminder off when its
 * permission is missing. Runs never overlap, and the promise never rejects.
 */
export async function rescheduleReminders(context: ReminderContext): Promise<RescheduleOutcome> {
  // This drops a queued run, which would read the same data. A started run continues.
  context.reminderMutex.cancel();
  try {
    return await context.reminderMutex.runExclusive(() => replaceReminders(context));
  } catch (error) {
    if (error === E_CANCELED) {
      return 'skipped';
    }
    context.reportError(error);
    return 'failed';
  }
}
