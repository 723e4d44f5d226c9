import { range } from 'es-toolkit';

import { addAttachment } from '../../src/services/attachments/addAttachments';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { SeededRandom } from './SeededRandom';

const IMAGE_SIZE = { width: 720, height: 1120 };
/** The side length of the code, in modules. */
const CODE_SIZE = 25;
const FINDER_CENTERS = [
  [3, 3],
  [CODE_SIZE - 4, 3],
  [3, CODE_SIZE - 4],
] as const;

/** Draws one unit for each module. The result resembles a QR code, and encodes nothing. */
function drawCode(graphics: CanvasRenderingContext2D, seed: number): void {
  const random = new SeededRandom(seed);
  for (const index of range(CODE_SIZE ** 2)) {
    graphics.fillStyle = random.pickItem(['black', 'white']);
    graphics.fillRect(index % CODE_SIZE, Math.floor(index / CODE_SIZE), 1, 1);
  }
  for (const [x, y] of FINDER_CENTERS) {
    for (const radius of [4, 3, 2, 1]) {
      graphics.fillStyle = radius % 2 === 0 ? 'white' : 'black';
      graphics.fillRect(x - radius, y - radius, 2 * radius + 1, 2 * radius + 1);
    }
  }
}

/** Returns a data URL. */
function drawTicket(title: string, seat: string, seed: number): string {
  const canvas = Object.assign(document.createElement('canvas'), IMAGE_SIZE);
  const graphics = canvas.getContext('2d');
  if (!graphics) {
    throw new Error('canvas has no 2d context');
  }
  const rectangles = [
    { color: 'white', x: 0, y: 0, ...IMAGE_SIZE, radius: 0 },
    { color: '#232a5c', x: 36, y: 24, width: 648, height: 310, radius: 40 },
    { color: '#232a5c', x: 36, y: 342, width: 648, height: 754, radius: 40 },
    { color: 'white', x: 96, y: 412, width: 528, height: 528, radius: 28 },
  ];
  for (const { color, x, y, width, height, radius } of rectangles) {
    graphics.fillStyle = color;
    graphics.beginPath();
    graphics.roundRect(x, y, width, height, radius);
    graphics.fill();
  }
  const lines = [
    { text: 'ADMIT ONE', y: 110, font: 'bold 26px', color: '#f0c274' },
    { text: title, y: 194, font: 'bold 56px', color: 'white' },
    { text: seat, y: 262, font: '34px', color: '#c9cef2' },
    { text: 'Sample. Not valid for entry.', y: 1026, font: '26px', color: '#c9cef2' },
  ];
  graphics.textAlign = 'center';
  for (const { text, y, font, color } of lines) {
    graphics.font = `${font} sans-serif`;
    graphics.fillStyle = color;
    graphics.fillText(text, IMAGE_SIZE.width / 2, y, 580);
  }
  graphics.translate(135, 451);
  graphics.scale(18, 18);
  drawCode(graphics, seed);
  return canvas.toDataURL();
}

/** Adds one image for each of `seats`, under that name. */
export async function seedSampleAttachments(
  context: ServiceContext,
  eventId: string,
  title: string,
  seats: readonly string[],
): Promise<void> {
  for (const [index, seat] of seats.entries()) {
    const imageUrl = drawTicket(title, seat, index + 1);
    const { path } = await context.imageResizer.resizeImage(imageUrl, IMAGE_SIZE.height);
    await addAttachment(
      context,
      { eventId, defaultName: seat },
      {
        name: null,
        mimeType: 'image/jpeg',
        sizeBytes: null,
        createLocalCopy: () => Promise.resolve(path),
      },
    );
  }
}
