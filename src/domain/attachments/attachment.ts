import * as z from 'zod';

import { storedFileNameSchema } from '../photos/photo';
import { truncateText } from '../text';
import { createErrorParams, idSchema, textSchema } from '../validation';

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_MEGABYTES = 20;
/** A megabyte is decimal, as in the file pickers of iOS and Android. */
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1_000_000;
const MAX_NAME_LENGTH = 100;

/** A PDF, or an image format that `Image` decodes. */
export const attachmentMimeTypeSchema = z.enum([
  'application/pdf',
  'image/avif',
  'image/bmp',
  'image/gif',
  'image/heic',
  'image/heif',
  'image/jpeg',
  'image/png',
  'image/webp',
]);

/** Users know an attachment as a ticket. Its file is in the photo directory. */
export const attachmentSchema = z.object({
  id: idSchema,
  name: textSchema
    .min(1, createErrorParams('nameRequired'))
    .max(MAX_NAME_LENGTH, createErrorParams('attachmentNameTooLong')),
  fileUri: storedFileNameSchema,
  mimeType: attachmentMimeTypeSchema,
  sizeBytes: z.int().positive().max(MAX_ATTACHMENT_BYTES),
});

export type Attachment = z.infer<typeof attachmentSchema>;

export function isPdf({ mimeType }: Attachment): boolean {
  return mimeType === 'application/pdf';
}

/** The extension is the MIME subtype. The iOS viewer selects a file's type by it. */
export function createAttachmentFileName(fileId: string, mimeType: Attachment['mimeType']): string {
  return `${fileId}-ticket.${mimeType.replace(/^\w+\//, '')}`;
}

/** Tells an attachment's file from a photo's when it has no row. */
export function isAttachmentFile(path: string): boolean {
  return /-ticket\.\w+$/.test(path);
}

/** Returns `fileName` without its extension, or else `defaultName` with the lowest unused number. */
export function createAttachmentName(
  fileName: string | null,
  defaultName: string,
  otherAttachments: readonly Pick<Attachment, 'name'>[],
): string {
  const baseName = textSchema.parse(fileName?.replace(/\.[a-z]{3,4}$/i, '') ?? '');
  if (baseName !== '') {
    // iOS reports a file name in decomposed form.
    return truncateText(baseName.normalize('NFC'), MAX_NAME_LENGTH);
  }
  const usedNames = otherAttachments.map(attachment => attachment.name);
  let name = defaultName;
  for (let number = 2; usedNames.includes(name); number += 1) {
    name = `${defaultName} ${number}`;
  }
  return name;
}
