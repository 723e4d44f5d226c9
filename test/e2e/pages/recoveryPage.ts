import type { Page } from '@playwright/test';

import { restartApp } from '../support';

const PAGE_SIZE_BYTES = 4096;

/** Runs in the page. It also clears the log of statements, whose replay would fail. */
function zeroStoredBytes([start, end]: number[]): Promise<unknown> {
  return new Promise(resolve => {
    const openRequest = indexedDB.open('wend-sample-database');
    openRequest.onsuccess = () => {
      const transaction = openRequest.result.transaction('entries', 'readwrite');
      const store = transaction.objectStore('entries');
      const fileRequest = store.get('file');
      fileRequest.onsuccess = () => store.put(fileRequest.result.fill(0, start, end), 'file');
      store.put([], 'log');
      transaction.oncomplete = resolve;
    };
  });
}

/**
 * Relaunches `data=sample` with the first page of a table or an index zeroed. With the default, the
 * database does not open.
 */
export async function restartWithDamage(page: Page, objectName = 'sqlite_schema'): Promise<void> {
  const [row] = await page.evaluate(
    name =>
      window.previewDependencies.sqlDriver.execute(
        'SELECT rootpage FROM sqlite_schema WHERE name = ?',
        [name],
      ),
    objectName,
  );
  const end = (row?.rootpage ?? 1) * PAGE_SIZE_BYTES;
  await page.evaluate(zeroStoredBytes, [end - PAGE_SIZE_BYTES, end]);
  await restartApp(page);
}
