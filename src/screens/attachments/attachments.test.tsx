import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { expectText, performAction, pressButton, typeText } from '../../../test/screens/controls';
import { openFirstDetail } from '../../../test/screens/detailActions';
import { buildSelectedFile, PDF_FILE, seedAttachment } from '../../../test/support/attachments';
import { createTestContext } from '../../../test/support/createTestContext';
import { readEvent, seedEvent } from '../../../test/support/seedData';
import { getPhotoDirectory } from '../../services/photos/photoPaths';

let context;
let eventId;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await seedEvent(context);
});

describe('Add ticket', () => {
  async function chooseFiles(sourceLabel, ...fileOptions) {
    context.attachmentPicker.selectedFiles = fileOptions.map(options =>
      buildSelectedFile(context, options),
    );
    await openFirstDetail(context);
    await pressButton('Add ticket');
    await pressButton(sourceLabel);
  }

  test('lists a chosen PDF with its name and size', async () => {
    await chooseFiles(/^Choose a file/, PDF_FILE);

    expect(
      await screen.findByRole('button', { name: 'Hotel booking, PDF · 1 KB' }),
    ).toBeOnTheScreen();
  });

  test('does not make an image the cover', async () => {
    await chooseFiles(/^Choose from library/, { name: null });

    await screen.findByRole('button', { name: 'Ticket, Image' });
    expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
  });

  test('limits the selection to the remaining capacity', async () => {
    await seedAttachment(context, eventId);

    await chooseFiles(/^Choose from library/);

    expect(context.attachmentPicker.requests).toEqual([
      { source: 'photoLibrary', selectionLimit: 9 },
    ]);
  });

  test('names a file that is too large, and states the limit', async () => {
    await chooseFiles(/^Choose a file/, { sizeBytes: 25_000_000 });

    await expectText(/^“Seat 12A.png” was not added. A ticket can be up to 20 MB./);
  });

  test('counts the files that fail for the same reason', async () => {
    await chooseFiles(/^Choose a file/, { mimeType: 'text/plain' }, { mimeType: null });

    await expectText(/^2 files were not added. A ticket must be a PDF, or an image/);
  });

  test('states the limit when the event has 10 tickets', async () => {
    for (let count = 0; count < 10; count += 1) {
      await seedAttachment(context, eventId);
    }
    await openFirstDetail(context);

    await pressButton('Add ticket');

    await expectText('An event holds up to 10 tickets. Delete one to add another.');
    expect(screen.getByRole('button', { name: /^Choose a file/ })).toBeDisabled();
  });

  test('reports a picker that fails', async () => {
    jest.spyOn(context.attachmentPicker, 'pickFiles').mockRejectedValue(new Error('EIO'));

    await chooseFiles(/^Choose a file/);

    await expectText('Your files could not be opened. Try again.');
  });
});

describe('a PDF', () => {
  beforeEach(async () => {
    await seedAttachment(context, eventId, PDF_FILE);
    await openFirstDetail(context);
  });

  test('opens in the system viewer under its name', async () => {
    await pressButton(/^Hotel booking, PDF/);

    await waitFor(() =>
      expect(context.pdfViewer.openedFiles).toEqual([
        { path: expect.stringMatching(/-ticket\.pdf$/), title: 'Hotel booking' },
      ]),
    );
  });

  test('reports that no viewer is installed', async () => {
    context.pdfViewer.isInstalled = false;

    await pressButton(/^Hotel booking, PDF/);

    await expectText(/^No app on this phone opens PDFs/);
  });

  test('reports a missing file', async () => {
    await context.fileStorage.deletePath(getPhotoDirectory(context.fileStorage));

    await pressButton(/^Hotel booking, PDF/);

    await expectText(/^This ticket’s file is missing/);
  });

  test('can be renamed', async () => {
    await pressButton('Options for Hotel booking');
    await pressButton('Rename');
    await typeText('Name', 'Ryokan');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Ryokan, PDF/ })).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await pressButton('Options for Hotel booking');
    await pressButton('Delete');
    await screen.findByText('Delete “Hotel booking”?');

    await pressButton('Delete');

    await expectText('Ticket deleted');
    expect((await readEvent(context, eventId)).attachments).toEqual([]);
  });
});

describe('the image viewer', () => {
  async function openFirstImage(getSize) {
    jest.spyOn(Image, 'getSize').mockImplementation(getSize);
    await seedAttachment(context, eventId);
    await seedAttachment(context, eventId, PDF_FILE);
    await seedAttachment(context, eventId, { name: 'Seat 12B.png' });
    await openFirstDetail(context);
    await pressButton('Seat 12A, Image');
    const gallery = await screen.findByTestId('zoom-gallery');
    const layout = { width: 400, height: 600 };
    await performAction(() => fireEvent(gallery, 'layout', { nativeEvent: { layout } }));
  }

  test('fits the whole image in the screen', async () => {
    await openFirstImage((_uri, onSuccess) => onSuccess(1200, 2400));

    expect(await screen.findByLabelText('Seat 12A')).toHaveStyle({ width: 300, height: 600 });
  });

  test('has one page for each image and none for a PDF', async () => {
    await openFirstImage((_uri, onSuccess) => onSuccess(1200, 2400));

    await expectText('Summer Fest · 1 of 2');
    expect(screen.getByRole('button', { name: 'Next ticket' })).toBeEnabled();
  });

  test('explains an unreadable file', async () => {
    await openFirstImage((_uri, _onSuccess, onFailure) => onFailure(new Error('ENOENT')));

    const [title] = await screen.findAllByText('This ticket cannot be shown');
    expect(title).toBeOnTheScreen();
  });
});
