import type { Database } from '../../schema';
import type { Migration } from '../Migration';
import { migrateSearchText } from './searchText';

/** In execution order. Each step has its own file, and no two steps rebuild the same table. */
const STEPS: readonly Migration[] = [migrateSearchText];

export async function migrateToVersion2(transaction: Database): Promise<void> {
  for (const runStep of STEPS) {
    await runStep(transaction);
  }
}
