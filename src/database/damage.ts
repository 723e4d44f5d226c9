import { sql } from 'kysely';

import type { Database } from './schema';

/** SQLite's messages for a damaged file. The phone's binding exposes no result code. */
const DAMAGE_MESSAGES = [
  'database disk image is malformed',
  'file is not a database',
  'malformed database schema',
  'unsupported file format',
];

export class DamagedDatabaseError extends Error {
  override name = 'DamagedDatabaseError';
  /** Whether the database has opened and migrated despite the damage. */
  readonly isOpen: boolean;

  constructor({ isOpen }: { isOpen: boolean }) {
    super(`the database file is damaged, with isOpen ${isOpen}`);
    this.isOpen = isOpen;
  }
}

export function isDamageError(error: unknown): boolean {
  return error instanceof Error && DAMAGE_MESSAGES.some(text => error.message.includes(text));
}

/** Reads the whole file, so a successful launch never calls it. */
export async function isDatabaseDamaged(database: Database): Promise<boolean> {
  try {
    const query = sql<{ integrity_check: string }>`PRAGMA integrity_check(1)`;
    const { rows } = await query.execute(database);
    return rows[0]?.integrity_check !== 'ok';
  } catch (error) {
    if (isDamageError(error)) {
      return true;
    }
    throw error;
  }
}
