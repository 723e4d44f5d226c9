import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { SCREENSHOT_DIRECTORY } from './settings';

/** Writes each page as `pdf-<name>-<page number>.png`. */
export function capturePdf(content: Uint8Array, name: string): void {
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  execFileSync('pdftoppm', ['-png', '-r', '96', '-', `${SCREENSHOT_DIRECTORY}/pdf-${name}`], {
    input: content,
  });
}
