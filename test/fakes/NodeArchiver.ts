import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

import { FflateArchiver } from './FflateArchiver';

async function listFilesRecursively(directory: string): Promise<string[]> {
  const entries = readdirSync(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => relative(directory, join(entry.parentPath, entry.name)));
}

async function readBytes(path: string): Promise<Uint8Array> {
  return readFileSync(path);
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
}

/** Real zip files on disk. The I/O is synchronous, as in `NodeFileStorage`. */
export class NodeArchiver extends FflateArchiver {
  constructor() {
    super({ listFilesRecursively, readBytes, writeBytes });
  }
}
