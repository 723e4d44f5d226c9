import { screen } from '@testing-library/react-native';

import { expectText, pressButton } from '../../../test/screens/controls';
import { runWithRealTimers } from '../../../test/screens/realTimers';
import { renderApp } from '../../../test/screens/renderApp';
import { createSampleArchiveFiles, writeArchive } from '../../../test/support/backupArchives';
import { createTestContext } from '../../../test/support/createTestContext';
import {
  createDamagedContext,
  HEADER_PAGE_NUMBER,
  readRootPageNumber,
} from '../../../test/support/damagedDatabase';
import { seedEvent, stagePhoto } from '../../../test/support/seedData';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await seedEvent(context, { title: 'Current', photos: [await stagePhoto(context)] });
});

describe('with a database that does not open', () => {
  beforeEach(async () => {
    const files = await runWithRealTimers(createSampleArchiveFiles);
    context.fileExchange.selectedPath = writeArchive(files);
    await renderApp(createDamagedContext(context, HEADER_PAGE_NUMBER));
  });

  test('says that the data is damaged', async () => {
    await expectText('Your data is damaged');
  });

  test('opens Home after a restore, and confirms it', async () => {
    await pressButton('Restore from a backup');

    await pressButton('Restore');

    await expectText('Summer Fest');
    await expectText('Restored 4 events');
  });

  test('starts without a backup, and recovers the photos', async () => {
    await pressButton('Start without a backup');
    await pressButton('Start with no events');

    await pressButton('Settings');

    await expectText('1 photo without an event');
  });
});

test('can continue when the first page is damaged', async () => {
  await renderApp(createDamagedContext(context, await readRootPageNumber(context, 'event')));

  await pressButton('Continue anyway');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
