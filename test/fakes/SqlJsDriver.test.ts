import { readFileSync } from 'node:fs';

import { SqlJsDriver } from './SqlJsDriver';

const PHONE_HEADER_PATH = `${__dirname}/../../node_modules/react-native-nitro-sqlite/cpp/sqlite/sqlite3.h`;

async function openDriverWithTable() {
  const driver = new SqlJsDriver();
  await driver.open();
  await driver.execute('CREATE TABLE notes (text TEXT)');
  return driver;
}

test('keeps committed rows across close and open', async () => {
  const driver = await openDriverWithTable();
  await driver.execute('INSERT INTO notes VALUES (?)', ['花火']);

  await driver.close();
  await driver.open();

  expect(await driver.execute('SELECT text FROM notes')).toEqual([{ text: '花火' }]);
});

test('rolls back an open transaction on close', async () => {
  const driver = await openDriverWithTable();
  await driver.execute('BEGIN');
  await driver.execute('INSERT INTO notes VALUES (?)', ['draft']);

  await driver.close();
  await driver.open();

  expect(await driver.execute('SELECT text FROM notes')).toEqual([]);
});

test('keeps foreign keys on across an export', async () => {
  const driver = await openDriverWithTable();
  await driver.execute('PRAGMA foreign_keys = ON');

  driver.exportFile();

  expect(await driver.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

// A later SQLite accepts statements that the phone rejects.
test("runs the minor version of the phone's SQLite", async () => {
  const header = readFileSync(PHONE_HEADER_PATH, 'utf8');
  const [, phoneVersion] = /#define SQLITE_VERSION +"(\d+\.\d+)\./.exec(header);
  const driver = await openDriverWithTable();

  const [{ version }] = await driver.execute('SELECT sqlite_version() AS version');

  expect(version.split('.', 2).join('.')).toBe(phoneVersion);
});
