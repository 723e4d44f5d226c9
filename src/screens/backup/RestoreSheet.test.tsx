import { truncateSync } from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { omitBy } from 'es-toolkit';

import { performAction, pressButton, pressButtonTwice } from '../../../test/screens/controls';
import { expectCardTitles, typeSearch } from '../../../test/screens/homeActions';
import { runWithRealTimers } from '../../../test/screens/realTimers';
import { renderApp } from '../../../test/screens/renderApp';
import { openSettings } from '../../../test/screens/settingsActions';
import {
  createSampleArchiveFiles,
  editDataFile,
  parseDataFile,
  readArchive,
  writeArchive,
  type ArchiveFiles,
} from '../../../test/support/backupArchives';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';
import { readFileTree } from '../../../test/support/storageSnapshot';

let files: ArchiveFiles;
let context: TestContext;

beforeAll(async () => {
  files = await runWithRealTimers(createSampleArchiveFiles);
});

beforeEach(async () => {
  context = await createTestContext();
  context.fileExchange.selectedPath = writeArchive(files);
});

async function waitForSheetExit() {
  const sheetTitle = /^(Checking the|Restore this|Restoring your) backup/;
  await waitFor(() =>
    expect(screen.queryAllByText(sheetTitle, { includeHiddenElements: true }).length).toBe(0),
  );
}

describe('on the empty Home', () => {
  async function chooseFile() {
    await renderApp(context);
    await pressButton('Restore from a backup');
  }

  test('shows the restored events and reports success', async () => {
    await chooseFile();

    await pressButton('Restore');
    await waitForSheetExit();

    expect(await screen.findByText('Restored 4 events')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Summer Fest, / })).toBeOnTheScreen();
  });

  test('reports success in the restored language', async () => {
    const japaneseFiles = editDataFile(files, data => (data.settings.language = 'ja'));
    context.fileExchange.selectedPath = writeArchive(japaneseFiles);
    await chooseFile();

    await pressButton('Restore');

    expect(await screen.findByText('4件のイベントを復元しました')).toBeOnTheScreen();
  });

  test('does not offer to back up an empty app', async () => {
    await chooseFile();

    await screen.findByRole('heading', { name: 'Restore this backup?' });

    expect(screen.queryByRole('button', { name: 'Back up first' })).toBeNull();
  });

  async function restoreWithReminder() {
    const reminderFiles = editDataFile(files, data => (data.settings.reminderEnabled = true));
    context.fileExchange.selectedPath = writeArchive(reminderFiles);
    await chooseFile();
    await pressButton('Restore');
    await waitForSheetExit();
  }

  test('schedules the reminders of the restored events', async () => {
    await restoreWithReminder();

    await waitFor(() => expect(context.notifier.pendingNotifications).toHaveLength(3));
  });

  test('says that the reminder was switched off when its permission is refused', async () => {
    context.notifier.permissionStatus.isGranted = false;

    await restoreWithReminder();

    expect(
      await screen.findByText(/^Restored 4 events\sThe daily reminder was switched off/),
    ).toBeOnTheScreen();
  });

  test('keeps the reminder on a new phone, once its permission is granted', async () => {
    context.notifier.permissionStatus.isGranted = false;
    context.notifier.grantsPermissionOnRequest = true;

    await restoreWithReminder();

    await waitFor(() => expect(context.notifier.pendingNotifications).toHaveLength(3));
  });
});

