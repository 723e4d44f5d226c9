import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { expectText, pressButton } from '../../../test/screens/controls';
import { openFirstDetail } from '../../../test/screens/detailActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent, stagePhoto } from '../../../test/support/seedData';

async function openSheet(photoCount = 0) {
  const context = await createTestContext();
  const photos = await Promise.all(range(photoCount).map(() => stagePhoto(context)));
  await seedEvent(context, { photos });
  context.photoLibrary.selectedUris = ['fake://library/1.jpg', 'fake://library/2.jpg'];
  await openFirstDetail(context);
  await pressButton('Add photo');
  return context;
}

test('saves the photos from the library', async () => {
  await openSheet();

  await pressButton('Library');

  expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

test('saves a photo from the camera', async () => {
  await openSheet();

  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Use photo');

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('says how many photos exceeded the limit', async () => {
  await openSheet(19);

  await pressButton('Library');

  await expectText('1 photo added 1 photo was not added: an event holds up to 20.');
});

test('disables the sources of an event with 20 photos', async () => {
  await openSheet(20);

  await expectText('An event holds up to 20 photos. Tap Edit to remove one.');
  expect(screen.getByLabelText('Library')).toBeDisabled();
});

test('shows no snackbar after the picker is cancelled', async () => {
  const { photoLibrary } = await openSheet();
  photoLibrary.selectedUris = [];

  await pressButton('Library');

  expect(screen.queryByRole('status')).toBeNull();
});
