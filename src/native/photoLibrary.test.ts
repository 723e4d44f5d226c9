import { launchImageLibrary } from 'react-native-image-picker';

import { photoLibrary } from './photoLibrary';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
});

test('resolves with the URIs of the selected photos', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }],
  });

  await expect(photoLibrary.pickPhotos(5)).resolves.toEqual(['file:///a.jpg', 'file:///b.jpg']);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 5,
    assetRepresentationMode: 'compatible',
  });
});

test('does not open the picker when selectionLimit is 0', async () => {
  await expect(photoLibrary.pickPhotos(0)).resolves.toEqual([]);

  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('resolves with no URIs when cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await expect(photoLibrary.pickPhotos(5)).resolves.toEqual([]);
});

test('rejects when the result has an errorCode', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(photoLibrary.pickPhotos(5)).rejects.toThrow('errorCode permission');
});
