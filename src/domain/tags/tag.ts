import { uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { createTextMatcher } from '../search';
import { idSchema, createErrorParams, textSchema } from '../validation';

export const MAX_TAG_NAME_LENGTH = 30;

/** Drops surrounding spaces and a typed leading `#`, in either width. */
export function cleanTagName(input: string): string {
  return input.replace(/^[\s#＃]+/, '').trim();
}

/** Two names with the same key are the same tag. */
export function getTagKey(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}

/** Keeps the first spelling of each tag. */
export function deduplicateTagNames(names: readonly string[]): string[] {
  return uniqBy(names, getTagKey);
}

export const tagNameSchema = textSchema
  .overwrite(cleanTagName)
  .min(1, createErrorParams('nameRequired'))
  .max(MAX_TAG_NAME_LENGTH, createErrorParams('tagNameTooLong'));

export const tagNamesSchema = z.array(tagNameSchema).overwrite(deduplicateTagNames);

export const tagSchema = z.object({ id: idSchema, name: tagNameSchema });

export type Tag = z.infer<typeof tagSchema>;

export interface TagUsage extends Tag {
  eventCount: number;
}

/** Returns the tags whose name contains every word of `searchText`, which may start with `#`. */
export function filterTags(tags: readonly TagUsage[], searchText: string): TagUsage[] {
  const matchesSearch = createTextMatcher(cleanTagName(searchText));
  return tags.filter(tag => matchesSearch(tag.name));
}

export function isSameTagName(firstName: string, secondName: string): boolean {
  return getTagKey(firstName) === getTagKey(secondName);
}

/** If `names` already has `newName`, it keeps the lower of the two indexes. */
export function replaceTagName(
  names: readonly string[],
  oldName: string,
  newName: string,
): string[] {
  return deduplicateTagNames(names.map(name => (isSameTagName(name, oldName) ? newName : name)));
}
