import type { BudgetCategory } from '../budget/budgetItem';
import type { AmountErrorCode } from '../budget/parseAmount';
import type { EventList } from '../events/event';
import type { ImportContent } from '../import/candidate';
import type { IssueReason } from '../import/issues';
import { joinLines } from '../text';
import { findCurrency, parseAmountCell, type AmountFormat } from './amountCell';
import type { CellReader, ColumnIndexes } from './columns';
import type { DateOrder } from './dateCell';
import type { NameLookup } from './nameLookup';
import { readSchedule, type Schedule } from './readSchedule';
import { RowError } from './RowError';
import { getCell, type TableRow } from './table';
import { parseTagCell } from './tagCell';

/** Finds a value by its name in any of the app's languages. */
export interface ValueLookups {
  findList: NameLookup<EventList>;
  findCategory: NameLookup<BudgetCategory>;
  findGenre: NameLookup<{ id: string }>;
}

export interface RowFormat extends AmountFormat, ValueLookups {
  columnIndexes: ColumnIndexes;
  dateOrder: DateOrder;
  /** For a row that names no currency. */
  defaultCurrency: string;
}

/** What one row says about its event. The texts can exceed the limits of their fields. */
export interface RowValues
  extends
    Schedule,
    Pick<ImportContent, 'title' | 'notes' | 'genreId' | 'tagNames' | 'budgetItems'> {
  rowNumber: number;
  list: EventList | undefined;
  destinationName: string;
}

const AMOUNT_ERROR_REASONS: Record<AmountErrorCode, IssueReason> = {
  notANumber: 'invalidAmount',
  negative: 'negativeAmount',
  otherCurrency: 'invalidCurrency',
  misplacedSeparator: 'invalidDecimals',
  tooManyDecimals: 'invalidDecimals',
  tooLarge: 'amountTooLarge',
};

function readCurrency(readCell: CellReader, defaultCurrency: string): string {
  if (readCell('currency') === '') {
    return (
      findCurrency(readCell('actual'), defaultCurrency) ??
      findCurrency(readCell('budget'), defaultCurrency) ??
      defaultCurrency
    );
  }
  const currency = findCurrency(readCell('currency'), defaultCurrency);
  if (currency === undefined) {
    throw new RowError('invalidCurrency');
  }
  return currency;
}

function readAmount(cell: string, currency: string, format: AmountFormat): number | null {
  const amount = parseAmountCell(cell, currency, format);
  if (!amount.isValid) {
    throw new RowError(AMOUNT_ERROR_REASONS[amount.errorCode]);
  }
  return amount.amountMinor;
}

/** Returns one item, or none for a row without an amount. An unknown category can be the label. */
function readBudgetItems(readCell: CellReader, format: RowFormat): RowValues['budgetItems'] {
  if (readCell('budget') === '' && readCell('actual') === '') {
    return [];
  }
  const currency = readCurrency(readCell, format.defaultCurrency);
  const budgetMinor = readAmount(readCell('budget'), currency, format);
  const actualMinor = readAmount(readCell('actual'), currency, format);
  if (budgetMinor === null && actualMinor === null) {
    return [];
  }
  const category = format.findCategory(readCell('category'));
  const label = joinLines(readCell('label') || (category ? '' : readCell('category')), ' ');
  return [
    { category: category ?? 'other', label, budgetMinor: budgetMinor ?? 0, actualMinor, currency },
  ];
}

/**
 * A genre that Wend does not have becomes a tag.
 *
 * @throws RowError when the row has no title, or a cell that its field cannot hold.
 */
export function readRow(row: TableRow, format: RowFormat): RowValues {
  if (row.syntaxError) {
    throw new RowError(row.syntaxError);
  }
  const readCell: CellReader = field => getCell(row, format.columnIndexes[field]);
  if (readCell('title') === '') {
    throw new RowError('missingTitle');
  }
  const genre = format.findGenre(readCell('genre'));
  const schedule = readSchedule(readCell, format.dateOrder);
  return {
    rowNumber: row.rowNumber,
    title: joinLines(readCell('title'), ' '),
    list: format.findList(readCell('list')),
    genreId: genre?.id ?? null,
    tagNames: [readCell('tags'), genre ? '' : readCell('genre')].flatMap(parseTagCell),
    destinationName: joinLines(readCell('destination'), ', '),
    notes: readCell('notes'),
    budgetItems: readBudgetItems(readCell, format),
    ...schedule,
  };
}
