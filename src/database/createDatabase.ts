import { Mutex } from 'async-mutex';
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';

import type { SqlConnection, SqlDriver, SqlValue } from '../interfaces/SqlDriver';
import type { Database, DatabaseSchema } from './schema';
import type { StatementListener } from './statementTracking';

/** With 10,000 events, a search or Insights reads more pages than the default of 2,000 KiB holds. */
const MAX_PAGE_CACHE_KIB = 24_000;

/** A restore grows the log to the size of the database. */
const MAX_IDLE_LOG_BYTES = 4_000_000;

const CONNECTION_PRAGMAS = [
  // Keeps the WAL index in memory, if it precedes the first read. Otherwise each launch must write
  // a -shm file, and with a full disk the database could not even be read.
  'locking_mode = EXCLUSIVE',
  'foreign_keys = ON',
  // Android 8 to 12 give SQLite no writable temporary directory, so a statement whose journal or
  // sort spills to a file would fail with a disk I/O error.
  'temp_store = MEMORY',
  `cache_size = -${MAX_PAGE_CACHE_KIB}`,
  // Under WAL the phone's build defaults to NORMAL, with which a power loss can undo a commit.
  'synchronous = FULL',
];

/** A commit syncs one file instead of two. */
const WAL_PRAGMAS = ['journal_mode = WAL', `journal_size_limit = ${MAX_IDLE_LOG_BYTES}`];

/** Serializes queries and transactions on the only connection. */
class SingleConnectionDriver implements Driver, DatabaseConnection {
  private readonly mutex = new Mutex();
  private isOpen = false;

  constructor(
    private readonly connection: SqlConnection,
    private readonly pragmas: readonly string[],
    private readonly onStatement?: StatementListener,
  ) {}

  init(): Promise<void> {
    return Promise.resolve();
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    await this.mutex.acquire();
    try {
      if (!this.isOpen) {
        await this.reopenConnection();
      }
      return this;
    } catch (error) {
      this.mutex.release();
      throw error;
    }
  }

  releaseConnection(): Promise<void> {
    this.mutex.release();
    return Promise.resolve();
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<{ rows: Row[] }> {
    this.onStatement?.(sql);
    const rows = await this.connection.execute(sql, parameters as SqlValue[]);
    return { rows: rows as Row[] };
  }

  streamQuery(): never {
    throw new Error('SqlDriver does not support streamed queries');
  }

  async beginTransaction(): Promise<void> {
    await this.connection.execute('BEGIN', []);
  }

  async commitTransaction(): Promise<void> {
    await this.connection.execute('COMMIT', []);
  }

  async rollbackTransaction(): Promise<void> {
    try {
      await this.connection.execute('ROLLBACK', []);
    } catch {
      // Either SQLite has already rolled back, as on a full disk, or the transaction is still open.
      // Reopening ends it in both cases, and the caller receives the original error.
      this.isOpen = false;
    }
  }

  async destroy(): Promise<void> {
    await this.mutex.runExclusive(() => this.connection.close());
  }

  /** Queries wait for `runOperation`, and the next one reopens the connection. */
  async runWhileClosed(runOperation: () => Promise<void>): Promise<void> {
    await this.mutex.runExclusive(async () => {
      this.isOpen = false;
      await this.connection.close();
      await runOperation();
    });
  }

  private async reopenConnection(): Promise<void> {
    await this.connection.close();
    await this.connection.open();
    for (const pragma of this.pragmas) {
      await this.connection.execute(`PRAGMA ${pragma}`, []);
    }
    this.isOpen = true;
  }
}

function createKysely(driver: Driver, onCompile?: StatementListener): Database {
  const compiler = new SqliteQueryCompiler();
  return new Kysely<DatabaseSchema>({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => ({
        compileQuery(node, queryId) {
          const query = compiler.compileQuery(node, queryId);
          onCompile?.(query.sql);
          return query;
        },
      }),
      createIntrospector: database => new SqliteIntrospector(database),
    },
  });
}

export interface RootDatabase extends Database {
  /**
   * Passes a database on an empty file to `writeData`. If that resolves, later queries use the new
   * file, and the old one is kept under another name.
   */
  replaceFile: (writeData: (newDatabase: Database) => Promise<void>) => Promise<void>;
  /** Returns a view that calls `listener` before each of its statements. A throw prevents it. */
  interceptStatements: (listener: StatementListener) => Database;
}

/** The connection opens with the first query. Call `migrateDatabase` before reading any table. */
export function createDatabase(
  sqlDriver: SqlDriver,
  onStatement?: StatementListener,
): RootDatabase {
  const driver = new SingleConnectionDriver(
    sqlDriver,
    [...CONNECTION_PRAGMAS, ...WAL_PRAGMAS],
    onStatement,
  );

  async function replaceFile(writeData: (newDatabase: Database) => Promise<void>): Promise<void> {
    const replacement = await sqlDriver.createReplacement();
    // Without WAL every commit is in the one file that commitReplacement renames.
    const replacementDriver = new SingleConnectionDriver(
      replacement,
      CONNECTION_PRAGMAS,
      onStatement,
    );
    try {
      await writeData(createKysely(replacementDriver));
    } finally {
      await replacement.close();
    }
    await driver.runWhileClosed(() => sqlDriver.commitReplacement());
  }

  return Object.assign(createKysely(driver), {
    replaceFile,
    interceptStatements: (listener: StatementListener) => createKysely(driver, listener),
  });
}
