import { SqlJsDriver } from './SqlJsDriver';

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
