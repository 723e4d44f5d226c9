import { compact } from 'es-toolkit';

/** Keeps the first `maxLength` code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

/** Trims each line, and omits empty ones. */
export function joinLines(text: string, separator: string): string {
  return text.includes('\n')
    ? compact(text.split('\n').map(line => line.trim())).join(separator)
    : text.trim();
}
