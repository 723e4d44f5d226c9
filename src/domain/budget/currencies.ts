import { compact } from 'es-toolkit';
import * as z from 'zod';

import currenciesJson from '../cldr/currencies.json';

interface CurrencyEntry {
  exponent: number;
  isCirculating: boolean;
  names: { en: string; ja?: string };
  signs: readonly string[];
}

// Exponents come from this fixed table, not from Intl, whose data differs between devices.
const ENTRIES_BY_CODE = new Map<string, CurrencyEntry>(Object.entries(currenciesJson));

/** Every code that stored data can hold, including withdrawn currencies, funds and metals. */
export const CURRENCY_CODES: readonly string[] = [...ENTRIES_BY_CODE.keys()];

/** The codes that are legal tender in at least one region. */
export const CIRCULATING_CURRENCY_CODES: readonly string[] = CURRENCY_CODES.filter(
  code => getCurrencyEntry(code).isCirculating,
);

/** Used where the device's region has no ISO 4217 currency. */
export const FALLBACK_CURRENCY = 'USD';

/**
 * Each symbol names exactly one currency. Intl's symbols depend on the operating system and the
 * locale (`JP¥` in `en-GB`), and its narrow symbols are ambiguous (`$`, `¥`).
 */
export const CURRENCY_SYMBOLS: Record<string, string> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  ILS: '₪',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  NZD: 'NZ$',
  PHP: '₱',
  SGD: 'S$',
  THB: '฿',
  TWD: 'NT$',
  USD: '$',
  VND: '₫',
};

/** Signs that are common on price tags and that CLDR does not list. */
const INFORMAL_SIGNS: Record<string, readonly string[]> = {
  CHF: ['Fr'],
  CNY: ['RMB'],
  HKD: ['元'],
  INR: ['Rs'],
  JPY: ['円'],
  KRW: ['원'],
  MOP: ['元'],
  RSD: ['din', 'дин'],
  RUB: ['руб'],
  SGD: ['元'],
  THB: ['บาท'],
  TWD: ['元'],
  VND: ['đ'],
};

export function isCurrencyCode(code: string): boolean {
  return ENTRIES_BY_CODE.has(code);
}

/** `abort` skips the refinements of the enclosing object, which need the currency's exponent. */
export const currencySchema = z.string().refine(isCurrencyCode, { abort: true });

function getCurrencyEntry(currency: string): CurrencyEntry {
  const entry = ENTRIES_BY_CODE.get(currency);
  if (!entry) {
    throw new RangeError(`currency "${currency}" is not an ISO 4217 code`);
  }
  return entry;
}

/** Returns the number of decimal places: 0 for JPY, 2 for EUR, 3 for KWD. */
export function getCurrencyExponent(currency: string): number {
  return getCurrencyEntry(currency).exponent;
}

export function getCurrencyName(currency: string, language: keyof CurrencyEntry['names']): string {
  const { names } = getCurrencyEntry(currency);
  return names[language] ?? names.en;
}

/** Lists the ways to write `currency` beside an amount: its code, symbol and local signs. */
export function listCurrencySigns(currency: string): string[] {
  return compact([
    currency,
    CURRENCY_SYMBOLS[currency],
    ...getCurrencyEntry(currency).signs,
    ...(INFORMAL_SIGNS[currency] ?? []),
  ]);
}
