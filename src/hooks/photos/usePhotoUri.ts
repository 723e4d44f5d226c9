import { useServiceContext } from '../../context/ServiceProvider';
import { getPhotoPath } from '../../services/photos/photoPaths';

/** Returns a function from a saved photo's `fileUri` or `thumbnailUri` to a URI for an image. */
export function usePhotoUri(): (fileName: string) => string {
  const { fileStorage } = useServiceContext();
  return fileName => fileStorage.getFileUri(getPhotoPath(fileStorage, fileName));
}
