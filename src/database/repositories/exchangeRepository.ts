import { toValueList } from '../batching';
import type { Database } from '../schema';

/** Lists ids in ascending date order. */
export async function listEventIds(
  database: Database,
  scope: 'all' | 'withBudgetItems',
): Promise<string[]> {
  const rows = await database
    .selectFrom('event')
    .select('id')
    .$if(scope === 'withBudgetItems', query =>
      query.where('id', 'in', database.selectFrom('budgetItem').select('eventId')),
    )
    .orderBy('date')
    .orderBy('timeKey')
    .orderBy('creationIndex')
    .execute();
  return rows.map(row => row.id);
}

/** Returns those of `values` that an event has in `column`. */
export async function findStoredValues(
  database: Database,
  column: 'id' | 'importKey',
  values: readonly string[],
): Promise<Set<string | null>> {
  const rows = await database
    .selectFrom('event')
    .select(column)
    .where(column, 'in', toValueList(values))
    .execute();
  return new Set(rows.map(row => row[column]));
}
