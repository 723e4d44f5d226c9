import initSqlJs from 'sql.js';
import type { Database, SqlJsConfig } from 'sql.js';

import type { SqlConnection, SqlDriver, SqlRow, SqlValue } from '../../src/interfaces/SqlDriver';

/** sql.js reopens the connection to export its file, which resets these. */
const CONNECTION_PRAGMAS = ['foreign_keys', 'temp_store', 'cache_size'];

/** Real SQLite in memory. The database file survives `close`, so a test can relaunch the app. */
export class SqlJsDriver implements SqlDriver {
  /** The files that `commitReplacement` has kept. */
  readonly replacedFiles: (Uint8Array | undefined)[] = [];
  private database: Database | null = null;
  private replacement: SqlJsDriver | null = null;
  protected fileBytes: Uint8Array | undefined;
  private readonly config: SqlJsConfig | undefined;

  constructor(fileBytes?: Uint8Array, config?: SqlJsConfig) {
    this.fileBytes = fileBytes;
    this.config = config;
  }

  async open(): Promise<void> {
    const sqlJs = await initSqlJs(this.config);
    this.database ??= new sqlJs.Database(this.fileBytes);
  }

  async execute(sql: string, parameters: readonly SqlValue[] = []): Promise<SqlRow[]> {
    const statement = this.getDatabase().prepare(sql);
    try {
      statement.bind([...parameters]);
      const rows: SqlRow[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as SqlRow);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async close(): Promise<void> {
    if (!this.database) {
      return;
    }
    if (this.isInTransaction()) {
      this.database.run('ROLLBACK');
    }
    this.fileBytes = this.database.export();
    this.database.close();
    this.database = null;
  }

  async createReplacement(): Promise<SqlConnection> {
    this.replacement = new SqlJsDriver(undefined, this.config);
    return this.replacement;
  }

  async commitReplacement(): Promise<void> {
    if (this.database || !this.replacement || this.replacement.database) {
      throw new Error('commitReplacement requires a closed database and a closed replacement');
    }
    this.replacedFiles.push(this.fileBytes);
    this.fileBytes = this.replacement.fileBytes;
  }

  /** sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails inside a transaction. */
  isInTransaction(): boolean {
    const database = this.getDatabase();
    try {
      database.run('BEGIN; ROLLBACK');
      return false;
    } catch {
      return true;
    }
  }

  /** Must be called outside a transaction. */
  exportFile(): Uint8Array {
    const database = this.getDatabase();
    const pragmaStatements = CONNECTION_PRAGMAS.map(
      name => `PRAGMA ${name} = ${Number(database.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0])}`,
    );
    const fileBytes = database.export();
    database.run(pragmaStatements.join(';'));
    return fileBytes;
  }

  private getDatabase(): Database {
    if (!this.database) {
      throw new Error('SqlJsDriver is not open');
    }
    return this.database;
  }
}
