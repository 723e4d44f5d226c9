import type { ImageResizer } from '../../src/interfaces/ImageResizer';
import { scaleToFit } from '../../test/fakes/scaleToFit';
import type { BrowserFileStorage } from './BrowserFileStorage';
import { encodeJpeg } from './encodeJpeg';

export function createBrowserImageResizer(fileStorage: BrowserFileStorage): ImageResizer {
  return {
    async resizeImage(sourceUri, maxEdgePx) {
      const response = await fetch(sourceUri);
      const bitmap = await createImageBitmap(await response.blob(), {
        imageOrientation: 'from-image',
      });
      const size = scaleToFit(bitmap, maxEdgePx);
      const path = `${fileStorage.cacheDirectory}/${crypto.randomUUID()}.jpg`;
      await fileStorage.writeBlob(path, await encodeJpeg(bitmap, size));
      bitmap.close();
      return { path, ...size };
    },
  };
}
