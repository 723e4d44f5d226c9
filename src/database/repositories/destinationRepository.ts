import { sql } from 'kysely';

import type { DestinationFields } from '../../domain/destinations/destination';
import { normalizeSearchText } from '../../domain/search';
import type { Database } from '../schema';

const MAX_SUGGESTION_COUNT = 4;
/** Each name can have one row without an address, which is dropped afterwards. */
const MAX_ROW_COUNT = 2 * MAX_SUGGESTION_COUNT;
const LAST_CODE_POINT = '\u{10ffff}';

/**
 * Finds distinct saved destinations whose name contains `text`; those that start with it come
 * first. A name is offered without an address only if it was never saved with one.
 */
export async function findDestinationSuggestions(
  database: Database,
  text: string,
): Promise<DestinationFields[]> {
  const term = normalizeSearchText(text).trim();
  if (term === '') {
    return [];
  }
  // The grouping and the order are those of destinationBySearchText, so the limit ends the scan.
  const distinctDestinations = database
    .selectFrom('destination')
    .select(['searchText', 'name', 'query', 'address', 'lat', 'lng'])
    .groupBy(['searchText', 'address'])
    .orderBy('searchText')
    .orderBy('address')
    .limit(MAX_ROW_COUNT);
  const rows = await distinctDestinations
    .where('searchText', '>=', term)
    .where('searchText', '<', term + LAST_CODE_POINT)
    .execute();
  if (rows.length < MAX_ROW_COUNT) {
    rows.push(
      ...(await distinctDestinations.where(sql`instr(searchText, ${term})`, '>', 1).execute()),
    );
  }

  const addressedNames = new Set(
    rows.filter(row => row.address !== null).map(row => row.searchText),
  );
  return rows
    .filter(row => row.address !== null || !addressedNames.has(row.searchText))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ searchText, ...fields }) => fields);
}

/** Resolves with the new count. */
export async function incrementAddressSearchCount(database: Database): Promise<number> {
  const { addressSearchCount } = await database
    .updateTable('settings')
    .set(expression => ({ addressSearchCount: expression('addressSearchCount', '+', 1) }))
    .returning('addressSearchCount')
    .executeTakeFirstOrThrow();
  return addressSearchCount;
}
