import { useQuery } from '@tanstack/react-query';
import { Image, PixelRatio } from 'react-native';

import { useServiceContext } from '../context/ServiceProvider';
import { getShortEdge, THUMBNAIL_SHORT_EDGE_PX } from '../domain/photos/imageSize';
import type { Photo } from '../domain/photos/photo';
import { loadTileImage } from '../services/photos/tileImages';
import { usePhotoUri } from './photos';

/** Resolves with 0 for an unreadable image. */
function readShortEdge(uri: string): Promise<number> {
  return new Promise(resolve => {
    Image.getSize(
      uri,
      (width, height) => resolve(getShortEdge({ width, height })),
      () => resolve(0),
    );
  });
}

/**
 * Returns the URI of an image of `photo` that is sharp in a square of `edgePt`. It is null while
 * that image loads, and when the thumbnail suffices. The thumbnail is measured because one from
 * format version 1 has a long edge of only 480 px.
 */
export function useTileImageUri(photo: Photo, edgePt: number): string | null {
  const context = useServiceContext();
  const getPhotoUri = usePhotoUri();
  const requiredPx = Math.min(PixelRatio.getPixelSizeForLayoutSize(edgePt), getShortEdge(photo));

  const { data: path } = useQuery({
    queryKey: ['tileImage', photo.fileUri, requiredPx],
    async queryFn({ signal }) {
      if ((await readShortEdge(getPhotoUri(photo.thumbnailUri))) >= requiredPx) {
        return null;
      }
      // Rounding up lets tiles of similar sizes share one file.
      const shortEdgePx = Math.ceil(requiredPx / THUMBNAIL_SHORT_EDGE_PX) * THUMBNAIL_SHORT_EDGE_PX;
      return loadTileImage(context, { photo, shortEdgePx, signal });
    },
  });
  return path ? context.fileStorage.getFileUri(path) : null;
}
