import { compact, escapeRegExp, memoize, range } from 'es-toolkit';

import { listCurrencySigns } from './currencies';

/** Arabic, Persian, Devanagari, Bengali and Burmese number pads type digits that NFKC keeps. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
const CHARACTER_REPLACEMENTS = new Map<string, string>([
  ['٫', '.'],
  ['٬', ','],
  ...ZERO_CODE_POINTS.flatMap(zero =>
    range(10).map(digit => [String.fromCodePoint(zero + digit), String(digit)] as const),
  ),
]);

/** Converts digits and separators to ASCII, and removes invisible marks such as U+200F. */
export function normalizeAmountText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/./gu, character => CHARACTER_REPLACEMENTS.get(character) ?? character);
}

/** Adds the forms in which people type `sign`: `Rs.` for `Rs`, and `$` or `C$` for `CA$`. */
function listSignVariants(sign: string, currency: string): string[] {
  const symbol = /\p{Sc}$/u.exec(sign)?.[0];
  if (symbol !== undefined) {
    return [sign, ...range(currency.length + 1).map(length => currency.slice(0, length) + symbol)];
  }
  const abbreviation = sign.replace(/\.$/, '');
  return [abbreviation, `${abbreviation}.`];
}

/** Memoized, because a spreadsheet import parses thousands of amounts. */
const getSignPattern = memoize((currency: string): RegExp => {
  const signs = compact(listCurrencySigns(currency).map(normalizeAmountText));
  const alternatives = signs
    .flatMap(sign => (sign === currency ? sign : listSignVariants(sign, currency)))
    .sort((first, second) => second.length - first.length)
    .map(escapeRegExp)
    .join('|');
  return new RegExp(`^(?:${alternatives})|(?:${alternatives})$`, 'giu');
});

/** Removes a sign of `currency` from each end of the normalized `text`. */
export function stripCurrencySigns(text: string, currency: string): string {
  return text.replace(getSignPattern(currency), '').trim();
}

export function hasCurrencySymbol(text: string): boolean {
  return /[\p{Sc}円元원]/u.test(text);
}
