import { createTestContext } from '../../../../test/support/createTestContext';
import { createVersion1Driver } from '../../../../test/support/version1Database';
import { getSettings } from '../../repositories/settingsRepository';

test.each([
  [null, '2026-10-01'],
  ['2026-11-01T00:00:00.000Z', '2026-12-01'],
  ['2027-01-01T00:00:00.000Z', null],
])(
  'derives firstUnbackedChangeDate from the lastBackupAt %s',
  async (lastBackupAt, expectedDate) => {
    const sqlDriver = createVersion1Driver();
    await sqlDriver.open();
    await sqlDriver.execute('UPDATE event SET createdAt = ?, updatedAt = ?', [
      '2026-10-01T00:00:00.000Z',
      '2026-12-01T00:00:00.000Z',
    ]);
    await sqlDriver.execute('UPDATE settings SET lastBackupAt = ?', [lastBackupAt]);

    const { database } = await createTestContext({ sqlDriver });

    expect((await getSettings(database)).firstUnbackedChangeDate).toBe(expectedDate);
  },
);
