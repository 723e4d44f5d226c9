import { compact, uniq } from 'es-toolkit';

export interface TableRow {
  /** One-based, as a spreadsheet shows it: empty rows count, and a multi-line cell is one row. */
  rowNumber: number;
  cells: string[];
  /** Set if the cells may not line up with the columns. */
  syntaxError?: 'unmatchedQuote' | 'extraCells';
}

export interface TableColumn {
  index: number;
  /** Empty if the header has no name for the column, or the file has no header. */
  name: string;
  /** The first cell that is not empty, if any. */
  sample: string | undefined;
}

/** Omits empty rows, and columns that have neither a name nor a value. */
export interface Table {
  columns: TableColumn[];
  rows: TableRow[];
}

/** Returns an empty string if the row has no such cell. */
export function getCell({ cells }: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Lists the distinct values of the columns, in row order. */
export function listColumnValues(
  { rows }: Table,
  columnIndexes: readonly (number | undefined)[],
): string[] {
  return compact(uniq(columnIndexes.flatMap(index => uniq(rows.map(row => getCell(row, index))))));
}
