import { createVersion1Driver } from '../../../test/support/version1Database';
import { createDatabase } from '../createDatabase';
import { migrateDatabase } from '../migrateDatabase';
import { rebuildTable } from './rebuildTable';
import { migrateToVersion1 } from './version1';

let sqlDriver;

beforeEach(async () => {
  sqlDriver = createVersion1Driver();
  await sqlDriver.open();
});

/** Migrates the version 1 database by rebuilding `event` with the added column `score`. */
async function rebuildEventTable(columnExpressions = {}) {
  const [{ sql }] = await sqlDriver.execute("SELECT sql FROM sqlite_schema WHERE name = 'event'");
  const definition = sql.replace('CREATE TABLE event (', '(score INTEGER,');
  await migrateDatabase(createDatabase(sqlDriver), [
    migrateToVersion1,
    transaction => rebuildTable(transaction, { tableName: 'event', definition, columnExpressions }),
  ]);
}

test('keeps every value of the rebuilt table', async () => {
  const oldRows = await sqlDriver.execute('SELECT * FROM event');

  await rebuildEventTable();

  expect(await sqlDriver.execute('SELECT * FROM event')).toMatchObject(oldRows);
});

test.each(['photo', 'budgetItem', 'eventTag', 'destination'])(
  'keeps the rows of the child table %s',
  async tableName => {
    const oldRows = await sqlDriver.execute(`SELECT * FROM ${tableName}`);

    await rebuildEventTable();

    expect(oldRows).not.toEqual([]);
    expect(await sqlDriver.execute(`SELECT * FROM ${tableName}`)).toEqual(oldRows);
  },
);

test('keeps the cascading deletion of child rows', async () => {
  await rebuildEventTable();

  await sqlDriver.execute('DELETE FROM event');

  expect(await sqlDriver.execute('SELECT * FROM photo')).toEqual([]);
});

test('keeps the indexes', async () => {
  const indexQuery = "SELECT name, sql FROM sqlite_schema WHERE type = 'index' ORDER BY name";
  const oldIndexes = await sqlDriver.execute(indexQuery);

  await rebuildEventTable();

  expect(await sqlDriver.execute(indexQuery)).toEqual(oldIndexes);
});

test('fills a column from an expression on the old row', async () => {
  await rebuildEventTable({ score: 'length(title)' });

  const rows = await sqlDriver.execute("SELECT score FROM event WHERE title = 'Summer Fest'");

  expect(rows).toEqual([{ score: 11 }]);
});
