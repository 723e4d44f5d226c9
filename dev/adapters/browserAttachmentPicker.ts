import type { AttachmentPicker, AttachmentSource } from '../../src/interfaces/AttachmentPicker';
import type { BrowserFileStorage } from './BrowserFileStorage';
import { chooseFiles } from './chooseFiles';

const ACCEPTED_TYPES: Record<AttachmentSource, string> = {
  photoLibrary: 'image/*',
  files: 'image/*,application/pdf',
};

export function createBrowserAttachmentPicker(fileStorage: BrowserFileStorage): AttachmentPicker {
  async function copyToCache(file: File): Promise<string> {
    const path = `${fileStorage.cacheDirectory}/${crypto.randomUUID()}`;
    await fileStorage.writeBlob(path, new Blob([await file.arrayBuffer()]));
    return path;
  }

  return {
    async pickFiles(source) {
      const files = await chooseFiles({ accept: ACCEPTED_TYPES[source], multiple: true });
      return files.map(file => ({
        name: source === 'files' ? file.name : null,
        mimeType: file.type,
        sizeBytes: file.size,
        createLocalCopy: () => copyToCache(file),
      }));
    },
  };
}
