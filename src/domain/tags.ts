import { uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { idSchema, reportCode, textSchema } from './validation';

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
  .min(1, reportCode('nameRequired'))
  .max(MAX_TAG_NAME_LENGTH, reportCode('tagNameTooLong'));

export const tagSchema = z.object({ id: idSchema, name: tagNameSchema });

export type Tag = z.infer<typeof tagSchema>;

export interface TagUsage extends Tag {
  eventCount: number;
}
