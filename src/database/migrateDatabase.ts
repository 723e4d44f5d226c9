import { sql } from 'kysely';

import { migrateToVersion1 } from './migrations/version1';
import type { Database } from './schema';

/** The migration at index n upgrades version n to n + 1. A released migration never changes. */
const MIGRATIONS = [migrateToVersion1];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';

  constructor(schemaVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds supported version ${SCHEMA_VERSION}`);
  }
}

/** Resolves with 0 for a new database. */
export async function getSchemaVersion(database: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const [row] = rows;
  if (!row) {
    throw new Error('PRAGMA user_version returned no row');
  }
  return row.user_version;
}

/** Runs each pending migration and its version update in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const initialVersion = await getSchemaVersion(database);
  if (initialVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(initialVersion);
  }
  for (const [offset, runMigration] of MIGRATIONS.slice(initialVersion).entries()) {
    await database.transaction().execute(async transaction => {
      await runMigration(transaction);
      await sql`PRAGMA user_version = ${sql.lit(initialVersion + offset + 1)}`.execute(transaction);
    });
  }
}
