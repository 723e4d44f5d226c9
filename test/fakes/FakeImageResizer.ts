import type { FileStorage } from '../../src/interfaces/FileStorage';
import type { ImageResizer, ResizedImage } from '../../src/interfaces/ImageResizer';
import { scaleToFit } from './scaleToFit';
import type { ImageSize } from './scaleToFit';

/** Accepts any URI and writes a text file that contains `<sourceUri> <width>x<height>`. */
export class FakeImageResizer implements ImageResizer {
  sourceSize: ImageSize = { width: 4000, height: 3000 };
  readonly unreadableUris = new Set<string>();
  readonly requests: { sourceUri: string; maxEdgePx: number }[] = [];
  private readonly fileStorage: FileStorage;

  constructor(fileStorage: FileStorage) {
    this.fileStorage = fileStorage;
  }

  async resizeImage(sourceUri: string, maxEdgePx: number): Promise<ResizedImage> {
    this.requests.push({ sourceUri, maxEdgePx });
    if (this.unreadableUris.has(sourceUri)) {
      throw new Error(`sourceUri ${sourceUri} is not a readable image`);
    }
    const { width, height } = scaleToFit(this.sourceSize, maxEdgePx);
    const path = `${this.fileStorage.cacheDirectory}/resized-${this.requests.length}.jpg`;
    await this.fileStorage.writeText(path, `${sourceUri} ${width}x${height}`);
    return { path, width, height };
  }
}
