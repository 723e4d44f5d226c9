import { readBackupData } from '../../../../test/support/backupArchives';
import { createTestContext } from '../../../../test/support/createTestContext';
import { createVersion1Driver } from '../../../../test/support/version1Database';

async function readMigratedTables() {
  return readBackupData(await createTestContext({ sqlDriver: createVersion1Driver() }));
}

test('gives each event of version 1 a null endTime', async () => {
  const { events } = await readMigratedTables();

  expect(new Set(events.map(event => event.endTime))).toEqual(new Set([null]));
});

test('gives each template of version 1 a null endTime', async () => {
  const { recurrences } = await readMigratedTables();

  expect(new Set(recurrences.map(({ template }) => template.endTime))).toEqual(new Set([null]));
});
