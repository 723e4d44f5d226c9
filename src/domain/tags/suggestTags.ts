import { differenceBy, partition } from 'es-toolkit';

import { normalizeSearchText } from '../search';
import { cleanTagName, getTagKey } from './tag';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the unselected `knownNames` that contain `tagText`; those that start with it first. */
export function suggestTags(
  knownNames: readonly string[],
  selectedNames: readonly string[],
  tagText: string,
): string[] {
  const term = normalizeSearchText(cleanTagName(tagText));
  const matches = differenceBy(knownNames, selectedNames, getTagKey).filter(name =>
    normalizeSearchText(name).includes(term),
  );
  return partition(matches, name => normalizeSearchText(name).startsWith(term))
    .flat()
    .slice(0, MAX_SUGGESTION_COUNT);
}
