import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';

import type { Clock } from '../interfaces/Clock';
import type { FileStorage } from '../interfaces/FileStorage';
import type { SqlConnection, SqlDriver, SqlRow } from '../interfaces/SqlDriver';

export const DATABASE_NAME = 'wend.sqlite';
const REPLACEMENT_NAME = 'wend-replacement.sqlite';
const JOURNAL_SUFFIXES = ['-journal', '-wal', '-shm'];

/**
 * Every statement goes through `executeAsync`. The library's `execute` throws while a query is
 * pending, and its `transaction` replaces thrown errors and does not roll back a failed COMMIT.
 */
function createConnection(fileName: string): SqlConnection {
  let connection: NitroSQLiteConnection | null = null;

  return {
    async open() {
      connection ??= open({ name: fileName });
    },

    async execute(sql, parameters) {
      if (connection === null) {
        throw new Error(`Cannot execute SQL because database ${fileName} is not open`);
      }
      const { rows } = await connection.executeAsync<SqlRow>(sql, [...parameters]);
      return rows._array;
    },

    async close() {
      connection?.close();
      connection = null;
    },
  };
}

/** The library keeps its files in `fileStorage.documentsDirectory` on both platforms. */
export function createSqlDriver(fileStorage: FileStorage, clock: Clock): SqlDriver {
  const { documentsDirectory } = fileStorage;
  const databasePath = `${documentsDirectory}/${DATABASE_NAME}`;
  const replacementPath = `${documentsDirectory}/${REPLACEMENT_NAME}`;
  const connection = createConnection(DATABASE_NAME);

  async function isReplacementCommitted(): Promise<boolean> {
    return !(await fileStorage.pathExists(databasePath)) && fileStorage.pathExists(replacementPath);
  }

  return {
    ...connection,

    async open() {
      if (await isReplacementCommitted()) {
        // SQLite would apply a journal of the damaged file to the replacement.
        for (const suffix of JOURNAL_SUFFIXES) {
          await fileStorage.deletePath(databasePath + suffix);
        }
        await fileStorage.movePath(replacementPath, databasePath);
      }
      await connection.open();
    },

    async createReplacement() {
      await fileStorage.deletePath(replacementPath);
      await fileStorage.deletePath(`${replacementPath}-journal`);
      return createConnection(REPLACEMENT_NAME);
    },

    // One rename is atomic and two are not, so `open` does the second.
    async commitReplacement() {
      const damagedPath = `${documentsDirectory}/wend-damaged-${clock.getCurrentTime().getTime()}.sqlite`;
      // The log can hold commits that closing a damaged file has not transferred to it.
      if (await fileStorage.pathExists(`${databasePath}-wal`)) {
        await fileStorage.copyFile(`${databasePath}-wal`, `${damagedPath}-wal`);
      }
      await fileStorage.movePath(databasePath, damagedPath);
    },
  };
}
