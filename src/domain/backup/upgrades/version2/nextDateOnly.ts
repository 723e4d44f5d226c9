import { isPlainObject } from 'es-toolkit';

import type { BackupDocument } from '../DocumentUpgrade';

export function addNextDateOnlySetting(document: BackupDocument): BackupDocument {
  const { settings } = document;
  return isPlainObject(settings)
    ? { ...document, settings: { ...settings, isNextDateOnly: false } }
    : document;
}
