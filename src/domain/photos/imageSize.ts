export interface ImageSize {
  width: number;
  height: number;
}

/** Covers a square of 140 pt on a 3x screen. */
export const THUMBNAIL_SHORT_EDGE_PX = 420;

/** Bounds the memory of an image with an extreme aspect ratio. */
const MAX_LONG_EDGE_PX = 4096;

export function getShortEdge({ width, height }: ImageSize): number {
  return Math.min(width, height);
}

/** Returns the long edge of `size` after its short edge is scaled to `shortEdgePx`. */
export function calculateLongEdge(size: ImageSize, shortEdgePx: number): number {
  const longEdgePx = (shortEdgePx * Math.max(size.width, size.height)) / getShortEdge(size);
  return Math.min(Math.ceil(longEdgePx), MAX_LONG_EDGE_PX);
}
