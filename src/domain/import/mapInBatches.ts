import { noop } from 'es-toolkit';

import { createBatchRunner } from '../progress';

const ITEMS_PER_BATCH = 100;

/** Like `items.map`, but yields to the event loop between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  const runInBatches = createBatchRunner(items.length, noop, ITEMS_PER_BATCH);
  await runInBatches(items, batch => {
    results.push(...batch.map(item => mapItem(item)));
  });
  return results;
}
