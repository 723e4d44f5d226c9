import { screen } from '@testing-library/react-native';

import { expectText, pressButton } from '../../../test/screens/controls';
import { openSettings, openSettingsRow } from '../../../test/screens/settingsActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { readRecoveredTexts, writeUnreferencedFile } from '../../../test/support/recoveredFiles';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('is absent without recovered photos', async () => {
  await openSettings(context);

  expect(screen.queryByText('Recovered photos')).toBeNull();
});

test.each([
  [['a-ticket.pdf'], '1 ticket'],
  [['a.jpg', 'b-ticket.pdf', 'c-ticket.png'], '1 photo and 2 tickets'],
])('asks before deleting %p as %s', async (fileNames, expectedCountText) => {
  for (const fileName of fileNames) {
    await writeUnreferencedFile(context, fileName, 'content');
  }
  await openSettingsRow(context, /^Recovered photos and tickets, /);

  await pressButton('Delete');

  await expectText(`Delete ${expectedCountText}?`);
});

describe('with two recovered photos', () => {
  beforeEach(async () => {
    await writeUnreferencedFile(context, 'a.jpg', 'crowd');
    await writeUnreferencedFile(context, 'b.jpg', 'stage');
    await openSettingsRow(context, /^Recovered photos, 2 photos without an event$/);
  });

  test('saves a zip', async () => {
    await pressButton('Save');

    await expectText('Photos saved');
    expect(context.fileExchange.savedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
  });

  test('shows a failed save', async () => {
    jest.spyOn(context.fileExchange, 'saveFile').mockRejectedValue(new Error('EIO'));

    await pressButton('Save');

    await expectText(/^The photos could not be saved/);
  });

  test('asks before deleting', async () => {
    await pressButton('Delete');

    await expectText('Delete 2 photos?');
    expect(await readRecoveredTexts(context)).toEqual(['crowd', 'stage']);
  });

  test('disappears after a confirmed deletion', async () => {
    await pressButton('Delete');
    await screen.findByText('Delete 2 photos?');

    await pressButton('Delete');

    await expectText('Recovered photos deleted');
    expect(screen.queryByText('2 photos without an event')).toBeNull();
  });
});
