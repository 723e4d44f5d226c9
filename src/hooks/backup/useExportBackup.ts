import { exportBackup } from '../../services/backup/exportBackup';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useExportBackup() {
  return useDatabaseMutation(exportBackup);
}
