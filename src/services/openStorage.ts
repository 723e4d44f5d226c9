import { getSchemaVersion, migrateDatabase } from '../database/migrateDatabase';
import { getSettings, initializeSettings } from '../database/repositories/settingsRepository';
import { createDefaultSettings, type Settings } from '../domain/settings/settings';
import { preserveOrphanedPhotoDirectory } from './photos/photoFiles';
import type { ServiceContext } from './ServiceContext';

/**
 * Opens and migrates the database, which is all that the first screen waits for. A failure leaves
 * the database as it was, and the call can be repeated.
 */
export async function openStorage(
  context: Pick<ServiceContext, 'database' | 'fileStorage' | 'clock' | 'getDeviceLocale'>,
): Promise<Settings> {
  const { database } = context;
  if ((await getSchemaVersion(database)) === 0) {
    await preserveOrphanedPhotoDirectory(context);
  }
  await migrateDatabase(database);
  await initializeSettings(database, createDefaultSettings(context.getDeviceLocale()));
  return getSettings(database);
}
