import { basename } from 'node:path';

import type { FileExchange, PickedFile } from '../../src/interfaces/FileExchange';
import type { FileStorage } from '../../src/interfaces/FileStorage';

export interface ExportedFile {
  path: string;
  mimeType: string;
}

export class FakeFileExchange implements FileExchange {
  /** The file that the user picks, which is copied to the cache. Null means cancellation. */
  selectedPath: string | null = null;
  /** Whether the user cancels the share sheet and the save dialog. */
  cancelsExport = false;
  readonly sharedFiles: ExportedFile[] = [];
  readonly savedFiles: ExportedFile[] = [];
  private readonly fileStorage: FileStorage;

  constructor(fileStorage: FileStorage) {
    this.fileStorage = fileStorage;
  }

  shareFile(path: string, mimeType: string): Promise<boolean> {
    return this.recordExport(this.sharedFiles, { path, mimeType });
  }

  saveFile(path: string, mimeType: string): Promise<boolean> {
    return this.recordExport(this.savedFiles, { path, mimeType });
  }

  async pickFile(): Promise<PickedFile | null> {
    if (this.selectedPath === null) {
      return null;
    }
    const name = basename(this.selectedPath);
    const path = `${this.fileStorage.cacheDirectory}/picked-${name}`;
    await this.fileStorage.copyFile(this.selectedPath, path);
    return { path, name };
  }

  private async recordExport(exportedFiles: ExportedFile[], file: ExportedFile): Promise<boolean> {
    const isInCache = file.path.startsWith(`${this.fileStorage.cacheDirectory}/`);
    if (!isInCache || !(await this.fileStorage.pathExists(file.path))) {
      throw new Error(`path ${file.path} is not a file in the cache directory`);
    }
    if (!this.cancelsExport) {
      exportedFiles.push(file);
    }
    return !this.cancelsExport;
  }
}
