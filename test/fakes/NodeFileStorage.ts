import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStorage } from '../../src/interfaces/FileStorage';

const temporaryDirectories: string[] = [];

/** Deletes the files of every `NodeFileStorage`. Jest calls this after each test. */
export function deleteTemporaryDirectories(): void {
  for (const directory of temporaryDirectories.splice(0)) {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}

/**
 * Real files in a new temporary directory. The I/O is synchronous, because fake timers do not wait
 * for Node's thread pool: each promise settles in a microtask.
 */
export class NodeFileStorage implements FileStorage {
  readonly documentsDirectory: string;
  readonly cacheDirectory: string;
  readonly temporaryDirectory: string;
  freeSpaceBytes = 64 * 1024 ** 3;

  constructor() {
    const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'wend-test-'));
    temporaryDirectories.push(rootDirectory);
    this.documentsDirectory = `${rootDirectory}/documents`;
    this.cacheDirectory = `${rootDirectory}/cache`;
    this.temporaryDirectory = this.cacheDirectory;
    fs.mkdirSync(this.documentsDirectory);
    fs.mkdirSync(this.cacheDirectory);
  }

  async pathExists(path: string): Promise<boolean> {
    return fs.existsSync(path);
  }

  async createDirectory(directory: string): Promise<void> {
    fs.mkdirSync(directory, { recursive: true });
  }

  async listDirectory(directory: string): Promise<string[]> {
    return fs.readdirSync(directory);
  }

  async getFileSize(path: string): Promise<number> {
    return fs.statSync(path).size;
  }

  async readText(path: string): Promise<string> {
    return fs.readFileSync(path, 'utf8');
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(fs.readFileSync(path));
  }

  async writeText(path: string, text: string): Promise<void> {
    fs.writeFileSync(path, text);
  }

  async appendText(path: string, text: string): Promise<void> {
    fs.appendFileSync(path, text);
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    fs.copyFileSync(sourcePath, targetPath);
  }

  async movePath(sourcePath: string, targetPath: string): Promise<void> {
    fs.accessSync(sourcePath);
    fs.rmSync(targetPath, { recursive: true, force: true });
    fs.renameSync(sourcePath, targetPath);
  }

  async deletePath(path: string): Promise<void> {
    fs.rmSync(path, { recursive: true, force: true });
  }

  async getFreeSpace(): Promise<number> {
    return this.freeSpaceBytes;
  }

  getFileUri(path: string): string {
    return pathToFileURL(path).href;
  }
}
