import { sumBy } from 'es-toolkit';
import { get, set, setMany, type UseStore } from 'idb-keyval';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import type { SqlRow, SqlValue } from '../../src/interfaces/SqlDriver';
import { SqlJsDriver } from '../../test/fakes/SqlJsDriver';

const FILE_KEY = 'file';
const LOG_KEY = 'log';
/** Limits the replay at launch to about 30 saves. */
const MAX_LOGGED_PARAMETER_COUNT = 2000;

/** The result differs after every statement that changes rows, the schema or its version. */
const REVISION_QUERY =
  'SELECT total_changes(), schema_version, user_version FROM pragma_schema_version, pragma_user_version';

interface Statement {
  sql: string;
  parameters: readonly SqlValue[];
}

/**
 * sql.js with its data in IndexedDB. A commit resolves only when it is stored, so it survives an
 * immediate reload. sql.js can export only the whole file, so most commits are stored in a log of
 * statements instead, which the next launch replays on the stored file.
 */
export class IndexedDbSqlDriver extends SqlJsDriver {
  private readonly store: UseStore;
  private log: Statement[];
  private isLogReplayed = false;
  private uncommittedStatements: Statement[] = [];
  private revision = '';

  private constructor(store: UseStore, fileBytes?: Uint8Array, log: Statement[] = []) {
    super(fileBytes, { locateFile: () => wasmUrl });
    this.store = store;
    this.log = log;
  }

  static async load(store: UseStore): Promise<IndexedDbSqlDriver> {
    return new IndexedDbSqlDriver(store, await get(FILE_KEY, store), await get(LOG_KEY, store));
  }

  override async open(): Promise<void> {
    await super.open();
    if (!this.isLogReplayed) {
      await this.replayLog();
      this.isLogReplayed = true;
    }
    this.uncommittedStatements = [];
    this.revision = await this.readRevision();
  }

  override async execute(sql: string, parameters: readonly SqlValue[] = []): Promise<SqlRow[]> {
    const start = performance.now();
    const previousRevision = this.revision;
    const rows = await super.execute(sql, parameters);
    this.revision = await this.readRevision();
    if (sql === 'ROLLBACK') {
      this.uncommittedStatements = [];
    } else if (this.revision !== previousRevision) {
      this.uncommittedStatements.push({ sql, parameters });
    }
    if (this.uncommittedStatements.length > 0 && !this.isInTransaction()) {
      await this.storeCommit();
    }
    // The benchmark and Chromium's profiler read these entries.
    performance.measure('SQLite', { start, detail: sql });
    return rows;
  }

  override async commitReplacement(): Promise<void> {
    await super.commitReplacement();
    await this.storeFile(this.fileBytes);
  }

  private async readRevision(): Promise<string> {
    return JSON.stringify(await super.execute(REVISION_QUERY));
  }

  private async replayLog(): Promise<void> {
    // A logged deletion must cascade, as it did on the app's connection.
    await super.execute('PRAGMA foreign_keys = ON');
    await super.execute('BEGIN');
    for (const { sql, parameters } of this.log) {
      await super.execute(sql, parameters);
    }
    await super.execute('COMMIT');
  }

  private async storeFile(fileBytes: Uint8Array | undefined): Promise<void> {
    await setMany(Object.entries({ [FILE_KEY]: fileBytes, [LOG_KEY]: [] }), this.store);
    this.log = [];
  }

  private async storeCommit(): Promise<void> {
    this.log.push(...this.uncommittedStatements.splice(0));
    // The log is replayed with foreign keys on, and a migration needs them off.
    const hasMigration = this.log.some(({ sql }) => sql.startsWith('PRAGMA user_version'));
    const parameterCount = sumBy(this.log, ({ parameters }) => parameters.length);
    if (!hasMigration && parameterCount <= MAX_LOGGED_PARAMETER_COUNT) {
      await set(LOG_KEY, this.log, this.store);
      return;
    }
    await this.storeFile(this.exportFile());
    // The export has reset total_changes().
    this.revision = await this.readRevision();
  }
}
