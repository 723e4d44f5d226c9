import type { ColumnIndexes } from './columns';
import type { DateOrder } from './dateCell';
import type { Table } from './table';

/** What the user can change on the Columns screen. */
export interface ColumnMapping {
  columnIndexes: ColumnIndexes;
  /** For a row that names no currency. */
  defaultCurrency: string;
  /** Applies only to ambiguous dates. Null until the user chooses. */
  chosenDateOrder: DateOrder | null;
}

export interface Spreadsheet {
  table: Table;
  suggestedMapping: ColumnMapping;
}
