import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, typeText } from '../../../test/screens/controls';
import { openNewEvent, openSavedEvent, saveForm } from '../../../test/screens/editorActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents, readEvent, seedEvent, stagePhoto } from '../../../test/support/seedData';
import { listPhotoFiles } from '../../services/photos/photoFiles';
import { getStagedPhotoDirectory } from '../../services/photos/photoPaths';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function openEventWithPhotos(photoCount) {
  const photos = await Promise.all(Array.from({ length: photoCount }, () => stagePhoto(context)));
  const eventId = await seedEvent(context, { photos });
  await openSavedEvent(context);
  return { eventId, photos };
}

async function pickImages(...uris) {
  context.photoLibrary.selectedUris = uris;
  await pressButton('Library');
}

test('saves the photos picked from the library', async () => {
  await openNewEvent(context);
  await typeText('Title', 'Picnic');

  await pickImages('a', 'b');
  await screen.findByLabelText('Photo 2 of 2');
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
  await saveForm();

  const [event] = await readAllEvents(context);
  expect(event.photos).toHaveLength(2);
});

describe('during an import', () => {
  beforeEach(async () => {
    jest.spyOn(context.imageResizer, 'resizeImage').mockReturnValue(new Promise(jest.fn()));
    await openNewEvent(context);
    await pickImages('a', 'b');
  });

  test('shows the progress', async () => {
    expect(await screen.findByText('Adding photo 1 of 2…')).toBeOnTheScreen();
  });

  test('disables Save', () => {
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });
});

test('says how many photos were unreadable', async () => {
  context.imageResizer.unreadableUris.add('b');
  await openNewEvent(context);

  await pickImages('a', 'b');

  expect(
    await screen.findByText('1 photo could not be read or stored, and was not added.'),
  ).toBeOnTheScreen();
});

test('says how many photos exceeded the limit of 20', async () => {
  await openEventWithPhotos(19);

  await pickImages('a', 'b', 'c');

  expect(
    await screen.findByText('2 photos were not added: an event holds up to 20.'),
  ).toBeOnTheScreen();
});

test('disables both sources at 20 photos', async () => {
  await openEventWithPhotos(20);

  expect(screen.getByLabelText('Library')).toBeDisabled();
  expect(screen.getByLabelText('Camera')).toBeDisabled();
});

test('moves a photo to the front for "Set as cover"', async () => {
  const { eventId, photos } = await openEventWithPhotos(3);

  await pressButton('Photo 3 of 3');
  await pressButton('Set as cover');
  await saveForm();

  const savedIds = (await readEvent(context, eventId)).photos.map(photo => photo.id);
  expect(savedIds).toEqual([photos[2].id, photos[0].id, photos[1].id]);
});

test('shows the pressed photo in its menu', async () => {
  const { photos } = await openEventWithPhotos(2);

  await pressButton('Photo 2 of 2');

  const image = screen.getByLabelText('Selected photo').findByType('Image');
  expect(image.props.source.uri).toContain(photos[1].fileUri);
});

test('deletes the files of a removed photo on Save', async () => {
  await openEventWithPhotos(1);

  await pressButton('Photo 1 of 1');
  await pressButton('Remove');
  await saveForm();

  expect(await listPhotoFiles(context.fileStorage)).toEqual([]);
});

test('keeps the saved files and leaves no new file after Cancel', async () => {
  const { fileStorage } = context;
  const { photos } = await openEventWithPhotos(1);
  await pickImages('a');
  await pressButton('Photo 1 of 2, Cover');
  await pressButton('Remove');

  await pressButton('Cancel');
  await pressButton('Discard');

  await waitFor(async () =>
    expect(await fileStorage.listDirectory(getStagedPhotoDirectory(fileStorage))).toEqual([]),
  );
  expect((await listPhotoFiles(fileStorage)).sort()).toEqual([
    photos[0].thumbnailUri,
    photos[0].fileUri,
  ]);
});
