import { range } from 'es-toolkit';
import { promisifyRequest, values, type UseStore } from 'idb-keyval';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqlRow, SqlValue } from '../../src/interfaces/SqlDriver';
import { SqlJsDriver } from '../../test/fakes/SqlJsDriver';

const CHUNK_SIZE_BYTES = 64 * 1024;

/** The result differs after every statement that changes rows, the schema or its version. */
const REVISION_QUERY =
  'SELECT total_changes(), schema_version, user_version FROM pragma_schema_version, pragma_user_version';

function getChunk(fileBytes: Uint8Array, index: number): Uint8Array {
  return fileBytes.subarray(index * CHUNK_SIZE_BYTES, (index + 1) * CHUNK_SIZE_BYTES);
}

/** Compares 32-bit words in a plain loop, because each commit compares the whole file. */
function areChunksEqual(first: Uint8Array, second: Uint8Array): boolean {
  const firstWords = new Int32Array(first.buffer, first.byteOffset, first.length / 4);
  const secondWords = new Int32Array(second.buffer, second.byteOffset, second.length / 4);
  if (firstWords.length !== secondWords.length) {
    return false;
  }
  for (let index = 0; index < firstWords.length; index += 1) {
    if (firstWords[index] !== secondWords[index]) {
      return false;
    }
  }
  return true;
}

/**
 * sql.js with its file in IndexedDB. A commit resolves only when it is stored, so it survives an
 * immediate reload. The file is stored in chunks, and a commit writes only those that changed.
 */
export class IndexedDbSqlDriver extends SqlJsDriver {
  private readonly store: UseStore;
  private storedBytes: Uint8Array;
  private storedRevision = '';

  private constructor(store: UseStore, storedBytes: Uint8Array) {
    // sql.js writes to the array that it receives, so it gets a copy.
    super(storedBytes.slice(), { locateFile: () => wasmUrl });
    this.store = store;
    this.storedBytes = storedBytes;
  }

  static async load(store: UseStore): Promise<IndexedDbSqlDriver> {
    const chunks = await values<Uint8Array<ArrayBuffer>>(store);
    return new IndexedDbSqlDriver(store, new Uint8Array(await new Blob(chunks).arrayBuffer()));
  }

  override async open(): Promise<void> {
    await super.open();
    this.storedRevision = await this.readRevision();
  }

  override async execute(sql: string, parameters: readonly SqlValue[] = []): Promise<SqlRow[]> {
    const rows = await super.execute(sql, parameters);
    if (!this.isInTransaction()) {
      const revision = await this.readRevision();
      if (revision !== this.storedRevision) {
        await this.storeFile(this.exportFile());
        this.storedRevision = revision;
      }
    }
    return rows;
  }

  private async readRevision(): Promise<string> {
    return JSON.stringify(await super.execute(REVISION_QUERY));
  }

  private async storeFile(fileBytes: Uint8Array): Promise<void> {
    const chunkCount = Math.ceil(fileBytes.length / CHUNK_SIZE_BYTES);
    const changedIndexes = range(chunkCount).filter(
      index => !areChunksEqual(getChunk(fileBytes, index), getChunk(this.storedBytes, index)),
    );
    await this.store('readwrite', objectStore => {
      for (const index of changedIndexes) {
        // Without `slice`, IndexedDB would clone the whole underlying buffer.
        objectStore.put(getChunk(fileBytes, index).slice(), index);
      }
      objectStore.delete(IDBKeyRange.lowerBound(chunkCount));
      objectStore.transaction.commit();
      return promisifyRequest(objectStore.transaction);
    });
    this.storedBytes = fileBytes;
  }
}
