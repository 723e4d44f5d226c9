import { pick, types } from '@react-native-documents/picker';

import type { AttachmentPicker, SelectedFile } from '../interfaces/AttachmentPicker';
import { catchCancellation, copyToCache } from './documentDialogs';
import { convertUriToPath } from './fileUri';
import { pickLibraryAssets } from './photoLibrary';

async function pickImages(selectionLimit: number): Promise<SelectedFile[]> {
  const assets = await pickLibraryAssets(selectionLimit);
  return assets.map(({ uri, type = null, fileSize = null }) => ({
    name: null,
    // On iOS, the library reports a JPEG with an unregistered type.
    mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
    sizeBytes: fileSize,
    // The library has already copied the image.
    createLocalCopy: () => Promise.resolve(convertUriToPath(uri)),
  }));
}

async function pickDocuments(selectionLimit: number): Promise<SelectedFile[]> {
  const documents = await catchCancellation(
    pick({ type: [types.images, types.pdf], allowMultiSelection: selectionLimit > 1 }),
  );
  return (documents ?? []).map(({ uri, name, type, size }) => ({
    name,
    mimeType: type,
    sizeBytes: size,
    createLocalCopy: () => copyToCache(uri, 'attachment'),
  }));
}

export const attachmentPicker: AttachmentPicker = {
  pickFiles: (source, selectionLimit) =>
    source === 'photoLibrary' ? pickImages(selectionLimit) : pickDocuments(selectionLimit),
};
