import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStorage } from '../../src/interfaces/FileStorage';

const temporaryDirectories: string[] = [];

/** Deletes the files of every `NodeFileStorage`. Jest calls this after each test. */
export function deleteTemporaryDirectories(): void {
  for (const directory of temporaryDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Real files in a new temporary directory. */
export class NodeFileStorage implements FileStorage {
  readonly documentsDirectory: string;
  readonly cacheDirectory: string;
  readonly temporaryDirectory: string;
  freeSpaceBytes = 64 * 1024 ** 3;

  constructor() {
    const rootDirectory = mkdtempSync(join(tmpdir(), 'wend-test-'));
    temporaryDirectories.push(rootDirectory);
    this.documentsDirectory = `${rootDirectory}/documents`;
    this.cacheDirectory = `${rootDirectory}/cache`;
    this.temporaryDirectory = this.cacheDirectory;
    mkdirSync(this.documentsDirectory);
    mkdirSync(this.cacheDirectory);
  }

  async pathExists(path: string): Promise<boolean> {
    return existsSync(path);
  }

  async createDirectory(directory: string): Promise<void> {
    await fs.mkdir(directory, { recursive: true });
  }

  listDirectory(directory: string): Promise<string[]> {
    return fs.readdir(directory);
  }

  async getFileSize(path: string): Promise<number> {
    return (await fs.stat(path)).size;
  }

  readText(path: string): Promise<string> {
    return fs.readFile(path, 'utf8');
  }

  writeText(path: string, text: string): Promise<void> {
    return fs.writeFile(path, text);
  }

  appendText(path: string, text: string): Promise<void> {
    return fs.appendFile(path, text);
  }

  copyFile(sourcePath: string, targetPath: string): Promise<void> {
    return fs.copyFile(sourcePath, targetPath);
  }

  async movePath(sourcePath: string, targetPath: string): Promise<void> {
    await fs.access(sourcePath);
    await fs.rm(targetPath, { recursive: true, force: true });
    await fs.rename(sourcePath, targetPath);
  }

  deletePath(path: string): Promise<void> {
    return fs.rm(path, { recursive: true, force: true });
  }

  async getFreeSpace(): Promise<number> {
    return this.freeSpaceBytes;
  }

  getFileUri(path: string): string {
    return pathToFileURL(path).href;
  }
}
