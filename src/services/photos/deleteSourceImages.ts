import type { FileStorage } from '../../interfaces/FileStorage';

const IMAGE_FILE_NAME_PATTERN = /\.(avif|bmp|dng|gif|hei[cf]|jpe?g|png|tiff?|webp)$/i;

/**
 * Deletes the full-size images that the camera and the photo library leave behind, which keep
 * their GPS metadata. Runs at launch, before any form opens.
 */
export async function deleteSourceImages(fileStorage: FileStorage): Promise<void> {
  const { temporaryDirectory } = fileStorage;
  const fileNames = await fileStorage.listDirectory(temporaryDirectory);
  for (const fileName of fileNames.filter(name => IMAGE_FILE_NAME_PATTERN.test(name))) {
    await fileStorage.deletePath(`${temporaryDirectory}/${fileName}`);
  }
}
