import type { FileExchange, PickedFileKind } from '../../src/interfaces/FileExchange';
import type { BrowserFileStorage } from './BrowserFileStorage';
import { chooseFiles } from './chooseFiles';
import { getFileName } from './paths';

const EXTENSIONS: Record<PickedFileKind, string> = {
  backup: '.zip',
  calendar: '.ics',
  spreadsheet: '.csv,.tsv,.txt',
};

/** Sharing and saving both download the file. */
export function createBrowserFileExchange(fileStorage: BrowserFileStorage): FileExchange {
  async function downloadFile(path: string, mimeType: string): Promise<boolean> {
    const link = document.createElement('a');
    link.download = getFileName(path);
    link.href = URL.createObjectURL(new Blob([fileStorage.getBlob(path)], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  }

  return {
    shareFile: downloadFile,
    saveFile: downloadFile,
    async pickFile(kind) {
      const [file] = await chooseFiles({ accept: EXTENSIONS[kind], multiple: false });
      if (!file) {
        return null;
      }
      const path = `${fileStorage.cacheDirectory}/${crypto.randomUUID()}${EXTENSIONS[kind]}`;
      await fileStorage.writeBlob(path, file);
      return { path, name: file.name };
    },
  };
}
