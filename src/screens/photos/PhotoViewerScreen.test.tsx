import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/screens/controls';
import { openFirstDetail } from '../../../test/screens/detailActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent, stagePhoto } from '../../../test/support/seedData';
import { getPhotoDirectory } from '../../services/photos/photoPaths';

async function openSecondPhoto() {
  const context = await createTestContext();
  const photos = [await stagePhoto(context, 'first'), await stagePhoto(context, 'second')];
  await seedEvent(context, { photos });
  await openFirstDetail(context);
  await pressButton('Photo 2 of 2');
  return context;
}

test('shares the photo that was pressed', async () => {
  const { fileExchange, fileStorage } = await openSecondPhoto();

  await pressButton('Share photo');

  await waitFor(() => expect(fileExchange.sharedFiles).toHaveLength(1));
  expect(await fileStorage.readText(fileExchange.sharedFiles[0].path)).toBe('second');
});

test('says so when the file to share is missing', async () => {
  const { fileStorage } = await openSecondPhoto();
  await fileStorage.deletePath(getPhotoDirectory(fileStorage));

  await pressButton('Share photo');

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});
