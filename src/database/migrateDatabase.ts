import { sql } from 'kysely';

import type { Migration } from './migrations/Migration';
import { migrateToVersion1 } from './migrations/version1';
import { migrateToVersion2 } from './migrations/version2';
import type { Database } from './schema';

/** The migration at index n upgrades version n to n + 1. A released migration never changes. */
const MIGRATIONS: readonly Migration[] = [migrateToVersion1, migrateToVersion2];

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

async function checkForeignKeys(transaction: Database): Promise<void> {
  const query = sql<{ table: string; parent: string }>`PRAGMA foreign_key_check`;
  const [violation] = (await query.execute(transaction)).rows;
  if (violation) {
    throw new Error(
      `Migration failed: table ${violation.table} refers to a missing row of table ${violation.parent}`,
    );
  }
}

/** Runs the pending migrations and the version update in one transaction. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  await database.connection().execute(async connection => {
    const initialVersion = await getSchemaVersion(connection);
    if (initialVersion > migrations.length) {
      throw new NewerSchemaError(initialVersion);
    }
    try {
      if (initialVersion < migrations.length) {
        // With foreign keys on, DROP TABLE deletes the rows of each child table. The pragma has no
        // effect inside a transaction.
        await sql`PRAGMA foreign_keys = OFF`.execute(connection);
        await runMigrations(connection, migrations, initialVersion);
      }
    } finally {
      // Unconditional, so that a retry repeats it when only this statement failed.
      await sql`PRAGMA foreign_keys = ON`.execute(connection);
    }
  });
}

function runMigrations(
  connection: Database,
  migrations: readonly Migration[],
  initialVersion: number,
): Promise<void> {
  return connection.transaction().execute(async transaction => {
    for (const runMigration of migrations.slice(initialVersion)) {
      await runMigration(transaction);
    }
    await checkForeignKeys(transaction);
    await sql`PRAGMA user_version = ${sql.lit(migrations.length)}`.execute(transaction);
  });
}
