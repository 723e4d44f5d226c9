import { toLocalDate } from '../../domain/dates';
import { settingsSchema, type Settings } from '../../domain/settings/settings';
import { createBooleanDecoder, encodeBooleans } from '../booleanColumns';
import type { Database } from '../schema';

const decodeSettings = createBooleanDecoder(settingsSchema);

/** Inserts the settings row unless it exists. */
export async function initializeSettings(database: Database, defaults: Settings): Promise<void> {
  await database
    .insertInto('settings')
    .values({ ...encodeBooleans(defaults), id: 1 })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function getSettings(database: Database): Promise<Settings> {
  const { id, ...row } = await database
    .selectFrom('settings')
    .selectAll()
    .executeTakeFirstOrThrow();
  return decodeSettings(row);
}

export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  await database.updateTable('settings').set(encodeBooleans(changes)).execute();
}

/** Sets `firstUnbackedChangeDate` unless an earlier change has set it. */
export async function recordUnbackedChange(database: Database, currentTime: Date): Promise<void> {
  await database
    .updateTable('settings')
    .set({ firstUnbackedChangeDate: toLocalDate(currentTime) })
    .where('id', '=', 1)
    .where('firstUnbackedChangeDate', 'is', null)
    .execute();
}
