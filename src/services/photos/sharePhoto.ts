import type { Photo } from '../../domain/photos/photo';
import { prepareExportPath } from '../exportFiles';
import type { ServiceContext } from '../ServiceContext';
import { getPhotoPath } from './photoPaths';

export async function sharePhoto(
  { fileStorage, fileExchange }: Pick<ServiceContext, 'fileStorage' | 'fileExchange'>,
  { fileUri }: Photo,
): Promise<void> {
  const exportPath = await prepareExportPath(fileStorage, fileUri);
  await fileStorage.copyFile(getPhotoPath(fileStorage, fileUri), exportPath);
  await fileExchange.shareFile(exportPath, 'image/jpeg');
}
