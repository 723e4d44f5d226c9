import { migrateDatabase } from '../../database/migrateDatabase';
import { getSettings, initializeSettings } from '../../database/repositories/settingsRepository';
import type { Database } from '../../database/schema';
import {
  createDefaultSettings,
  settingsSchema,
  type Settings,
} from '../../domain/settings/settings';
import { recoverUnreferencedFiles } from '../photos/photoFiles';
import type { ServiceContext, StorageContext } from '../ServiceContext';

export type ReplacementContext = StorageContext &
  Pick<ServiceContext, 'getDeviceLocale' | 'replaceDatabaseFile'>;

/** Some settings, such as the server URLs, are in no backup. */
async function readSurvivingSettings(context: ReplacementContext): Promise<Settings> {
  const defaults = createDefaultSettings(context.getDeviceLocale());
  try {
    return settingsSchema.parse({ ...defaults, ...(await getSettings(context.database)) });
  } catch (error) {
    context.reportError(error);
    return defaults;
  }
}

/**
 * Creates a new database file, fills it with `writeRows` and then switches to it. The damaged file
 * is kept, and remains the database after a rejection. The caller holds `storageMutex`.
 */
export async function replaceDamagedDatabase(
  context: ReplacementContext,
  writeRows: (transaction: Database) => Promise<void>,
): Promise<void> {
  const settings = await readSurvivingSettings(context);
  await context.replaceDatabaseFile(async newDatabase => {
    await migrateDatabase(newDatabase);
    await initializeSettings(newDatabase, settings);
    await newDatabase.transaction().execute(writeRows);
  });
}

/** Replaces a damaged database with an empty one, and recovers every photo. */
export function resetDamagedDatabase(context: ReplacementContext): Promise<void> {
  return context.storageMutex.runExclusive(async () => {
    await replaceDamagedDatabase(context, () => Promise.resolve());
    await recoverUnreferencedFiles(context).catch(context.reportError);
  });
}
