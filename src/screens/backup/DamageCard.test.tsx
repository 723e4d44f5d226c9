import { screen } from '@testing-library/react-native';

import { expectText, pressButton } from '../../../test/screens/controls';
import { runWithRealTimers } from '../../../test/screens/realTimers';
import { openSettings } from '../../../test/screens/settingsActions';
import { createSampleArchiveFiles, writeArchive } from '../../../test/support/backupArchives';
import { createTestContext } from '../../../test/support/createTestContext';
import { createDamagedContext, readRootPageNumber } from '../../../test/support/damagedDatabase';
import { seedEvent, stagePhoto } from '../../../test/support/seedData';

test('is absent with an intact database', async () => {
  await openSettings(await createTestContext());

  expect(screen.queryByText('Your data is damaged')).toBeNull();
});

describe('with damage that the launch does not read', () => {
  beforeEach(async () => {
    const context = await createTestContext();
    await seedEvent(context, { photos: [await stagePhoto(context)] });
    const files = await runWithRealTimers(createSampleArchiveFiles);
    context.fileExchange.selectedPath = writeArchive(files);
    const pageNumber = await readRootPageNumber(context, 'eventByImportKey');
    await openSettings(createDamagedContext(context, pageNumber));
  });

  test('says that the data is damaged', async () => {
    await expectText('Your data is damaged');
  });

  test('is replaced by the recovered photos after a restore', async () => {
    await pressButton('Restore from a backup');

    await pressButton('Restore');

    await expectText('1 photo without an event');
    expect(screen.queryByText('Your data is damaged')).toBeNull();
  });
});
