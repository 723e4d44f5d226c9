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
const ACCENTED_LATIN_PATTERN = /([a-z])[\u0300-\u036f]+/g;

export interface SearchQuery {
  /** `text` covers the title, the notes and destination names; `tag` covers tag names. */
  target: 'text' | 'tag';
  /** Normalized. Empty only for a lone `#`, which matches every tagged event. */
  term: string;
}

/**
 * Folds width, case and Latin accents. Marks of other scripts, such as kana voicing marks, are
 * kept. Stored text and queries both pass through here, because SQLite folds only ASCII.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(VARIANT_PATTERN, character => BASE_CHARACTERS[character] ?? character)
    .replace(ACCENTED_LATIN_PATTERN, '$1')
    .normalize('NFC');
}

/** Returns null for blank input. */
export function parseSearchQuery(input: string): SearchQuery | null {
  const normalizedInput = normalizeSearchText(input).trim();
  if (normalizedInput === '') {
    return null;
  }
  return normalizedInput.startsWith('#')
    ? { target: 'tag', term: normalizedInput.slice(1).trim() }
    : { target: 'text', term: normalizedInput };
}

/** A query is one line, so the line breaks keep a match from spanning two fields. */
export function buildEventSearchText(
  title: string,
  notes: string,
  destinationNames: readonly string[],
): string {
  return normalizeSearchText([title, notes, ...destinationNames].join('\n'));
}
