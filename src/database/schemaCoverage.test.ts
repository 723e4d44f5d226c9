import { difference, noop } from 'es-toolkit';

import { createSampleArchiveFiles, parseDataFile } from '../../test/support/backupArchives';
import { createTestContext } from '../../test/support/createTestContext';
import { toBackupFailure } from '../domain/backup/BackupError';
import { parseBackupData } from '../domain/backup/parseBackupData';
import { FILE_FIELDS } from '../domain/events/childFiles';
import { CHILD_TABLES } from '../domain/events/childTables';
import { RECORD_COLUMNS } from './eventColumns';

// These tests read SQLite's own catalog, so they fail for a migration that the code does not cover.

let context;
let archiveFiles;

beforeEach(async () => {
  context = await createTestContext();
  archiveFiles = await createSampleArchiveFiles();
});

async function selectNames(statement: string, ...parameters: string[]): Promise<string[]> {
  const rows = await context.sqlDriver.execute(statement, parameters);
  return rows.map(row => row.name);
}

function listColumns(table: string) {
  return selectNames('SELECT name FROM pragma_table_info(?) ORDER BY name', table);
}

function listForeignKeys() {
  return context.sqlDriver.execute(
    `SELECT name AS "table", "from" AS "column", "table" AS parentTable
     FROM sqlite_schema, pragma_foreign_key_list(name) WHERE type = 'table'`,
    [],
  );
}

test('CHILD_TABLES has every other table that refers to event', async () => {
  const referringTables = (await listForeignKeys())
    .filter(({ table, parentTable }) => parentTable === 'event' && table !== 'event')
    .map(({ table }) => table);
  const declaredTables = Object.values(CHILD_TABLES).map(table => table.sqlName);

  expect(new Set(declaredTables)).toEqual(new Set(referringTables));
});

test.each(Object.values(CHILD_TABLES))(
  'CHILD_TABLES has every unique key of $sqlName',
  async ({ sqlName, uniqueKeys }) => {
    const storedKeys = await selectNames(
      `SELECT (SELECT group_concat(name) FROM pragma_index_info(tableIndex.name)) AS name
       FROM pragma_index_list(?) AS tableIndex WHERE "unique"`,
      sqlName,
    );

    expect(new Set(uniqueKeys.map(fields => fields.join()))).toEqual(new Set(storedKeys));
  },
);

test.each(Object.entries(CHILD_TABLES))(
  'FILE_FIELDS has every file column of %s',
  async (table, { sqlName }) => {
    const fileColumns = (await listColumns(sqlName)).filter(column => column.endsWith('Uri'));

    expect(FILE_FIELDS[table] ?? []).toEqual(fileColumns);
  },
);

test('RECORD_COLUMNS omits only the columns that the repositories maintain', async () => {
  expect(difference(await listColumns('event'), RECORD_COLUMNS)).toEqual([
    'createdAt',
    'creationIndex',
    'id',
    'parentEventId',
    'searchText',
    'sortOrder',
    'updatedAt',
  ]);
});

test('a backup of seedEveryTable omits only derived and device-specific columns', async () => {
  const data = parseDataFile(archiveFiles);
  const tables = await selectNames(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY 1",
  );

  const omittedColumns = [];
  for (const table of tables) {
    const row = table === 'settings' ? data.settings : data[`${table}s`]?.[0];
    const columns = difference(await listColumns(table), Object.keys(row ?? {}));
    omittedColumns.push(...columns.map(column => `${table}.${column}`));
  }

  expect(omittedColumns).toEqual([
    'destination.searchText',
    'editorDraft.content',
    'editorDraft.id',
    'event.creationIndex',
    'event.searchText',
    'settings.addressServerUrl',
    'settings.backupPromptDismissedDate',
    'settings.firstUnbackedChangeDate',
    'settings.homeList',
    'settings.id',
    'settings.routeServerUrl',
    'settings.wentLayout',
    'tag.nameKey',
    'tag.searchText',
  ]);
});

test('a restore checks every foreign key', async () => {
  for (const { table, column } of await listForeignKeys()) {
    const data = parseDataFile(archiveFiles);
    const rows = data[`${table}s`];
    rows.at(-1)[column] = '99999999-9999-4999-8999-999999999999';

    expect(await parseBackupData(data, noop).then(() => null, toBackupFailure)).toEqual({
      code: 'danglingReference',
      location: `${table}s[${rows.length - 1}].${column}`,
    });
  }
});
