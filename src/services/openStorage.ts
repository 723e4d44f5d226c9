import { migrateDatabase } from '../database/migrateDatabase';
import { getSettings, initializeSettings } from '../database/repositories/settingsRepository';
import { createDefaultSettings, type Settings } from '../domain/settings/settings';
import type { ServiceContext } from './ServiceContext';

/**
 * Opens and migrates the database, which is all that the first screen waits for. A failure leaves
 * the database as it was, and the call can be repeated.
 */
export async function openStorage({
  database,
  getDeviceLocale,
}: Pick<ServiceContext, 'database' | 'getDeviceLocale'>): Promise<Settings> {
  await migrateDatabase(database);
  await initializeSettings(database, createDefaultSettings(getDeviceLocale()));
  return getSettings(database);
}
