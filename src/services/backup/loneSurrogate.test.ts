import { noop } from 'es-toolkit';

import { buildBudgetItem, buildDestination } from '../../../test/builders/events';
import { parseDataFile, readArchive } from '../../../test/support/backupArchives';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';
import { createBackup } from './createBackup';

const HIGH_SURROGATE = '\ud83c';

test('backs up an event that was saved with a lone surrogate in each text', async () => {
  const context = await createTestContext();
  await seedEvent(context, {
    title: HIGH_SURROGATE,
    notes: HIGH_SURROGATE,
    tagNames: [HIGH_SURROGATE],
    budgetItems: [buildBudgetItem({ label: HIGH_SURROGATE })],
    destinations: [
      buildDestination({ name: HIGH_SURROGATE, query: HIGH_SURROGATE, address: HIGH_SURROGATE }),
    ],
  });

  const { path } = await createBackup(context, noop);

  expect(parseDataFile(readArchive(path))).toMatchObject({
    events: [{ title: '\ufffd', notes: '\ufffd' }],
    tags: [{ name: '\ufffd' }],
    budgetItems: [{ label: '\ufffd' }],
    destinations: [{ name: '\ufffd', query: '\ufffd', address: '\ufffd' }],
  });
});
