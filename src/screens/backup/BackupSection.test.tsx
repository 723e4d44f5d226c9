import { screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { pressButton } from '../../../test/screens/controls';
import { openSettings } from '../../../test/screens/settingsActions';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { seedEvent, stagePhoto } from '../../../test/support/seedData';
import { readFileTree } from '../../../test/support/storageSnapshot';
import { updateSettings } from '../../database/repositories/settingsRepository';
import { BackupError } from '../../domain/backup/BackupError';
import { getPhotoDirectory } from '../../services/photos/photoPaths';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await seedEvent(context, { photos: [await stagePhoto(context)] });
});

async function startBackup() {
  await openSettings(context);
  await pressButton('Back up, No backup yet');
}

test.each([
  ['2027-01-08T15:00:00.000Z', 'Last backup today'],
  ['2027-01-08T14:59:00.000Z', 'Last backup yesterday'],
  ['2026-12-28T03:00:00.000Z', 'Last backup 12 days ago'],
])('shows lastBackupAt %s as "%s" in Tokyo', async (lastBackupAt, expectedText) => {
  await updateSettings(context.database, { lastBackupAt });

  await openSettings(context);

  expect(await screen.findByRole('button', { name: `Back up, ${expectedText}` })).toBeOnTheScreen();
});

test('shows the progress of the archive', async () => {
  jest.spyOn(context.archiver, 'createArchive').mockImplementation((_source, _path, onProgress) => {
    onProgress(0.5);
    return new Promise(() => undefined);
  });

  await startBackup();

  const expectedBar = { name: 'Creating your backup', value: { now: 75 } };
  expect(await screen.findByRole('progressbar', expectedBar)).toBeOnTheScreen();
});

test('Cancel stops a running backup and deletes its files', async () => {
  jest
    .spyOn(context.archiver, 'createArchive')
    .mockImplementation((_source, _path, _onProgress, signal) => delay(3_600_000, { signal }));
  await startBackup();
  await screen.findByRole('progressbar', { value: { now: 50 } });

  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Creating your backup')).toBeNull());
  expect(screen.queryByText('No backup was made')).toBeNull();
  expect(Object.keys(readFileTree(context.fileStorage.cacheDirectory)).join()).not.toMatch(
    /backup/,
  );
});

test.each([
  ['Save to files', 'savedFiles', 'Backup saved'],
  ['Share', 'sharedFiles', 'Backup shared'],
] as const)(
  '"%s" exports the archive and updates the age',
  async (label, exportedFiles, message) => {
    await startBackup();

    await pressButton(label);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await screen.findByText('Last backup today')).toBeOnTheScreen();
    expect(context.fileExchange[exportedFiles]).toEqual([
      {
        path: expect.stringMatching(/\/wend-backup-2027-01-09\.zip$/),
        mimeType: 'application/zip',
      },
    ]);
  },
);

test('keeps the archive ready after a failed export', async () => {
  jest.spyOn(context.fileExchange, 'saveFile').mockRejectedValue(new Error('EACCES'));
  await startBackup();
  await pressButton('Save to files');
  await screen.findByRole('alert', { name: /^The backup could not be sent there/ });

  await pressButton('Share');

  expect(await screen.findByText('Backup shared')).toBeOnTheScreen();
});

test('closing the sheet deletes the archive', async () => {
  await startBackup();

  await pressButton('Close');

  await waitFor(() => expect(readFileTree(context.fileStorage.cacheDirectory)).toEqual({}));
});

test('warns about a photo that is missing on the device', async () => {
  await context.fileStorage.deletePath(getPhotoDirectory(context.fileStorage));

  await startBackup();

  expect(await screen.findByText(/^1 photo is no longer on this phone/)).toBeOnTheScreen();
});

test('says how much space is missing, and succeeds once it is free', async () => {
  context.fileStorage.freeSpaceBytes = 0;
  await startBackup();
  await screen.findByRole('alert', { name: /^Free up at least \d+ KB on this phone/ });
  context.fileStorage.freeSpaceBytes = 1_000_000;

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Your backup is ready' })).toBeOnTheScreen();
});

test('asks to delete events, instead of offering a retry, when the data is too large', async () => {
  const error = new BackupError({ code: 'dataTooLarge' });
  jest.spyOn(context.archiver, 'createArchive').mockRejectedValue(error);

  await startBackup();

  expect(await screen.findByText(/^Delete events that you no longer need/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});
