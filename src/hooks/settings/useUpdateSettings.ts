import { updateSettings } from '../../database/repositories/settingsRepository';
import type { Settings } from '../../domain/settings/settings';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useUpdateSettings() {
  return useDatabaseMutation(({ database }, changes: Partial<Settings>) =>
    updateSettings(database, changes),
  );
}
