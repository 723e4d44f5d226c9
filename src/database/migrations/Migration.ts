import type { Database } from '../schema';

/**
 * Runs in a transaction with foreign keys off, so no deletion cascades. It uses literal SQL and
 * values, because its result must not change with the repositories or the domain's constants.
 */
export type Migration = (transaction: Database) => Promise<void>;
