import { open } from 'react-native-nitro-sqlite';

import { createSqlDriver } from './sqlDriver';

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));

const connection = { executeAsync: jest.fn(), close: jest.fn() };

async function openDriver() {
  const driver = createSqlDriver();
  await driver.open();
  return driver;
}

beforeEach(() => {
  jest.resetAllMocks();
  open.mockReturnValue(connection);
});

test('keeps one connection when opened twice', async () => {
  const driver = await openDriver();

  await driver.open();

  expect(open.mock.calls).toEqual([[{ name: 'wend.sqlite' }]]);
});

test('converts a synchronous open failure to a rejection', async () => {
  open.mockImplementation(() => {
    throw new Error('SQLITE_CANTOPEN');
  });

  await expect(createSqlDriver().open()).rejects.toThrow('SQLITE_CANTOPEN');
});

test('resolves with the rows of a parameterized statement', async () => {
  connection.executeAsync.mockResolvedValue({ rows: { _array: [{ total: 7 }] } });
  const driver = await openDriver();

  const rows = await driver.execute('SELECT ? AS total', [7]);

  expect(connection.executeAsync).toHaveBeenCalledWith('SELECT ? AS total', [7]);
  expect(rows).toEqual([{ total: 7 }]);
});

test('rejects a statement after close', async () => {
  const driver = await openDriver();

  await driver.close();

  await expect(driver.execute('SELECT 1', [])).rejects.toThrow('wend.sqlite is not open');
});

test('closes the connection once when closed twice', async () => {
  const driver = await openDriver();

  await driver.close();
  await driver.close();

  expect(connection.close).toHaveBeenCalledTimes(1);
});
