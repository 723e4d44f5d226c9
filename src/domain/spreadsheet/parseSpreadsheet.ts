import { decodeText } from '../import/decodeText';
import type { TextEncoding } from '../import/encodings';
import { findCurrency } from './amountCell';
import { getColumnUnit, matchColumns } from './columns';
import type { ColumnMapping, Spreadsheet } from './mapping';
import { parseTable } from './parseTable';
import type { TableColumn } from './table';

/** Suggests the currency that an amount's column names, as in `Price (EUR)`, or else `homeCurrency`. */
function suggestMapping(columns: readonly TableColumn[], homeCurrency: string): ColumnMapping {
  const columnIndexes = matchColumns(columns);
  const [budgetCurrency, actualCurrency] = [columnIndexes.budget, columnIndexes.actual].map(
    index => {
      const columnName = columns.find(column => column.index === index)?.name ?? '';
      return findCurrency(getColumnUnit(columnName), homeCurrency);
    },
  );
  const defaultCurrency = actualCurrency ?? budgetCurrency ?? homeCurrency;
  // The budget and the actual of an item share one currency.
  if (budgetCurrency && budgetCurrency !== defaultCurrency) {
    delete columnIndexes.budget;
  }
  return { columnIndexes, defaultCurrency, chosenDateOrder: null };
}

/** @throws ImportError when `bytes` are not a table in `encoding`. */
export async function parseSpreadsheet(
  bytes: Uint8Array,
  encoding: TextEncoding,
  homeCurrency: string,
): Promise<Spreadsheet> {
  const table = await parseTable(await decodeText(bytes, encoding));
  return { table, suggestedMapping: suggestMapping(table.columns, homeCurrency) };
}
