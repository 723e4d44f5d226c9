import { memoize } from 'es-toolkit';

import { createId } from '../../src/domain/ids';
import { calculateLongEdge, THUMBNAIL_SHORT_EDGE_PX } from '../../src/domain/photos/imageSize';
import { createPhotoFileNames, PHOTO_MAX_EDGE_PX, type Photo } from '../../src/domain/photos/photo';
import type { ServiceContext } from '../../src/services/ServiceContext';
import autumn from './photos/autumn.jpg';
import coffee from './photos/coffee.jpg';
import concert from './photos/concert.jpg';
import fireworks from './photos/fireworks.jpg';
import jazz from './photos/jazz.jpg';
import mountains from './photos/mountains.jpg';
import seaside from './photos/seaside.jpg';
import theatre from './photos/theatre.jpg';

const PHOTO_URLS = { autumn, coffee, concert, fireworks, jazz, mountains, seaside, theatre };

export type SamplePhotoName = keyof typeof PHOTO_URLS;

export const SAMPLE_PHOTO_NAMES = Object.keys(PHOTO_URLS) as SamplePhotoName[];

/**
 * Resolves with a function that writes a photo's two files to `directory`. Each photo gets its own
 * files, because deleting an event deletes them.
 */
export async function createPhotoWriter(
  { fileStorage, imageResizer }: Pick<ServiceContext, 'fileStorage' | 'imageResizer'>,
  directory: string,
): Promise<(name: SamplePhotoName) => Promise<Photo>> {
  await fileStorage.createDirectory(directory);
  const resizePhoto = memoize(async (name: SamplePhotoName) => {
    const image = await imageResizer.resizeImage(PHOTO_URLS[name], PHOTO_MAX_EDGE_PX);
    const longEdgePx = calculateLongEdge(image, THUMBNAIL_SHORT_EDGE_PX);
    return { ...image, thumbnail: await imageResizer.resizeImage(PHOTO_URLS[name], longEdgePx) };
  });

  return async name => {
    const { path, width, height, thumbnail } = await resizePhoto(name);
    const id = createId();
    const photo = { id, ...createPhotoFileNames(id), width, height };
    await fileStorage.copyFile(path, `${directory}/${photo.fileUri}`);
    await fileStorage.copyFile(thumbnail.path, `${directory}/${photo.thumbnailUri}`);
    return photo;
  };
}
