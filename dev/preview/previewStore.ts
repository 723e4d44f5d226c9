import { clear, createStore, get, set, type UseStore } from 'idb-keyval';

import type { PreviewOptions } from './previewOptions';

/** The IndexedDB databases of one data set. */
export interface PreviewStore {
  databaseStore: UseStore;
  fileStore: UseStore;
  isSeeded: boolean;
  markSeeded: () => Promise<void>;
}

/** Empties a store that is not marked as seeded, which discards an interrupted seed. */
export async function openPreviewStore({
  data,
  eventCount,
  seed,
}: PreviewOptions): Promise<PreviewStore> {
  const dataSet = data === 'large' ? `large-${eventCount}-${seed}` : data;
  const databaseStore = createStore(`wend-${dataSet}-database`, 'entries');
  const fileStore = createStore(`wend-${dataSet}-files`, 'entries');
  const statusStore = createStore(`wend-${dataSet}-status`, 'flags');
  const isSeeded = (await get<boolean>('isSeeded', statusStore)) ?? false;
  if (!isSeeded) {
    await Promise.all([clear(databaseStore), clear(fileStore)]);
  }
  return {
    databaseStore,
    fileStore,
    isSeeded,
    markSeeded: () => set('isSeeded', true, statusStore),
  };
}
