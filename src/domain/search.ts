import { compact, uniq } from 'es-toolkit';

import { truncateText } from './text';

/** Variants that Unicode decomposition leaves unchanged. */
const BASE_CHARACTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  // The iOS keyboard substitutes typographic quotes.
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const VARIANT_PATTERN = new RegExp(`[${Object.keys(BASE_CHARACTERS).join('')}]`, 'g');
const ACCENTED_LATIN_OR_GREEK_PATTERN = /([a-zα-ω])[\u0300-\u036f]+/g;
/** The diaeresis of ё, and stress marks. Writers omit these, but not the marks of й and ї. */
const OPTIONAL_CYRILLIC_MARK_PATTERN = /(е)\u0308|([\u0430-\u045f])[\u0300\u0301]/g;
const HIRAGANA_PATTERN = /[ぁ-ゖゝ]/g;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** Bounds the number of SQL conditions in one search. Later characters are ignored. */
const MAX_QUERY_LENGTH = 200;

/** Matches each `#` of either width, except the sharp sign that ends a word such as `C#`. */
export const TAG_PREFIX_PATTERN = /(?<!\b[a-z])[#＃]|[#＃](?=[^\s#＃])/i;

/** The part of a query from one `#` to the next. */
export interface TagTerm {
  /** A substring of a tag's name. Empty for a lone `#`, which matches every tag. */
  name: string;
  /**
   * The term also matches event text that has these words, so `Gig #3` finds that title. Null in a
   * query that starts with `#`, which matches tags only.
   */
  literalWords: string[] | null;
}

/** Normalized. An event must match every word and every tag term. */
export interface SearchQuery {
  /** Substrings of the result of `buildEventSearchText`. */
  words: string[];
  tagTerms: TagTerm[];
}

function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET);
}

/**
 * Folds width, case, accents and hiragana, and keeps kana voicing marks. Stored text and queries
 * both pass through here, because SQLite folds only ASCII, so a change needs a migration.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(VARIANT_PATTERN, character => BASE_CHARACTERS[character] ?? character)
    .replace(ACCENTED_LATIN_OR_GREEK_PATTERN, '$1')
    .replace(OPTIONAL_CYRILLIC_MARK_PATTERN, '$1$2')
    .replace(HIRAGANA_PATTERN, convertToKatakana)
    .normalize('NFC');
}

function splitWords(text: string): string[] {
  return uniq(compact(text.split(/\s+/)));
}

/** Returns a test of whether a text contains every word of `input`, in any order. */
export function createTextMatcher(input: string): (text: string) => boolean {
  const words = splitWords(normalizeSearchText(input));
  return text => {
    const normalizedText = normalizeSearchText(text);
    return words.every(word => normalizedText.includes(word));
  };
}

/** Returns null for blank input. */
export function parseSearchQuery(input: string): SearchQuery | null {
  const normalizedInput = truncateText(normalizeSearchText(input).trim(), MAX_QUERY_LENGTH);
  if (normalizedInput === '') {
    return null;
  }
  const [plainText = '', ...tagTexts] = normalizedInput.split(TAG_PREFIX_PATTERN);
  return {
    words: splitWords(plainText),
    tagTerms: tagTexts.map(tagText => ({
      name: tagText.trim(),
      literalWords: plainText === '' ? null : splitWords(`#${tagText}`),
    })),
  };
}

/** The line breaks keep a word from matching across two fields. */
export function buildEventSearchText(fieldTexts: readonly string[]): string {
  return normalizeSearchText(fieldTexts.join('\n'));
}
