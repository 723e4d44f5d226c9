export interface ImageSize {
  width: number;
  height: number;
}

/** Scales the long edge down to `maxEdgePx`. Never upscales. */
export function scaleToFit({ width, height }: ImageSize, maxEdgePx: number): ImageSize {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
