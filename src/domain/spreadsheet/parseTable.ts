import { compact, maxBy, range } from 'es-toolkit';
import Papa from 'papaparse';

import { quoteText, unescapeFormula } from '../csv';
import { ImportError } from '../import/ImportError';
import { createYielder } from '../progress';
import { matchColumns } from './columns';
import { DATE_ORDERS, parseDateCell } from './dateCell';
import { getCell, type Table, type TableRow } from './table';

const DELIMITERS = [',', ';', '\t'];
const MAX_ROW_COUNT = 200_000;
const MAX_COLUMN_COUNT = 200;
const ROWS_PER_BATCH = 1000;
/** The header is searched for in this many rows. */
const LEADING_ROW_COUNT = 30;
const AMOUNT_PATTERN = /^\p{Sc}?\d[\d\s.,]*[\p{Sc}円]?$/u;

function countKnownNames(cells: readonly string[]): number {
  const columns = cells.slice(0, MAX_COLUMN_COUNT).map((name, index) => ({ name, index }));
  return Object.keys(matchColumns(columns)).length;
}

function isDate(cell: string): boolean {
  return DATE_ORDERS.some(order => parseDateCell(cell, order));
}

/** Returns the index after the last cell that is not empty. */
function getRowWidth(cells: readonly string[]): number {
  let width = cells.length;
  while (cells[width - 1] === '') {
    width -= 1;
  }
  return width;
}

/**
 * Prefers the delimiter that separates known column names, because a title row or decimal commas
 * mislead papaparse, which compares the lengths of rows.
 */
function findDelimiter(text: string): string {
  const config = { preview: LEADING_ROW_COUNT, skipEmptyLines: true, fastMode: false };
  const headerDelimiter = DELIMITERS.find(delimiter => {
    const { data } = Papa.parse<string[]>(text, { ...config, delimiter });
    return data.some(cells => countKnownNames(cells) > 1);
  });
  return (
    headerDelimiter ?? Papa.parse(text, { ...config, delimitersToGuess: DELIMITERS }).meta.delimiter
  );
}

/**
 * papaparse recognizes a quoted cell only if the quote directly follows the delimiter, and extends
 * an unquoted cell such as `"Heroes" tour` over the next rows. This trims the one and quotes the other.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  const pattern = new RegExp(`(^|${delimiter}) *("[^"]*(?:""[^"]*)*")([^${delimiter}\n]*)`, 'gm');
  return text.replace(pattern, (_match, prefix: string, quotedText: string, suffix: string) => {
    const cell = quotedText + suffix;
    const hasSeparator = quotedText.includes(delimiter) || quotedText.includes('\n');
    const isUnquoted = suffix.trim() !== '' && !hasSeparator;
    return prefix + (isUnquoted ? quoteText(cell) : cell);
  });
}

async function parseRows(text: string): Promise<TableRow[]> {
  const yieldIfDue = createYielder();
  await yieldIfDue();
  const delimiter = findDelimiter(text);
  const normalizedText = normalizeQuotes(text, delimiter);
  await yieldIfDue();
  const rows: TableRow[] = [];
  let rowNumber = 0;
  await new Promise((resolve, reject) => {
    Papa.parse<string[]>(normalizedText, {
      delimiter,
      // The fast mode splits the whole text before the first step, which could refuse it.
      fastMode: false,
      step: ({ data, errors }, parser) => {
        rowNumber += 1;
        const cells = data.map(cell => unescapeFormula(cell.trim()).trim());
        const width = getRowWidth(cells);
        if (width > 0) {
          rows.push({ rowNumber, cells, syntaxError: errors[0] && 'unmatchedQuote' });
        }
        if (rows.length > MAX_ROW_COUNT || width > MAX_COLUMN_COUNT) {
          throw new ImportError('tableTooLarge');
        }
        if (rowNumber % ROWS_PER_BATCH === 0) {
          parser.pause();
          yieldIfDue()
            .then(() => parser.resume())
            .catch(reject);
        }
      },
      complete: resolve,
    });
  });
  return rows;
}

/** A date lowers the score, because the values of a data row can be names too: `Show` and `Paid`. */
function scoreHeader({ cells }: TableRow): number {
  return countKnownNames(cells) - (cells.some(isDate) ? 1 : 0);
}

/**
 * Returns the row with the most known column names. Without one, the first row that is wider than
 * a title is the header, unless it looks like data.
 */
function findHeader(rows: readonly TableRow[]): TableRow | undefined {
  const leadingRows = rows.slice(0, LEADING_ROW_COUNT);
  const maxValueCount = Math.max(...leadingRows.map(row => compact(row.cells).length));
  const namedRow = maxBy(leadingRows, scoreHeader);
  if (namedRow && scoreHeader(namedRow) >= Math.min(2, maxValueCount)) {
    return namedRow;
  }
  const wideRow = leadingRows.find(
    row => compact(row.cells).length > Math.max(1, maxValueCount / 2),
  );
  return wideRow?.cells.some(cell => isDate(cell) || AMOUNT_PATTERN.test(cell))
    ? undefined
    : wideRow;
}

function listRowsBelow(rows: readonly TableRow[], header: TableRow): TableRow[] {
  return rows
    .filter(row => row.rowNumber > header.rowNumber)
    .map(row =>
      getRowWidth(row.cells) > header.cells.length ? { ...row, syntaxError: 'extraCells' } : row,
    );
}

/**
 * Parses CSV or TSV text, and drops the rows above its header.
 *
 * @throws ImportError for a calendar file, or a table that has no rows or exceeds a limit.
 */
export async function parseTable(text: string): Promise<Table> {
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) {
    throw new ImportError('notSpreadsheet');
  }
  // The SQLite binding would truncate a text at U+0000.
  const allRows = await parseRows(text.replaceAll('\0', '').replace(/\r\n?/g, '\n'));
  const header = findHeader(allRows);
  const rows = header ? listRowsBelow(allRows, header) : allRows;
  if (rows.length === 0) {
    throw new ImportError('noRows');
  }
  const width = allRows.reduce((maxWidth, row) => Math.max(maxWidth, getRowWidth(row.cells)), 0);
  const columns = range(Math.min(width, header?.cells.length ?? width)).map(index => ({
    index,
    name: header ? getCell(header, index) : '',
    sample: rows.find(row => !row.syntaxError && getCell(row, index) !== '')?.cells[index],
  }));
  return { columns: columns.filter(({ name, sample }) => name !== '' || sample), rows };
}
