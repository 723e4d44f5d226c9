import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoLibrary } from '../interfaces/PhotoLibrary';

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(selectionLimit) {
    // The library treats selectionLimit 0 as unlimited.
    if (selectionLimit < 1) {
      return [];
    }
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
    }
    return assets.flatMap(asset => asset.uri ?? []);
  },
};
