import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import type { ImageResizer } from '../interfaces/ImageResizer';

const JPEG_QUALITY = 85;
/** Added to the EXIF orientation, which the library always applies. */
const ROTATION_DEGREES = 0;
/** Null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
/** Metadata includes the GPS position. */
const KEEPS_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(sourceUri, maxEdgePx) {
    const { path, width, height } = await NativeImageResizer.createResizedImage(
      sourceUri,
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { path, width, height };
  },
};
