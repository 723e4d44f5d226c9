import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoLibrary } from '../interfaces/PhotoLibrary';

/** Resolves with no assets when cancelled. Each `uri` refers to a temporary copy. */
export async function pickLibraryAssets(selectionLimit: number) {
  // The library treats selectionLimit 0 as unlimited.
  if (selectionLimit < 1) {
    return [];
  }
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit,
    // Converts HEIC to JPEG. On iOS, the library reports any type but PNG and GIF as JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
  }
  return assets.flatMap(({ uri, ...asset }) => (uri ? { ...asset, uri } : []));
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(selectionLimit) {
    const assets = await pickLibraryAssets(selectionLimit);
    return assets.map(asset => asset.uri);
  },
};
