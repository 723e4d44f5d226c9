import { updateSettings } from '../../database/repositories/settingsRepository';
import { useDatabaseMutation } from '../useDatabaseMutation';

/** If the permission is denied, the reschedule that follows turns the reminder off again. */
export function useSetReminderEnabled() {
  return useDatabaseMutation(async ({ database, notifier }, reminderEnabled: boolean) => {
    if (reminderEnabled) {
      await notifier.requestPermission();
    }
    await updateSettings(database, { reminderEnabled });
  });
}
