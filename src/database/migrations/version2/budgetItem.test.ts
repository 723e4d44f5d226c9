import { createVersion1Driver } from '../../../../test/support/version1Database';
import { createDatabase } from '../../createDatabase';
import { migrateDatabase } from '../../migrateDatabase';

let sqlDriver;

beforeEach(async () => {
  sqlDriver = createVersion1Driver();
  await sqlDriver.open();
});

test('keeps every budget item', async () => {
  const expectedRows = await sqlDriver.execute('SELECT * FROM budgetItem');

  await migrateDatabase(createDatabase(sqlDriver));

  expect(expectedRows).not.toHaveLength(0);
  expect(await sqlDriver.execute('SELECT * FROM budgetItem')).toMatchObject(expectedRows);
});

test('accepts 99,999,999 in a currency with four decimal places', async () => {
  await migrateDatabase(createDatabase(sqlDriver));

  await sqlDriver.execute(
    "UPDATE budgetItem SET budgetMinor = 999999990000, actualMinor = 999999990000, currency = 'CLF'",
  );

  expect(await sqlDriver.execute('SELECT DISTINCT actualMinor FROM budgetItem')).toEqual([
    { actualMinor: 999_999_990_000 },
  ]);
});
