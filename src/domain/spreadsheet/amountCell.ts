import { compact, countBy, uniq } from 'es-toolkit';

import { stripCurrencySigns } from '../budget/amountText';
import {
  CIRCULATING_CURRENCY_CODES,
  CURRENCY_CODES,
  CURRENCY_SYMBOLS,
  getCurrencyExponent,
  listCurrencySigns,
} from '../budget/currencies';
import { parseAmount, type ParsedAmount, type Separators } from '../budget/parseAmount';
import { createNameLookup, type NameLookup } from './nameLookup';

const DECIMAL_POINT: Separators = { decimalSeparator: '.', groupingSeparator: ',' };
const DECIMAL_COMMA: Separators = { decimalSeparator: ',', groupingSeparator: '.' };

/** Captures a separator that cannot be a group's, as in `19,99` and `1.234,500`. */
const DECIMAL_SEPARATOR_PATTERN = /\d([.,])\d{1,2}(?![\d.,])|\.\d{3}(,)|,\d{3}(\.)/;
/** How accounting formats write a negative amount: `(500)`, `▲500` or `500-`. */
const NEGATIVE_PATTERN = /^\D{0,4}\(\D*\d[^)]*\)$|^[▲△]|\d-$/;
/** The end of a whole amount, as in `12,-` and `12.–`. */
const DASH_FRACTION_PATTERN = /(?<=\d)[.,][-–—]+/;
/** The dash of `¥8,500-`, with which Japanese receipts end an amount. It is not a minus sign. */
const YEN_TERMINATOR_PATTERN = /^(¥\s?[\d,]+)[-–—―−ー]$/;
const NO_AMOUNT_PATTERN = /^(?:\p{Sc}?\s*[-–—−ー]|n\/a)$/iu;
const ZERO_PATTERN = /^(?:free|無料)$/i;

/** The separators that the file's amounts show, if any, and those of the device. */
export interface AmountFormat {
  fileSeparators: Separators | undefined;
  deviceSeparators: Separators;
}

/** Shift_JIS has one byte for the yen sign and the backslash, and it decodes as the backslash. */
function normalizeCell(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace('\\', '¥')
    .replace(DASH_FRACTION_PATTERN, '')
    .replace(YEN_TERMINATOR_PATTERN, '$1');
}

/** Returns undefined if no cell shows its decimal separator, or if the cells disagree. */
export function detectSeparators(cells: readonly string[]): Separators | undefined {
  const decimalSeparators = new Set(
    cells.flatMap(cell => DECIMAL_SEPARATOR_PATTERN.exec(cell.normalize('NFKC'))?.slice(1)),
  );
  if (decimalSeparators.has('.') === decimalSeparators.has(',')) {
    return undefined;
  }
  return decimalSeparators.has('.') ? DECIMAL_POINT : DECIMAL_COMMA;
}

/**
 * Knows each code, each symbol that Wend displays, and each sign that only one currency has. Signs
 * of plain letters are left out, because the `P` of `500 P` rarely means pula.
 */
function createCurrencyLookup(): NameLookup<string> {
  const currencyCounts = countBy(
    CIRCULATING_CURRENCY_CODES.flatMap(currency => uniq(listCurrencySigns(currency))),
    sign => sign,
  );
  const findByCode = createNameLookup(CURRENCY_CODES, code =>
    compact([code, CURRENCY_SYMBOLS[code]]),
  );
  const findBySign = createNameLookup(CIRCULATING_CURRENCY_CODES, code =>
    listCurrencySigns(code).filter(sign => currencyCounts[sign] === 1 && /[^a-z.]/i.test(sign)),
  );
  return sign => findByCode(sign) ?? findBySign(sign);
}

const findKnownCurrency = createCurrencyLookup();

/**
 * Returns the currency whose code or sign `cell` has, alone or beside an amount. A sign that
 * several currencies share, such as `$`, means `defaultCurrency` if that is one of them.
 */
export function findCurrency(cell: string, defaultCurrency: string): string | undefined {
  const sign = normalizeCell(cell).replace(/[\d\s.,'’()−-]/g, '');
  if (sign === '') {
    return undefined;
  }
  return stripCurrencySigns(sign, defaultCurrency) === ''
    ? defaultCurrency
    : findKnownCurrency(sign);
}

/** Parses `cell` as the Editor would, but with the file's separators where they are known. */
export function parseAmountCell(
  cell: string,
  currency: string,
  { fileSeparators, deviceSeparators }: AmountFormat,
): ParsedAmount {
  const text = normalizeCell(cell).replace(NO_AMOUNT_PATTERN, '').replace(ZERO_PATTERN, '0');
  if (NEGATIVE_PATTERN.test(text)) {
    return { isValid: false, errorCode: 'negative' };
  }
  // Wend exports 1.5 KWD as `1.500` on every device.
  const hasDecimalPoint = getCurrencyExponent(currency) >= 3 && text.includes('.');
  const defaultSeparators = hasDecimalPoint ? DECIMAL_POINT : deviceSeparators;
  return parseAmount(text, currency, fileSeparators ?? defaultSeparators);
}
