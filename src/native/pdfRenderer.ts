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

export function createPdfRenderer(fileStorage: Pick<FileStorage, 'movePath'>): PdfRenderer {
  // The library has one web view, so concurrent conversions fail.
  const mutex = new Mutex();

  return {
    renderPdf: (html, outputPath) =>
      mutex.runExclusive(async () => {
        const { filePath } = await withTimeout(
          () => generatePDF({ html, ...A4_PAGE_OPTIONS }),
          RENDER_TIMEOUT_MS,
        );
        await fileStorage.movePath(filePath, outputPath);
      }),
  };
}
