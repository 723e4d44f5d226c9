import assert from 'node:assert';

import type { Attachment } from '../../src/domain/attachments/attachment';
import type { SelectedFile } from '../../src/interfaces/AttachmentPicker';
import { addAttachment } from '../../src/services/attachments/addAttachments';
import type { StorageContext } from '../../src/services/ServiceContext';
import { readEvent } from './seedData';

type SelectedFileOptions = Partial<SelectedFile> & { content?: string };

export const PDF_FILE = { name: 'Hotel booking.pdf', mimeType: 'application/pdf', content: '%PDF' };

/** A PNG named `Seat 12A.png` by default. */
export function buildSelectedFile(
  { fileStorage }: Pick<StorageContext, 'fileStorage'>,
  { content = 'barcode', ...overrides }: SelectedFileOptions = {},
): SelectedFile {
  return {
    name: 'Seat 12A.png',
    mimeType: 'image/png',
    sizeBytes: content.length,
    async createLocalCopy() {
      const path = `${fileStorage.cacheDirectory}/attachment`;
      await fileStorage.writeText(path, content);
      return path;
    },
    ...overrides,
  };
}

export async function seedAttachment(
  context: StorageContext,
  eventId: string,
  options?: SelectedFileOptions,
): Promise<Attachment> {
  const target = { eventId, defaultName: 'Ticket' };
  await addAttachment(context, target, buildSelectedFile(context, options));
  const attachment = (await readEvent(context, eventId)).attachments.at(-1);
  assert(attachment, `eventId ${eventId} has no attachment`);
  return attachment;
}
