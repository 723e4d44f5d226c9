import { useSuspenseQuery } from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';
import { getSettings } from '../../database/repositories/settingsRepository';
import type { Settings } from '../../domain/settings/settings';
import { createDatabaseQueryKey } from '../useDatabaseQuery';

export const SETTINGS_QUERY_KEY = createDatabaseQueryKey(['settings']);

/** Never suspends, because `useStorageStartup` has cached the settings before any screen mounts. */
export function useSettings(): Settings {
  const { database } = useServiceContext();
  return useSuspenseQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: () => getSettings(database) })
    .data;
}
