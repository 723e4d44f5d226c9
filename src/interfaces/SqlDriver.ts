export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. The caller serializes calls and issues BEGIN, COMMIT and ROLLBACK. */
export interface SqlDriver {
  /** Opens the database file, creating it if absent. Does nothing when it is already open. */
  open(): Promise<void>;
  /** Executes exactly one statement and resolves with its result rows. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  /** Closes the connection. Does nothing when it is already closed. */
  close(): Promise<void>;
}
