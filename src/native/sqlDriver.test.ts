import { open } from 'react-native-nitro-sqlite';

import { FakeClock } from '../../test/fakes/FakeClock';
import { NodeFileStorage } from '../../test/fakes/NodeFileStorage';
import { readFileTree } from '../../test/support/storageSnapshot';
import { createSqlDriver } from './sqlDriver';

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));

const connection = { executeAsync: jest.fn(), close: jest.fn() };

let fileStorage;

function createDriver() {
  return createSqlDriver(fileStorage, new FakeClock('2027-01-09T09:00'));
}

async function openDriver() {
  const driver = createDriver();
  await driver.open();
  return driver;
}

beforeEach(() => {
  jest.resetAllMocks();
  open.mockReturnValue(connection);
  fileStorage = new NodeFileStorage();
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

  await expect(createDriver().open()).rejects.toThrow('SQLITE_CANTOPEN');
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

describe('with a damaged file, its journal and a replacement', () => {
  beforeEach(async () => {
    const { documentsDirectory } = fileStorage;
    await fileStorage.writeText(`${documentsDirectory}/wend.sqlite`, 'damaged');
    await fileStorage.writeText(`${documentsDirectory}/wend.sqlite-journal`, 'journal');
    await fileStorage.writeText(`${documentsDirectory}/wend-replacement.sqlite`, 'new');
  });

  test('keeps the write-ahead log with the damaged file and apart from the replacement', async () => {
    await fileStorage.writeText(`${fileStorage.documentsDirectory}/wend.sqlite-wal`, 'log');
    await createDriver().commitReplacement();

    await openDriver();

    const fileNames = Object.keys(readFileTree(fileStorage.documentsDirectory));
    expect(fileNames.filter(name => name.endsWith('-wal'))).toEqual([
      expect.stringMatching(/^wend-damaged-\d+\.sqlite-wal$/),
    ]);
  });

  test('opens a committed replacement, also in a later process, and keeps the damaged file', async () => {
    await createDriver().commitReplacement();

    await openDriver();

    expect(readFileTree(fileStorage.documentsDirectory)).toEqual({
      'wend.sqlite': 'new',
      'wend-damaged-1799452800000.sqlite': 'damaged',
    });
  });

  test('ignores an uncommitted replacement', async () => {
    await openDriver();

    expect(readFileTree(fileStorage.documentsDirectory)['wend.sqlite']).toBe('damaged');
  });

  test('discards an earlier replacement', async () => {
    await createDriver().createReplacement();

    expect(Object.values(readFileTree(fileStorage.documentsDirectory))).not.toContain('new');
  });

  test('opens a replacement under its own name', async () => {
    const replacement = await createDriver().createReplacement();

    await replacement.open();

    expect(open.mock.calls).toEqual([[{ name: 'wend-replacement.sqlite' }]]);
  });
});
