export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. The caller serializes calls and issues BEGIN, COMMIT and ROLLBACK. */
export interface SqlConnection {
  /** Opens the database file, creating it if absent. Does nothing when it is already open. */
  open(): Promise<void>;
  /** Executes exactly one statement and resolves with its result rows. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  /** Closes the connection. Does nothing when it is already closed. */
  close(): Promise<void>;
}

/** The connection to the app's database file, and the two steps that replace a damaged file. */
export interface SqlDriver extends SqlConnection {
  /** Resolves with a closed connection to an empty file, which discards an earlier replacement. */
  createReplacement(): Promise<SqlConnection>;
  /**
   * Keeps the database file under another name, and makes the next `open` use the replacement. Both
   * connections must be closed. After a rejection, the database file is unchanged.
   */
  commitReplacement(): Promise<void>;
}
