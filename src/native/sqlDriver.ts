import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';

import type { SqlDriver, SqlRow } from '../interfaces/SqlDriver';

const DATABASE_NAME = 'wend.sqlite';

/**
 * Every statement goes through `executeAsync`. The library's `execute` throws while a query is
 * pending, and its `transaction` replaces thrown errors and does not roll back a failed COMMIT.
 */
export function createSqlDriver(): SqlDriver {
  let connection: NitroSQLiteConnection | null = null;

  return {
    async open() {
      connection ??= open({ name: DATABASE_NAME });
    },

    async execute(sql, parameters) {
      if (connection === null) {
        throw new Error(`Cannot execute SQL because database ${DATABASE_NAME} is not open`);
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
