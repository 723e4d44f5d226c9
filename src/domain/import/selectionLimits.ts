import { sumBy } from 'es-toolkit';

import { MAX_DATA_FILE_BYTES } from '../backup/archiveLayout';
import { ITEM_TABLE_NAMES } from '../events/childTables';
import type { EventRecord } from '../events/event';

/** Hermes has this global, but React Native's types omit it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const MAX_SELECTED_COUNT = 20_000;

/** The remaining 5% covers the error of the estimate, and the user's next events. */
const MAX_ESTIMATED_BYTES = 0.95 * MAX_DATA_FILE_BYTES;

/** What a row of `data.json` adds to the record's own JSON: timestamps, ids and positions. */
const ROW_OVERHEAD_BYTES = 70;

export class SelectionLimitError extends Error {
  override name = 'SelectionLimitError';
  readonly code: 'tooManySelected' | 'dataTooLarge';

  constructor(code: SelectionLimitError['code']) {
    super(`import selection refused with code ${code}`);
    this.code = code;
  }
}

export function assertSelectedCount(selectedCount: number): void {
  if (selectedCount > MAX_SELECTED_COUNT) {
    throw new SelectionLimitError('tooManySelected');
  }
}

export function assertBackupSize(estimatedBytes: number): void {
  if (estimatedBytes > MAX_ESTIMATED_BYTES) {
    throw new SelectionLimitError('dataTooLarge');
  }
}

/** Estimates how much `event` adds to a backup's `data.json`. Each tag can add two rows. */
export function estimateEventBytes(event: EventRecord): number {
  const childRowCount =
    sumBy(ITEM_TABLE_NAMES, table => event[table].length) + 2 * event.tagNames.length;
  const jsonBytes = new TextEncoder().encode(JSON.stringify(event)).length;
  return jsonBytes + (1 + childRowCount) * ROW_OVERHEAD_BYTES;
}
