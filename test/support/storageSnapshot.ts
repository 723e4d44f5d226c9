import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import type { AppDependencies } from '../../src/interfaces/AppDependencies';
import type { SqlRow } from '../../src/interfaces/SqlDriver';

type Storage = Pick<AppDependencies, 'sqlDriver' | 'fileStorage'>;

/** Maps the relative path of each file under `directory` to its bytes, one character each. */
export function readFileTree(directory: string): Record<string, string> {
  const paths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
  return Object.fromEntries(
    paths.map(path => [relative(directory, path), readFileSync(path, 'latin1')]),
  );
}

export async function readSchema({ sqlDriver }: Pick<Storage, 'sqlDriver'>) {
  return {
    version: await sqlDriver.execute('PRAGMA user_version', []),
    objects: await sqlDriver.execute('SELECT type, name, sql FROM sqlite_schema ORDER BY name', []),
  };
}

/** Everything that the app has stored. It is read without the app's code, so no column is missed. */
export async function readStorageSnapshot({ sqlDriver, fileStorage }: Storage) {
  const schema = await readSchema({ sqlDriver });
  const tables: Record<string, SqlRow[]> = {};
  for (const { name } of schema.objects.filter(object => object.type === 'table')) {
    tables[String(name)] = await sqlDriver.execute(
      `SELECT * FROM ${String(name)} ORDER BY 1, 2`,
      [],
    );
  }
  return { schema, tables, files: readFileTree(fileStorage.documentsDirectory) };
}

/**
 * The part of the snapshot that a restore reproduces. A restore renames the files and sets
 * the backup dates, so this has each file's bytes in place of its name, and neither date. The
 * server URLs stay with the device.
 */
export async function readRestorableData(storage: Storage) {
  const { tables, files } = await readStorageSnapshot(storage);
  const {
    event = [],
    recurrence = [],
    photo = [],
    attachment = [],
    settings = [],
    ...otherTables
  } = tables;
  return {
    ...otherTables,
    // A restore keeps the order of `creationIndex`, and closes its gaps.
    event: event.map(({ creationIndex, ...row }) => row),
    recurrence: recurrence.map(row => ({ ...row, template: JSON.parse(String(row.template)) })),
    settings: settings.map(
      ({ lastBackupAt, firstUnbackedChangeDate, addressServerUrl, routeServerUrl, ...row }) => row,
    ),
    photo: photo.map(({ fileUri, thumbnailUri, ...row }) => ({
      ...row,
      fileBytes: files[`photos/${String(fileUri)}`],
      thumbnailBytes: files[`photos/${String(thumbnailUri)}`],
    })),
    attachment: attachment.map(({ fileUri, ...row }) => ({
      ...row,
      fileBytes: files[`photos/${String(fileUri)}`],
    })),
    fileCount: Object.keys(files).length,
  };
}
