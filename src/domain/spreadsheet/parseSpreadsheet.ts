import { decodeText } from '../import/decodeText';
import type { TextEncoding } from '../import/encodings';
import { findCurrency } from './amountCell';
import { getColumnUnit, matchColumns } from './columns';
import type { Spreadsheet } from './mapping';
import { parseTable } from './parseTable';

/**
 * Suggests the currency that an amount's column names, as in `Price (EUR)`, or else `homeCurrency`.
 *
 * @throws ImportError when `bytes` are not a table in `encoding`.
 */
export async function parseSpreadsheet(
  bytes: Uint8Array,
  encoding: TextEncoding,
  homeCurrency: string,
): Promise<Spreadsheet> {
  const table = await parseTable(await decodeText(bytes, encoding));
  const columnIndexes = matchColumns(table.columns);
  const [defaultCurrency = homeCurrency] = table.columns
    .filter(({ index }) => index === columnIndexes.budget || index === columnIndexes.actual)
    .flatMap(({ name }) => findCurrency(getColumnUnit(name), homeCurrency) ?? []);
  return { table, suggestedMapping: { columnIndexes, defaultCurrency, chosenDateOrder: null } };
}
