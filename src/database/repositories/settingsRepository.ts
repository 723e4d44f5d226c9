import { mapValues } from 'es-toolkit';
import type { Updateable } from 'kysely';

import type { Settings } from '../../domain/settings/settings';
import type { Database, SettingsTable } from '../schema';

function toColumns(settings: Partial<Settings>): Updateable<SettingsTable> {
  const columns = mapValues(settings, value =>
    typeof value === 'boolean' ? Number(value) : value,
  );
  return columns as Updateable<SettingsTable>;
}

/** Inserts the settings row unless it exists. */
export async function initializeSettings(database: Database, defaults: Settings): Promise<void> {
  await database
    .insertInto('settings')
    .values({ ...toColumns(defaults), id: 1 } as SettingsTable)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function getSettings(database: Database): Promise<Settings> {
  const { id, ...row } = await database
    .selectFrom('settings')
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    ...row,
    reminderEnabled: Boolean(row.reminderEnabled),
    isGestureHintDismissed: Boolean(row.isGestureHintDismissed),
  };
}

export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  await database.updateTable('settings').set(toColumns(changes)).execute();
}
