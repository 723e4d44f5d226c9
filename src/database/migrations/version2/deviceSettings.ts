import type { Database } from '../../schema';
import { executeStatements } from '../executeStatements';

/** Version 1 did not record its first change after a backup, so the events' timestamps stand in. */
const INITIALIZE_FIRST_CHANGE_DATE = `UPDATE settings SET firstUnbackedChangeDate = (
  SELECT date(min(changedAt))
  FROM (SELECT createdAt AS changedAt FROM event UNION ALL SELECT updatedAt FROM event)
  WHERE changedAt > coalesce(settings.lastBackupAt, '')
)`;

export function addDeviceSettings(transaction: Database): Promise<void> {
  return executeStatements(transaction, [
    `ALTER TABLE settings
      ADD COLUMN homeList TEXT NOT NULL DEFAULT 'went' CHECK (homeList IN ('went', 'want'))`,
    `ALTER TABLE settings
      ADD COLUMN wentLayout TEXT NOT NULL DEFAULT 'cards' CHECK (wentLayout IN ('cards', 'grid'))`,
    'ALTER TABLE settings ADD COLUMN backupPromptDismissedDate TEXT',
    'ALTER TABLE settings ADD COLUMN firstUnbackedChangeDate TEXT',
    INITIALIZE_FIRST_CHANGE_DATE,
  ]);
}
