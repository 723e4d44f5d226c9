import type { ImageSize } from '../../test/fakes/scaleToFit';

const JPEG_QUALITY = 0.85;

/** Scales `image` to the given size. The result has no metadata, and transparency becomes white. */
export async function encodeJpeg(image: CanvasImageSource, size: ImageSize): Promise<Blob> {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('canvas has no 2d context');
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  // `toBlob` encodes only while the page is idle, which can delay it by seconds.
  const response = await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
  return response.blob();
}
