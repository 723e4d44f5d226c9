import Papa from 'papaparse';

/** Excel reads a CSV file as UTF-8 only if it starts with this character. */
export const BYTE_ORDER_MARK = '\uFEFF';

/**
 * The default pattern of papaparse misses multi-line cells and full-width signs. This one also
 * matches text that looks escaped, so that `unescapeFormula` keeps that text's own apostrophe.
 */
const FORMULA_PATTERN = /^'*\s*[=+\-@＝＋－−＠]/;

/** Ends every row with CRLF, and puts an apostrophe before a cell that would be a formula. */
export function formatCsvRows(rows: string[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Removes the apostrophe that `formatCsvRows` puts before a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Encloses `text` in double quotes, and doubles those that it contains. */
export function quoteText(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}
