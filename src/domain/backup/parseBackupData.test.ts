import { noop } from 'es-toolkit';
import { set } from 'es-toolkit/compat';

import {
  type ArchiveFiles,
  createSampleArchiveFiles,
  parseDataFile,
  readArchive,
} from '../../../test/support/backupArchives';
import { BACKUP_TABLE_NAMES, type BackupData } from './backupData';
import { toBackupFailure } from './BackupError';
import { parseBackupData } from './parseBackupData';

const UNKNOWN_ID = '99999999-9999-4999-8999-999999999999';

let files: ArchiveFiles;
let data: BackupData;

beforeAll(async () => {
  files = await createSampleArchiveFiles();
});

beforeEach(() => {
  data = parseDataFile(files);
});

function findFailure(document: unknown) {
  return parseBackupData(document, noop).then(() => null, toBackupFailure);
}

test('upgrades a version 1 document', async () => {
  const document = parseDataFile(readArchive('test/fixtures/version1/backup.zip'));

  expect(await parseBackupData(document, noop)).toMatchObject({ schemaVersion: 2 });
});

test('refuses the next schemaVersion', async () => {
  expect(await findFailure({ ...data, schemaVersion: 3 })).toEqual({ code: 'newerVersion' });
});

test('drops unknown fields', async () => {
  set(data, 'events[0].rating', 5);

  expect(await parseBackupData(data, noop)).toEqual(parseDataFile(files));
});

test.each([
  ['schemaVersion', '1'],
  ['schemaVersion', 0],
  ['exportedAt', 'yesterday'],
  ['settings.reminderTime', '25:00'],
  ['settings.monthlyBudgetMinor', 0],
  ['events', undefined],
  ['events[0]', null],
  ['events[0].title', 'x'.repeat(101)],
  ['events[0].date', '2027-02-30'],
  ['events[0].endDate', '2026-08-09'],
  ['events[0].mapDisplay', 1],
  ['events[0].sortOrder', 1.5],
  ['events[0].occurrenceDate', '2026-08-10'],
  ['recurrences[0].repeatBy', 'easter'],
  ['genres[0].iconKey', 'unknown-icon'],
  ['tags[0].name', '#'],
  ['recurrences[0].interval', 13],
  ['recurrences[0].template.title', ''],
  ['eventTags[0].order', -1],
  ['photos[0].order', 20],
  ['photos[0].width', 0],
  ['budgetItems[0].budgetMinor', 100_000_000],
  ['budgetItems[0].currency', 'ZZZ'],
  ['exchangeRates[0].sourceMinor', 0],
  ['destinations[0].lat', 91],
])('reports the location of an invalid %s', async (location, value) => {
  set(data, location, value);

  expect(await findFailure(data)).toEqual({ code: 'invalidRow', location });
});

test('refuses a latitude without a longitude', async () => {
  data.destinations[0].lng = null;

  expect(await findFailure(data)).toEqual({ code: 'invalidRow', location: 'destinations[0]' });
});

test.each(['../a.jpg', '/a.jpg', 'album/a.jpg', '..\\a.jpg', '..'])(
  'refuses the photo path %s',
  async path => {
    data.photos[1].thumbnailUri = path;

    expect(await findFailure(data)).toEqual({
      code: 'unsafePath',
      location: 'photos[1].thumbnailUri',
    });
  },
);

test.each([
  'recurrences[0].template.genreId',
  'events[0].genreId',
  'events[2].recurrenceId',
  'events[2].parentEventId',
  'events[0].tripId',
  'eventTags[0].eventId',
  'eventTags[0].tagId',
  'photos[0].eventId',
  'budgetItems[0].eventId',
  'destinations[0].eventId',
])('reports the location of a dangling %s', async location => {
  set(data, location, UNKNOWN_ID);

  expect(await findFailure(data)).toEqual({ code: 'danglingReference', location });
});

test.each(BACKUP_TABLE_NAMES)('refuses a repeated row in %s', async table => {
  const document = { ...data, [table]: [...data[table], data[table][0]] };

  expect(await findFailure(document)).toMatchObject({ code: 'duplicateRow' });
});

test('refuses two tags whose names differ only in case and width', async () => {
  data.tags.push({ id: UNKNOWN_ID, name: 'ＬＩＶＥ' });

  expect(await findFailure(data)).toEqual({ code: 'duplicateRow', location: 'tags[2].name' });
});

test('refuses two photos of an event with the same order', async () => {
  data.photos[1].order = 0;

  expect(await findFailure(data)).toEqual({ code: 'duplicateRow', location: 'photos[1].order' });
});

test('refuses two occurrences of a series with the same occurrenceDate', async () => {
  data.events[2].occurrenceDate = '2027-03-01';

  expect(await findFailure(data)).toEqual({
    code: 'duplicateRow',
    location: 'events[2].occurrenceDate',
  });
});

test('refuses rates of one event with different target currencies', async () => {
  const secondRate = { order: 1, sourceCurrency: 'EUR', targetCurrency: 'USD' };
  data.exchangeRates.push({ ...data.exchangeRates[0], ...secondRate });

  expect(await findFailure(data)).toEqual({
    code: 'invalidRow',
    location: 'exchangeRates[0].targetCurrency',
  });
});
