import {
  attachmentMimeTypeSchema,
  attachmentSchema,
  createAttachmentFileName,
  createAttachmentName,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from '../../domain/attachments/attachment';
import {
  AttachmentError,
  type AttachmentFailureCode,
} from '../../domain/attachments/AttachmentError';
import { createId } from '../../domain/ids';
import type { SelectedFile } from '../../interfaces/AttachmentPicker';
import { updateEvent } from '../events/updateEvent';
import { getPhotoDirectory, getPhotoPath } from '../photos/photoPaths';
import type { StorageContext } from '../ServiceContext';

interface AttachmentTarget {
  eventId: string;
  /** The translated name for a file that has none. */
  defaultName: string;
}

export interface AttachmentAddition extends AttachmentTarget {
  files: readonly SelectedFile[];
}

export interface AttachmentFailure {
  fileName: string | null;
  code: AttachmentFailureCode;
}

function assertSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new AttachmentError('tooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_ATTACHMENT_BYTES}`);
  }
}

/** @throws AttachmentError when `file` is refused. */
export async function addAttachment(
  context: StorageContext,
  { eventId, defaultName }: AttachmentTarget,
  file: SelectedFile,
): Promise<void> {
  const { fileStorage, reportError } = context;
  const { data: mimeType } = attachmentMimeTypeSchema.safeParse(file.mimeType);
  if (!mimeType) {
    throw new AttachmentError(
      'unsupportedType',
      `mimeType ${String(file.mimeType)} is not supported`,
    );
  }
  // The reported size avoids a long copy, but it can be missing or wrong.
  assertSizeLimit(file.sizeBytes ?? 0);
  const localPath = await file.createLocalCopy();
  try {
    const sizeBytes = await fileStorage.getFileSize(localPath);
    assertSizeLimit(sizeBytes);
    const id = createId();
    const fileUri = createAttachmentFileName(id, mimeType);
    await updateEvent(
      context,
      eventId,
      ({ attachments }) => {
        if (attachments.length >= MAX_ATTACHMENT_COUNT) {
          throw new AttachmentError(
            'tooMany',
            `eventId ${eventId} has the most attachments allowed`,
          );
        }
        const name = createAttachmentName(file.name, defaultName, attachments);
        const attachment = attachmentSchema.parse({ id, name, fileUri, mimeType, sizeBytes });
        return { attachments: [...attachments, attachment] };
      },
      async () => {
        await fileStorage.createDirectory(getPhotoDirectory(fileStorage));
        await fileStorage.movePath(localPath, getPhotoPath(fileStorage, fileUri));
      },
    );
  } finally {
    await fileStorage.deletePath(localPath).catch(reportError);
  }
}

/** Adds each file in its own transaction, and resolves with the failures. */
export async function addAttachments(
  context: StorageContext,
  { files, ...target }: AttachmentAddition,
): Promise<AttachmentFailure[]> {
  const failures: AttachmentFailure[] = [];
  for (const file of files) {
    try {
      await addAttachment(context, target, file);
    } catch (error) {
      context.reportError(error);
      const code = error instanceof AttachmentError ? error.code : 'unreadable';
      failures.push({ fileName: file.name, code });
    }
  }
  return failures;
}
