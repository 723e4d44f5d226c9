import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { attachmentPicker } from './attachmentPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { images: 'image/*', pdf: 'application/pdf' },
}));

beforeEach(() => {
  jest.resetAllMocks();
});

describe('the photo library', () => {
  beforeEach(() => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///tmp/a%20b.jpg', type: 'image/jpg', fileSize: 5000 }],
    });
  });

  test('requests a compatible format, without a size or quality limit', async () => {
    await attachmentPicker.pickFiles('photoLibrary', 4);

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 4,
      assetRepresentationMode: 'compatible',
    });
  });

  test('describes a JPEG by its registered type', async () => {
    expect(await attachmentPicker.pickFiles('photoLibrary', 4)).toMatchObject([
      { name: null, mimeType: 'image/jpeg', sizeBytes: 5000 },
    ]);
  });

  test('uses the temporary file of the library as the local copy', async () => {
    const [file] = await attachmentPicker.pickFiles('photoLibrary', 4);

    expect(await file.createLocalCopy()).toBe('/tmp/a b.jpg');
  });
});

describe('the file picker', () => {
  beforeEach(() => {
    pick.mockResolvedValue([
      { uri: 'content://files/7', name: 'Hotel.pdf', type: 'application/pdf', size: 84_000 },
    ]);
  });

  test('offers images and PDFs', async () => {
    await attachmentPicker.pickFiles('files', 4);

    expect(pick).toHaveBeenCalledWith({
      type: ['image/*', 'application/pdf'],
      allowMultiSelection: true,
    });
  });

  test('describes a document without copying it', async () => {
    expect(await attachmentPicker.pickFiles('files', 4)).toMatchObject([
      { name: 'Hotel.pdf', mimeType: 'application/pdf', sizeBytes: 84_000 },
    ]);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('copies a document to the cache on request', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/1/attachment' },
    ]);
    const [file] = await attachmentPicker.pickFiles('files', 4);

    expect(await file.createLocalCopy()).toBe('/cache/1/attachment');
  });

  test('resolves with no files when cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await attachmentPicker.pickFiles('files', 4)).toEqual([]);
  });
});
