import type { Attachment } from '../../domain/attachments/attachment';
import { getPhotoPath } from '../photos/photoPaths';
import type { ServiceContext } from '../ServiceContext';

export async function openPdfAttachment(
  { fileStorage, pdfViewer }: Pick<ServiceContext, 'fileStorage' | 'pdfViewer'>,
  { fileUri, name }: Attachment,
): Promise<'opened' | 'fileMissing' | 'noViewer'> {
  const path = getPhotoPath(fileStorage, fileUri);
  // Android starts the viewer for a missing file too.
  if (!(await fileStorage.pathExists(path))) {
    return 'fileMissing';
  }
  return (await pdfViewer.openPdf(path, name)) ? 'opened' : 'noViewer';
}
