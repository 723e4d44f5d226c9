export interface ResizedImage {
  /** A new JPEG file in the cache directory. */
  path: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /**
   * Applies EXIF orientation, strips metadata and scales the long edge down to `maxEdgePx`. Never
   * upscales. Transparency becomes white. Rejects when the source is unreadable.
   */
  resizeImage(sourceUri: string, maxEdgePx: number): Promise<ResizedImage>;
}
