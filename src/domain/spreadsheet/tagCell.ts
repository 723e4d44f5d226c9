import { compact } from 'es-toolkit';

import { quoteText } from '../csv';
import { cleanTagName } from '../tags/tag';

/** A quoted name, or else a separator: a comma, a semicolon or a space before `#`. */
const TOKEN_PATTERN = /(?<=^|, )"((?:[^"]|"")*)"(?=,|$)|[,，、;；]|\s(?=[#＃])/;

/** Quotes a name that has a separator or a quote, so that `parseTagCell` keeps it whole. */
export function formatTagCell(tagNames: readonly string[]): string {
  return tagNames
    .map(name => (name.includes('"') || TOKEN_PATTERN.test(name) ? quoteText(name) : name))
    .join(', ');
}

/** Also splits at line breaks. */
export function parseTagCell(cell: string): string[] {
  // `split` returns the captured quoted names between the unquoted ones.
  const names = compact(cell.replaceAll('\n', ', ').split(TOKEN_PATTERN));
  return compact(names.map(name => cleanTagName(name.replaceAll('""', '"'))));
}
