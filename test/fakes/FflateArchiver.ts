import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, Archiver, ProgressListener } from '../../src/interfaces/Archiver';

/** The byte-level access that `FileStorage` leaves to native code. */
export interface BinaryFileSystem {
  /** Resolves with the path of every file under `directory`, relative to it. */
  listFilesRecursively(directory: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates missing parent directories. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
}

/** Reads and writes real zip files in memory. As on iOS, an extracted name keeps its backslashes. */
export class FflateArchiver implements Archiver {
  private readonly fileSystem: BinaryFileSystem;

  constructor(fileSystem: BinaryFileSystem) {
    this.fileSystem = fileSystem;
  }

  async createArchive(
    sourceDirectory: string,
    archivePath: string,
    onProgress: ProgressListener,
  ): Promise<void> {
    const entryPaths = await this.fileSystem.listFilesRecursively(sourceDirectory);
    const bytesByPath: Record<string, Uint8Array> = {};
    for (const [index, entryPath] of entryPaths.entries()) {
      onProgress(index / entryPaths.length);
      bytesByPath[entryPath] = await this.fileSystem.readBytes(`${sourceDirectory}/${entryPath}`);
    }
    await this.fileSystem.writeBytes(archivePath, zipSync(bytesByPath, { level: 1 }));
    onProgress(1);
  }

  async listEntries(archivePath: string): Promise<ArchiveEntry[]> {
    const entries: ArchiveEntry[] = [];
    unzipSync(await this.fileSystem.readBytes(archivePath), {
      filter: ({ name, originalSize }) => {
        entries.push({ path: name, size: originalSize, isDirectory: isDirectoryName(name) });
        return false;
      },
    });
    return entries;
  }

  async extractEntries(
    archivePath: string,
    entryPaths: readonly string[],
    targetDirectory: string,
    onProgress: ProgressListener,
  ): Promise<void> {
    assertExtractable(entryPaths);
    const files = Object.entries(
      unzipSync(await this.fileSystem.readBytes(archivePath), {
        filter: ({ name }) =>
          !isDirectoryName(name) && entryPaths.some(path => isSelectedBy(name, path)),
      }),
    );
    for (const [index, [entryPath, bytes]] of files.entries()) {
      await this.fileSystem.writeBytes(`${targetDirectory}/${entryPath}`, bytes);
      onProgress((index + 1) / files.length);
    }
  }
}

function toPosixPath(path: string): string {
  return path.replaceAll('\\', '/');
}

function isDirectoryName(name: string): boolean {
  return toPosixPath(name).endsWith('/');
}

/** As in react-native-zip-archive, a selection treats both separators alike. */
function isSelectedBy(name: string, entryPath: string): boolean {
  return `${toPosixPath(name)}/`.startsWith(`${toPosixPath(entryPath)}/`);
}

/** Rejects the same requests as react-native-zip-archive. */
function assertExtractable(entryPaths: readonly string[]): void {
  if (entryPaths.length === 0) {
    throw new Error('entryPaths is empty');
  }
  const unsafePath = entryPaths.find(entryPath => entryPath.split('/').includes('..'));
  if (unsafePath !== undefined) {
    throw new Error(`entry path ${unsafePath} is outside targetDirectory`);
  }
}
