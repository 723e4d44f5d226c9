import { readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

import { mapValues, noop } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { updateSettings } from '../../src/database/repositories/settingsRepository';
import type { BackupData } from '../../src/domain/backup/backupData';
import { createId } from '../../src/domain/ids';
import { createBackup } from '../../src/services/backup/createBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { stageRestore } from '../../src/services/backup/stageRestore';
import type { ServiceContext } from '../../src/services/ServiceContext';
import {
  buildBudgetItem,
  buildDestination,
  buildRule,
  getBuiltInGenreId,
} from '../builders/events';
import { seedAttachment } from './attachments';
import { seedChecklist } from './checklists';
import { createTestContext } from './createTestContext';
import { NodeFileStorage } from '../fakes/NodeFileStorage';
import { seedRate } from './rates';
import { seedEvent, stagePhoto } from './seedData';

/** The text of each file by its path. The photos of tests are text too. */
export type ArchiveFiles = Record<string, string>;

/** Fills every table: 4 events (3 in a series), 2 photos, 1 attachment, 2 tags and 1 user genre. */
export async function seedEveryTable(context: ServiceContext): Promise<void> {
  const userGenre = { id: createId(), name: 'Pottery', iconKey: 'palette-outline', builtIn: 0 };
  await context.database.insertInto('genre').values(userGenre).execute();
  await updateSettings(context.database, {
    currency: 'EUR',
    wentSortMode: 'custom',
    monthlyBudgetMinor: 50000,
    monthlyBudgetCurrency: 'GBP',
  });
  const festivalId = await seedEvent(context, {
    title: 'Summer Fest',
    date: '2026-08-10',
    genreId: getBuiltInGenreId('Festival'),
    tagNames: ['live'],
    photos: [await stagePhoto(context, 'stage'), await stagePhoto(context, 'crowd')],
    budgetItems: [buildBudgetItem({ actualMinor: 8500 })],
    destinations: [buildDestination()],
  });
  await seedChecklist(context, festivalId, [
    { isDone: true, dueDate: '2026-08-01', dueTime: '23:00' },
  ]);
  await seedAttachment(context, festivalId);
  await seedRate(context, festivalId);
  await seedEvent(context, {
    title: '陶芸教室',
    list: 'want',
    date: '2027-03-01',
    genreId: userGenre.id,
    tagNames: ['class'],
    budgetItems: [buildBudgetItem()],
    recurrence: buildRule({ until: '2027-03-15' }),
  });
}

export function readArchive(path: string): ArchiveFiles {
  return mapValues(unzipSync(readFileSync(path)), bytes => strFromU8(bytes));
}

/** Writes a zip file in a temporary directory, and returns its path. */
export function writeArchive(files: ArchiveFiles, fileName = 'wend-backup-2027-01-09.zip'): string {
  const path = `${new NodeFileStorage().cacheDirectory}/${fileName}`;
  writeFileSync(path, zipSync(mapValues(files, text => strToU8(text))));
  return path;
}

/** The files of a backup of `seedEveryTable`, made on another device. */
export async function createSampleArchiveFiles(): Promise<ArchiveFiles> {
  const context = await createTestContext();
  await seedEveryTable(context);
  return readArchive((await createBackup(context, noop)).path);
}

export function parseDataFile(files: ArchiveFiles): BackupData {
  return JSON.parse(files['data.json'] ?? '') as BackupData;
}

/** Creates a backup, and resolves with its `data.json`. */
export async function readBackupData(context: ServiceContext): Promise<BackupData> {
  return parseDataFile(readArchive((await createBackup(context, noop)).path));
}

export function editDataFile(
  files: ArchiveFiles,
  editData: (data: BackupData) => unknown,
): ArchiveFiles {
  const data = parseDataFile(files);
  editData(data);
  return { ...files, 'data.json': JSON.stringify(data) };
}

/** Stages a copy of the archive, as after the file picker. */
export async function stageArchive(context: ServiceContext, archivePath: string) {
  const path = `${context.fileStorage.cacheDirectory}/picked-file`;
  await context.fileStorage.copyFile(archivePath, path);
  return stageRestore(context, { path, name: basename(archivePath) }, noop);
}

export async function restoreArchive(context: ServiceContext, archivePath: string): Promise<void> {
  await restoreBackup(context, await stageArchive(context, archivePath), noop);
}
