import { queryOptions, useQuery, useSuspenseQuery } from '@tanstack/react-query';

import { useServiceContext } from '../context/ServiceProvider';
import { getSettings, updateSettings } from '../database/repositories/settingsRepository';
import type { Settings } from '../domain/settings/settings';
import { useDatabaseMutation } from './useDatabaseMutation';
import { SETTINGS_QUERY_KEY } from './useDatabaseQuery';

function useSettingsOptions() {
  const { database } = useServiceContext();
  return queryOptions({ queryKey: SETTINGS_QUERY_KEY, queryFn: () => getSettings(database) });
}

/** Never suspends, because `useStorageStartup` has cached the settings before any screen mounts. */
export function useSettings(): Settings {
  return useSuspenseQuery(useSettingsOptions()).data;
}

/** Undefined until `useStorageStartup` has opened the database. */
export function useCachedSettings(): Settings | undefined {
  return useQuery({ ...useSettingsOptions(), enabled: false }).data;
}

export function useUpdateSettings() {
  return useDatabaseMutation(({ database }, changes: Partial<Settings>) =>
    updateSettings(database, changes),
  );
}

/** If the permission is denied, the reschedule that follows turns the reminder off again. */
export function useSetReminderEnabled() {
  return useDatabaseMutation(async ({ database, notifier }, reminderEnabled: boolean) => {
    if (reminderEnabled) {
      await notifier.requestPermission('dailyReminder');
    }
    await updateSettings(database, { reminderEnabled });
  });
}
