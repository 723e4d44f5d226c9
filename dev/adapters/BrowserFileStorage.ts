import { delMany, entries, setMany, type UseStore } from 'idb-keyval';

import type { FileStorage } from '../../src/interfaces/FileStorage';
import type { BinaryFileSystem } from '../../test/fakes/FflateArchiver';
import { getFileName, getParentDirectory } from './paths';

type Entry = Blob | 'directory';

/** Fails to decode as an image, like the URI of a missing file, without a network error. */
const MISSING_FILE_URI = 'data:,';

/**
 * Blobs by path. Documents are also stored in IndexedDB, and a reload purges the cache directory.
 * Every blob handle is in memory, because `getFileUri` is synchronous.
 */
export class BrowserFileStorage implements FileStorage, BinaryFileSystem {
  readonly documentsDirectory = '/documents';
  readonly cacheDirectory = '/cache';
  readonly temporaryDirectory = this.cacheDirectory;
  private readonly store: UseStore;
  private readonly entriesByPath: Map<string, Entry>;
  private readonly objectUrls = new WeakMap<Blob, string>();

  private constructor(store: UseStore, storedEntries: [string, Entry][]) {
    this.store = store;
    this.entriesByPath = new Map(storedEntries)
      .set(this.documentsDirectory, 'directory')
      .set(this.cacheDirectory, 'directory');
  }

  static async load(store: UseStore): Promise<BrowserFileStorage> {
    return new BrowserFileStorage(store, await entries<string, Entry>(store));
  }

  async pathExists(path: string): Promise<boolean> {
    return this.entriesByPath.has(path);
  }

  async createDirectory(directory: string): Promise<void> {
    if (directory !== '' && !this.entriesByPath.has(directory)) {
      await this.createDirectory(getParentDirectory(directory));
      await this.writeEntries([[directory, 'directory']]);
    }
  }

  async listDirectory(directory: string): Promise<string[]> {
    this.assertDirectory(directory);
    return [...this.entriesByPath.keys()]
      .filter(path => getParentDirectory(path) === directory)
      .map(getFileName);
  }

  async listFilesRecursively(directory: string): Promise<string[]> {
    this.assertDirectory(directory);
    return this.listSubtree(directory)
      .filter(([, entry]) => entry !== 'directory')
      .map(([path]) => path.slice(directory.length + 1));
  }

  async getFileSize(path: string): Promise<number> {
    return this.getBlob(path).size;
  }

  async readText(path: string): Promise<string> {
    return this.getBlob(path).text();
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(await this.getBlob(path).arrayBuffer());
  }

  async writeText(path: string, text: string): Promise<void> {
    await this.writeBlob(path, new Blob([text]));
  }

  async appendText(path: string, text: string): Promise<void> {
    const existingContent = this.entriesByPath.has(path) ? this.getBlob(path) : '';
    await this.writeBlob(path, new Blob([existingContent, text]));
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.createDirectory(getParentDirectory(path));
    await this.writeBlob(path, new Blob([bytes.slice()]));
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    this.assertDirectory(getParentDirectory(path));
    await this.writeEntries([[path, blob]]);
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.writeBlob(targetPath, this.getBlob(sourcePath));
  }

  async movePath(sourcePath: string, targetPath: string): Promise<void> {
    const movedEntries = this.listSubtree(sourcePath);
    if (movedEntries.length === 0) {
      throw new Error(`sourcePath ${sourcePath} does not exist`);
    }
    this.assertDirectory(getParentDirectory(targetPath));
    await this.deletePath(targetPath);
    await this.writeEntries(
      movedEntries.map(([path, entry]) => [targetPath + path.slice(sourcePath.length), entry]),
    );
    await this.deletePath(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    const deletedPaths = this.listSubtree(path).map(([entryPath]) => entryPath);
    if (deletedPaths.some(deletedPath => this.isDocument(deletedPath))) {
      await delMany(deletedPaths, this.store);
    }
    deletedPaths.forEach(deletedPath => this.entriesByPath.delete(deletedPath));
  }

  async getFreeSpace(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }

  getFileUri(path: string): string {
    const entry = this.entriesByPath.get(path);
    if (!(entry instanceof Blob)) {
      return MISSING_FILE_URI;
    }
    const objectUrl = this.objectUrls.get(entry) ?? URL.createObjectURL(entry);
    this.objectUrls.set(entry, objectUrl);
    return objectUrl;
  }

  getBlob(path: string): Blob {
    const entry = this.entriesByPath.get(path);
    if (!(entry instanceof Blob)) {
      throw new Error(`path ${path} is not a file`);
    }
    return entry;
  }

  /** Returns the entry at `rootPath` and, for a directory, all its descendants. */
  private listSubtree(rootPath: string): [string, Entry][] {
    const rootEntry = this.entriesByPath.get(rootPath);
    if (rootEntry === 'directory') {
      return [...this.entriesByPath].filter(([path]) => `${path}/`.startsWith(`${rootPath}/`));
    }
    return rootEntry ? [[rootPath, rootEntry]] : [];
  }

  private async writeEntries(newEntries: [string, Entry][]): Promise<void> {
    if (newEntries.some(([path]) => this.isDocument(path))) {
      await setMany(newEntries, this.store);
    }
    newEntries.forEach(([path, entry]) => this.entriesByPath.set(path, entry));
  }

  private isDocument(path: string): boolean {
    return path.startsWith(`${this.documentsDirectory}/`);
  }

  private assertDirectory(directory: string): void {
    if (this.entriesByPath.get(directory) !== 'directory') {
      throw new Error(`directory ${directory} does not exist`);
    }
  }
}
