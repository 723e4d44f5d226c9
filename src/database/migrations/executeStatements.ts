import { sql } from 'kysely';

import type { Database } from '../schema';

/** Each string holds one statement: the SQLite binding ignores everything after the first. */
export async function executeStatements(
  transaction: Database,
  statements: readonly string[],
): Promise<void> {
  for (const statement of statements) {
    await sql.raw(statement).execute(transaction);
  }
}
