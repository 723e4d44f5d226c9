import type { BackupDocument } from '../DocumentUpgrade';

export function addAttachmentTable(document: BackupDocument): BackupDocument {
  return { ...document, attachments: [] };
}
