import { createVersion1Driver } from '../../../../test/support/version1Database';
import { createDatabase } from '../../createDatabase';
import { migrateDatabase } from '../../migrateDatabase';

let sqlDriver;

beforeEach(async () => {
  sqlDriver = createVersion1Driver();
  await sqlDriver.open();
});

test.each(['event', 'tag', 'destination'])('folds the search text of table %s', async table => {
  await sqlDriver.execute(`UPDATE ${table} SET searchText = 'らいぶ συναυλία ёлка'`);

  await migrateDatabase(createDatabase(sqlDriver));

  expect(await sqlDriver.execute(`SELECT DISTINCT searchText FROM ${table}`)).toEqual([
    { searchText: 'ライブ συναυλια елка' },
  ]);
});

test('folds the rows of every batch', async () => {
  await sqlDriver.execute(`
    WITH RECURSIVE sequence (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM sequence WHERE n < 1200)
    INSERT INTO tag SELECT 'id' || n, 'らいぶ' || n, 'らいぶ' || n, 'らいぶ' || n FROM sequence
  `);

  await migrateDatabase(createDatabase(sqlDriver));

  const foldedRows = await sqlDriver.execute("SELECT id FROM tag WHERE searchText LIKE 'ライブ_%'");
  expect(foldedRows).toHaveLength(1200);
});
