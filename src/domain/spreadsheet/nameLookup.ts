import { memoize } from 'es-toolkit';

import { normalizeSearchText } from '../search';

export type NameLookup<Value> = (name: string) => Value | undefined;

function getNameKey(name: string): string {
  return normalizeSearchText(name).replace(/[\s_.:-]/g, '');
}

/** The lookup ignores case, width, accents and word separators. Of two equal names, the later wins. */
export function createNameLookup<Value>(
  values: readonly Value[],
  listNames: (value: Value) => readonly string[],
): NameLookup<Value> {
  const valuesByKey = new Map(
    values.flatMap(value => listNames(value).map(name => [getNameKey(name), value] as const)),
  );
  // A column repeats a few names in every row.
  return memoize((name: string) => (name === '' ? undefined : valuesByKey.get(getNameKey(name))));
}
