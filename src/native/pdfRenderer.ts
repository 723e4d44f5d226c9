import { Mutex } from 'async-mutex';
import { withTimeout } from 'es-toolkit';
import { Platform } from 'react-native';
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

/** Recent WebKit versions apply the CSS page margin in addition to `padding`; older ones ignore it. */
const IOS_PAGE_STYLE = '<style>@page { margin: 0; }</style>';

function buildOptions(html: string): PDFOptions {
  return {
    ...A4_PAGE_OPTIONS,
    html: Platform.OS === 'ios' ? html + IOS_PAGE_STYLE : html,
    baseURL: ANDROID_FONT_DIRECTORY_URL,
  };
}

export function createPdfRenderer(fileStorage: Pick<FileStorage, 'movePath'>): PdfRenderer {
  // The library has one web view, so concurrent conversions fail.
  const mutex = new Mutex();

  return {
    renderPdf: (html, outputPath) =>
      mutex.runExclusive(async () => {
        const { filePath } = await withTimeout(
          () => generatePDF(buildOptions(html)),
          RENDER_TIMEOUT_MS,
        );
        await fileStorage.movePath(filePath, outputPath);
      }),
  };
}
