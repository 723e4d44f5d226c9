import { createYielder } from '../progress';
import type { BackupDocument } from './upgrades/DocumentUpgrade';
import { VERSION_2_STEPS } from './upgrades/version2';

/** The steps at index n upgrade version n + 1 to n + 2. A released step never changes. */
const UPGRADES = [VERSION_2_STEPS];

/** The `schemaVersion` of a new backup. It is independent of the database's version. */
export const BACKUP_FORMAT_VERSION = UPGRADES.length + 1;

/** Converts a `document` of `schemaVersion` to the structure of `BACKUP_FORMAT_VERSION`. */
export async function upgradeDocument(
  document: BackupDocument,
  schemaVersion: number,
): Promise<BackupDocument> {
  const yieldIfDue = createYielder();
  let result = document;
  for (const runStep of UPGRADES.slice(schemaVersion - 1).flat()) {
    result = runStep(result);
    await yieldIfDue();
  }
  return { ...result, schemaVersion: BACKUP_FORMAT_VERSION };
}
