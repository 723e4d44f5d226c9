import initSqlJs from 'sql.js';
import type { Database, SqlJsConfig } from 'sql.js';

import type { SqlDriver, SqlRow, SqlValue } from '../../src/interfaces/SqlDriver';

/** Real SQLite in memory. The database file survives `close`, so a test can relaunch the app. */
export class SqlJsDriver implements SqlDriver {
  private database: Database | null = null;
  private fileBytes: Uint8Array | undefined;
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
    this.fileBytes = this.exportFile();
    this.database.close();
    this.database = null;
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

  /** Throws inside a write transaction. */
  exportFile(): Uint8Array {
    return this.getDatabase().export();
  }

  private getDatabase(): Database {
    if (!this.database) {
      throw new Error('SqlJsDriver is not open');
    }
    return this.database;
  }
}
