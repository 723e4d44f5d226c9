import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import type { FileChooser, Locator } from '@playwright/test';

import { tapControl } from './gestures';

export type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

export interface DownloadedFile {
  name: string;
  content: Buffer;
}

/** Taps `button` and picks `files` in the picker that it opens. */
export async function chooseFiles(button: Locator, files: ChosenFiles): Promise<void> {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    tapControl(button),
  ]);
  await fileChooser.setFiles(files);
}

/** Taps `button` and resolves with the file that the app then saves or shares. */
export async function downloadFile(button: Locator): Promise<DownloadedFile> {
  const [download] = await Promise.all([
    button.page().waitForEvent('download'),
    tapControl(button),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

export function extractPdfText(pdf: Buffer): string {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
}
