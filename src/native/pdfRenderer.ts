import { Mutex } from 'async-mutex';
import { withTimeout } from 'es-toolkit';
import { generatePDF, type PDFOptions } from 'react-native-html-to-pdf';

import type { FileStorage } from '../interfaces/FileStorage';
import type { PdfRenderer } from '../interfaces/PdfRenderer';

/** On iOS the library never settles when the page fails to load. */
const RENDER_TIMEOUT_MS = 30_000;

/**
 * Sizes are in points. Only iOS reads `padding`; Android takes its margins from CSS. `directory`
 * is omitted because Android would then write to external storage, which cannot be shared.
 */
const A4_PAGE_OPTIONS: Omit<PDFOptions, 'html'> = {
  width: 595,
  height: 842,
  padding: 40,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

/** Only Android reads `baseURL`. iOS uses the main bundle, which has the fonts at its root. */
const ANDROID_FONT_DIRECTORY_URL = 'file:///android_asset/fonts/';

export function createPdfRenderer(fileStorage: Pick<FileStorage, 'movePath'>): PdfRenderer {
  // The library has one web view, so concurrent conversions fail.
  const mutex = new Mutex();

  return {
    renderPdf: (html, outputPath) =>
      mutex.runExclusive(async () => {
        const { filePath } = await withTimeout(
          () => generatePDF({ html, baseURL: ANDROID_FONT_DIRECTORY_URL, ...A4_PAGE_OPTIONS }),
          RENDER_TIMEOUT_MS,
        );
        await fileStorage.movePath(filePath, outputPath);
      }),
  };
}
