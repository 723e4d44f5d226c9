import { sql } from 'kysely';

import { normalizeSearchText } from '../../../domain/search';
import type { Database } from '../../schema';

const TABLES = ['event', 'tag', 'destination'];
const BATCH_SIZE = 500;

interface SearchTextRow {
  id: string;
  searchText: string;
}

async function readBatch(transaction: Database, table: string, precedingId: string) {
  const { rows } = await sql<SearchTextRow>`
    SELECT id, searchText FROM ${sql.table(table)}
    WHERE id > ${precedingId} ORDER BY id LIMIT ${BATCH_SIZE}
  `.execute(transaction);
  return rows;
}

async function normalizeBatch(transaction: Database, table: string, rows: SearchTextRow[]) {
  const changes = rows.flatMap(({ id, searchText }) => {
    const normalizedText = normalizeSearchText(searchText);
    return normalizedText === searchText ? [] : sql`(${id}, ${normalizedText})`;
  });
  if (changes.length > 0) {
    await sql`
      UPDATE ${sql.table(table)} SET searchText = column2
      FROM (VALUES ${sql.join(changes)}) WHERE id = column1
    `.execute(transaction);
  }
}

/**
 * Version 1 stores hiragana and Greek and Cyrillic accents unfolded. This step calls the domain's
 * `normalizeSearchText`, because stored text must agree with the queries of the running release.
 */
export async function migrateSearchText(transaction: Database): Promise<void> {
  for (const table of TABLES) {
    let precedingId: string | undefined = '';
    while (precedingId !== undefined) {
      const rows = await readBatch(transaction, table, precedingId);
      await normalizeBatch(transaction, table, rows);
      precedingId = rows[BATCH_SIZE - 1]?.id;
    }
  }
}
