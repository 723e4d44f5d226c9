import { sql } from 'kysely';

import { SqlJsDriver } from '../../test/fakes/SqlJsDriver';
import { createTestContext } from '../../test/support/createTestContext';
import { failStatement } from '../../test/support/queryInspection';
import { createDatabase } from './createDatabase';
import { getSettings, updateSettings } from './repositories/settingsRepository';

const TEMP_STORE_MEMORY = 2;

async function readTempStore(database) {
  const { rows } = await sql`PRAGMA temp_store`.execute(database);
  return rows[0].temp_store;
}

function failAfterUpdate(database) {
  return database.transaction().execute(async transaction => {
    await updateSettings(transaction, { currency: 'EUR' });
    throw new RangeError('injected failure');
  });
}

test('enforces foreign keys', async () => {
  const { database } = await createTestContext();

  const insertion = database.insertInto('eventTag').values({ eventId: 'a', tagId: 'b', order: 0 });

  await expect(insertion.execute()).rejects.toThrow('FOREIGN KEY');
});

test('keeps temporary data in memory', async () => {
  const { database } = await createTestContext();

  expect(await readTempStore(database)).toBe(TEMP_STORE_MEMORY);
});

test('keeps temporary data in memory on a reopened connection', async () => {
  const { database, sqlDriver } = await createTestContext();
  failStatement(sqlDriver, 'ROLLBACK');

  await Promise.allSettled([failAfterUpdate(database)]);

  expect(await readTempStore(database)).toBe(TEMP_STORE_MEMORY);
});

test('requests full synchronization with the write-ahead log', async () => {
  const sqlDriver = new SqlJsDriver();
  const executeSql = jest.spyOn(sqlDriver, 'execute');

  await sql`SELECT 1`.execute(createDatabase(sqlDriver));

  expect(executeSql).toHaveBeenCalledWith('PRAGMA synchronous = FULL', []);
  expect(executeSql).toHaveBeenCalledWith('PRAGMA journal_mode = WAL', []);
});

test('requests exclusive locking before any other statement', async () => {
  const sqlDriver = new SqlJsDriver();
  const executeSql = jest.spyOn(sqlDriver, 'execute');

  await sql`SELECT 1`.execute(createDatabase(sqlDriver));

  expect(executeSql).toHaveBeenNthCalledWith(1, 'PRAGMA locking_mode = EXCLUSIVE', []);
});

test('hides the writes of a failing transaction from a concurrent query', async () => {
  const { database } = await createTestContext();

  const [, settings] = await Promise.allSettled([failAfterUpdate(database), getSettings(database)]);

  expect(settings.value.currency).toBe('JPY');
});

test('rolls back when COMMIT fails', async () => {
  const { database, sqlDriver } = await createTestContext();
  failStatement(sqlDriver, 'COMMIT');

  const update = database
    .transaction()
    .execute(transaction => updateSettings(transaction, { currency: 'EUR' }));

  await expect(update).rejects.toThrow('COMMIT failed');
  expect((await getSettings(database)).currency).toBe('JPY');
});

test('ends the transaction and reports the original error when ROLLBACK fails', async () => {
  const { database, sqlDriver } = await createTestContext();
  failStatement(sqlDriver, 'ROLLBACK');

  await expect(failAfterUpdate(database)).rejects.toThrow(RangeError);

  expect((await getSettings(database)).currency).toBe('JPY');
});

test('keeps using its file when writing a replacement fails', async () => {
  const { database } = await createTestContext();

  const replacement = database.replaceFile(() =>
    Promise.reject(new RangeError('injected failure')),
  );

  await expect(replacement).rejects.toThrow(RangeError);
  expect((await getSettings(database)).currency).toBe('JPY');
});
