import { attempt } from 'es-toolkit';
import * as z from 'zod';

import type { ImportContent } from '../import/candidate';
import { decodeEntities } from './convertHtml';

/** Uses only values as the file has them, so it depends on neither the device's zone nor language. */
export interface EntryIdentity {
  /** Empty without a UID. */
  uid: string;
  /** The start before any override, as `YYYY-MM-DDTHH:mm:ss`. */
  originalStart: string;
  /** False when the UID is missing, or when unrelated events of the file share it. */
  hasUniqueUid: boolean;
  /** Whether SEQUENCE says that the entry has been revised. */
  isRevision: boolean;
  /** The id of the event that Wend exported the entry from. */
  exportedEventId: string | null;
}

// Keys are stored, so a change to their format would import events a second time.

export function formatUidKey({ uid, originalStart }: EntryIdentity): string {
  return JSON.stringify([uid, originalStart]);
}

/** The key of an entry whose UID is missing or shared. */
export function formatContentKey(
  { uid, originalStart }: EntryIdentity,
  { title, destinations }: Pick<ImportContent, 'title' | 'destinations'>,
): string {
  return JSON.stringify([uid, originalStart, title, destinations[0]?.name ?? '']);
}

/** Version 1 left entities and escaped quotes in the title and the location of a content key. */
export function upgradeKey(importKey: string): string {
  if (!/[&\\]/.test(importKey)) {
    return importKey;
  }
  const [, fields] = attempt(() => z.array(z.string()).parse(JSON.parse(importKey)));
  const decodeField = (text: string, index: number) =>
    index < 2 ? text : decodeEntities(text.replace(/\\(["':])/g, '$1'));
  return fields ? JSON.stringify(fields.map(decodeField)) : importKey;
}

/** Every key of `uid`, of either kind, starts with the result. */
export function formatKeyPrefix(uid: string): string {
  return `[${JSON.stringify(uid)},`;
}

const UID_KEY_PATTERN = /^(\["(?:[^"\\]|\\.)*",)"(\d{4}-\d\d-\d\d)T[\d:]+"\]$/;

/** Returns null for any key that `formatUidKey` did not create. */
export function parseUidKey(importKey: string): { prefix: string; originalDate: string } | null {
  const [, prefix, originalDate] = UID_KEY_PATTERN.exec(importKey) ?? [];
  return prefix && originalDate ? { prefix, originalDate } : null;
}
