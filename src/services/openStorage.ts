import { DamagedDatabaseError, isDatabaseDamaged } from '../database/damage';
import { migrateDatabase, NewerSchemaError } from '../database/migrateDatabase';
import { getSettings, initializeSettings } from '../database/repositories/settingsRepository';
import { createDefaultSettings, type Settings } from '../domain/settings/settings';
import type { ServiceContext } from './ServiceContext';

/**
 * Opens and migrates the database, which is all that the first screen waits for. A failure leaves
 * the database as it was, and the call can be repeated.
 * @throws NewerSchemaError or DamagedDatabaseError when that is the cause.
 */
export async function openStorage({
  database,
  getDeviceLocale,
}: Pick<ServiceContext, 'database' | 'getDeviceLocale'>): Promise<Settings> {
  try {
    await migrateDatabase(database);
    await initializeSettings(database, createDefaultSettings(getDeviceLocale()));
    return await getSettings(database);
  } catch (error) {
    // Damage can also cause other errors, such as a failed constraint in a migration.
    if (!(error instanceof NewerSchemaError) && (await isDatabaseDamaged(database))) {
      throw new DamagedDatabaseError({ isOpen: false });
    }
    throw error;
  }
}
