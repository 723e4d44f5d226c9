import type { PhotoLibrary } from '../../src/interfaces/PhotoLibrary';
import { chooseFiles } from './chooseFiles';

export const browserPhotoLibrary: PhotoLibrary = {
  async pickPhotos() {
    const files = await chooseFiles({ accept: 'image/*', multiple: true });
    return files.map(file => URL.createObjectURL(file));
  },
};