describe('in Settings', () => {
  async function chooseFile() {
    await seedEvent(context, { title: 'Current' });
    await openSettings(context);
    await pressButton('Restore, Replaces everything on this phone');
  }

  test("shows the backup's date and counts beside the current counts", async () => {
    await chooseFile();

    expect(await screen.findByText('Sat 9 Jan 2027 · 09:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Events: 1 on this phone, 4 in the backup')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos: 0 on this phone, 2 in the backup')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tickets: 0 on this phone, 1 in the backup')).toBeOnTheScreen();
  });

  test('reports a missing ticket', async () => {
    context.fileExchange.selectedPath = writeArchive(omitBy(files, text => text === 'barcode'));

    await chooseFile();

    expect(await screen.findByText(/^1 ticket is missing from this file/)).toBeOnTheScreen();
  });

  test('reports a missing photo without blocking the restore', async () => {
    context.fileExchange.selectedPath = writeArchive(omitBy(files, text => text === 'stage'));

    await chooseFile();

    expect(await screen.findByText(/^1 photo is missing from this file/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace everything' })).toBeEnabled();
  });

  test('Cancel keeps the data and deletes the staged files', async () => {
    await chooseFile();

    await pressButton('Cancel');
    await waitForSheetExit();

    await waitFor(() => expect(readFileTree(context.fileStorage.cacheDirectory)).toEqual({}));
    expect(await readAllEvents(context)).toMatchObject([{ title: 'Current' }]);
  });

  test('"Back up first" exports the current data and returns to the confirmation', async () => {
    await chooseFile();

    await pressButton('Back up first');
    await pressButton('Save to files');
    await screen.findByText('Your current data is backed up.');
    await pressButton('Replace everything');
    await waitForSheetExit();

    expect(await screen.findByText('Restored 4 events')).toBeOnTheScreen();
    const [{ path }] = context.fileExchange.savedFiles;
    expect(parseDataFile(readArchive(path)).events).toMatchObject([{ title: 'Current' }]);
  });

  test('"Back up first" does not reuse the name of a regular backup', async () => {
    await chooseFile();

    await pressButton('Back up first');

    expect(
      await screen.findByText('wend-backup-2027-01-09-before-restore-090000.zip'),
    ).toBeOnTheScreen();
  });

  test("clears Home's search", async () => {
    await seedEvent(context, { title: 'Current' });
    await renderApp(context);
    await typeSearch('current');
    await pressButton('Settings');
    await pressButton(/^Restore, /);

    await pressButton('Replace everything');
    await waitForSheetExit();
    await pressButton('Back');

    await expectCardTitles(['Summer Fest']);
  });

  test('a committed restore cannot be dismissed or cancelled', async () => {
    await chooseFile();
    await screen.findByRole('heading', { name: 'Restore this backup?' });
    // Suspends the last step, which deletes the old photo files.
    jest.spyOn(context.fileStorage, 'listDirectory').mockReturnValue(new Promise(() => undefined));
    await pressButton('Replace everything');
    const expectedBar = { name: 'Restoring your backup', value: { now: 90 } };
    const progressBar = await screen.findByRole('progressbar', expectedBar);

    await performAction(() => fireEvent(progressBar, 'accessibilityEscape'));

    expect(screen.getByRole('progressbar', expectedBar)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  test('Cancel stops a running restore and keeps the data', async () => {
    await chooseFile();
    await screen.findByRole('heading', { name: 'Restore this backup?' });
    let resumeRestore;
    jest
      .spyOn(context.fileStorage, 'movePath')
      .mockReturnValueOnce(new Promise(resolve => (resumeRestore = resolve)));
    await pressButton('Replace everything');
    await screen.findByRole('progressbar', { name: 'Restoring your backup' });

    await pressButton('Cancel');
    await performAction(() => resumeRestore());
    await waitForSheetExit();

    expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
    expect(await readAllEvents(context)).toMatchObject([{ title: 'Current' }]);
  });

  test('a double press restores once', async () => {
    await chooseFile();
    const moveSpy = jest.spyOn(context.fileStorage, 'movePath');

    await pressButtonTwice('Replace everything');
    await waitForSheetExit();

    // The backup has two photos, their thumbnails and one attachment.
    expect(moveSpy).toHaveBeenCalledTimes(5);
  });

  test('cancelling the file picker returns to Settings', async () => {
    let cancelPicker;
    const pickedFile = new Promise<null>(resolve => (cancelPicker = () => resolve(null)));
    jest.spyOn(context.fileExchange, 'pickFile').mockReturnValue(pickedFile);
    await chooseFile();
    await screen.findByRole('heading', { name: 'Checking the backup' });

    cancelPicker();
    await waitForSheetExit();

    expect(await screen.findByRole('button', { name: /^Restore, / })).toBeOnTheScreen();
  });

  test('a truncated file shows an error, and another file can be chosen', async () => {
    truncateSync(context.fileExchange.selectedPath, 500);
    await chooseFile();
    await screen.findByRole('heading', { name: 'This file is damaged' });
    context.fileExchange.selectedPath = writeArchive(files);

    await pressButton('Choose a file');

    expect(await screen.findByRole('heading', { name: 'Restore this backup?' })).toBeOnTheScreen();
  });

  test('a newer backup asks for an app update', async () => {
    context.fileExchange.selectedPath = writeArchive({ 'data.json': '{"schemaVersion": 999}' });

    await chooseFile();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This backup was made by a newer version of Wend. Update the app, then try again.',
    );
  });

  test('an invalid row is shown with its location', async () => {
    const invalidFiles = editDataFile(files, data => (data.events[2].date = '2027-02-30'));
    context.fileExchange.selectedPath = writeArchive(invalidFiles);

    await chooseFile();

    expect(await screen.findByText('events[2].date')).toBeOnTheScreen();
  });

  test('a storage failure says that nothing was changed', async () => {
    await chooseFile();
    await screen.findByRole('heading', { name: 'Restore this backup?' });
    jest.spyOn(context.fileStorage, 'movePath').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Replace everything');

    expect(
      await screen.findByRole('heading', { name: 'The restore did not finish' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Nothing on this phone was changed.')).toBeOnTheScreen();
  });
});
