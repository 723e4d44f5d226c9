import { attachmentSchema } from '../../domain/attachments/attachment';
import { updateEvent } from '../events/updateEvent';
import type { StorageContext } from '../ServiceContext';

export interface AttachmentReference {
  eventId: string;
  attachmentId: string;
}

export function renameAttachment(
  context: StorageContext,
  { eventId, attachmentId, name }: AttachmentReference & { name: string },
): Promise<void> {
  return updateEvent(context, eventId, ({ attachments }) => ({
    attachments: attachments.map(attachment =>
      attachment.id === attachmentId ? attachmentSchema.parse({ ...attachment, name }) : attachment,
    ),
  }));
}

export function deleteAttachment(
  context: StorageContext,
  { eventId, attachmentId }: AttachmentReference,
): Promise<void> {
  return updateEvent(context, eventId, ({ attachments }) => ({
    attachments: attachments.filter(attachment => attachment.id !== attachmentId),
  }));
}
