import type { BackupDocument } from '../DocumentUpgrade';

export function addChecklistItems(document: BackupDocument): BackupDocument {
  return { ...document, checklistItems: [] };
}
