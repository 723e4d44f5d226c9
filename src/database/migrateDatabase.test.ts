import { SqlJsDriver } from '../../test/fakes/SqlJsDriver';
import { failStatement } from '../../test/support/queryInspection';
import { createVersion1Driver } from '../../test/support/version1Database';
import { BUILT_IN_GENRES } from '../domain/genres/builtInGenres';
import { createDatabase } from './createDatabase';
import { getSchemaVersion, migrateDatabase, SCHEMA_VERSION } from './migrateDatabase';
import { migrateToVersion1 } from './migrations/version1';

let sqlDriver;
let database;

beforeEach(() => {
  sqlDriver = createVersion1Driver();
  database = createDatabase(sqlDriver);
});

async function deleteAllTags(transaction) {
  await transaction.deleteFrom('tag').execute();
}

test('sets the current schema version', async () => {
  await migrateDatabase(database);

  expect(await getSchemaVersion(database)).toBe(SCHEMA_VERSION);
});

test('inserts every built-in genre into a new database', async () => {
  const newDatabase = createDatabase(new SqlJsDriver());

  await migrateDatabase(newDatabase);

  const genres = await newDatabase.selectFrom('genre').select(['id', 'name', 'iconKey']).execute();
  const expectedGenres = BUILT_IN_GENRES.map(({ id, name, iconKey }) => ({ id, name, iconKey }));
  expect(new Set(genres)).toEqual(new Set(expectedGenres));
});

test('rolls back a migration that violates a foreign key', async () => {
  const migration = migrateDatabase(database, [migrateToVersion1, deleteAllTags]);

  await expect(migration).rejects.toThrow('table eventTag refers to a missing row of table tag');
  expect(await getSchemaVersion(database)).toBe(1);
});

test('enforces foreign keys after a migration', async () => {
  await migrateDatabase(database);

  expect(await sqlDriver.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('enforces foreign keys after a failed migration', async () => {
  await Promise.allSettled([migrateDatabase(database, [migrateToVersion1, deleteAllTags])]);

  expect(await sqlDriver.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('enforces foreign keys after a retry when switching them on failed', async () => {
  await getSchemaVersion(database);
  const executeSpy = failStatement(sqlDriver, 'PRAGMA foreign_keys = ON');
  await Promise.allSettled([migrateDatabase(database)]);
  executeSpy.mockRestore();

  await migrateDatabase(database);

  expect(await sqlDriver.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});
