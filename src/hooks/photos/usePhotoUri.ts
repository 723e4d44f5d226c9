import { useServiceContext } from '../../context/ServiceProvider';
import { getPhotoPath, getStagedPhotoPath } from '../../services/photos/photoPaths';

/** Returns a function from a photo's `fileUri` or `thumbnailUri` to a URI for an image. */
export function usePhotoUri() {
  const { fileStorage } = useServiceContext();
  return (fileName: string, { isStaged } = { isStaged: false }): string => {
    const getPath = isStaged ? getStagedPhotoPath : getPhotoPath;
    return fileStorage.getFileUri(getPath(fileStorage, fileName));
  };
}
