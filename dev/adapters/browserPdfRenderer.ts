import type { PdfRenderer } from '../../src/interfaces/PdfRenderer';
import type { BrowserFileStorage } from './BrowserFileStorage';

/** The client of `server/pdfPlugin.mts`. */
export function createBrowserPdfRenderer(fileStorage: BrowserFileStorage): PdfRenderer {
  return {
    async renderPdf(html, outputPath) {
      const response = await fetch('/render-pdf', {
        method: 'POST',
        headers: { 'content-type': 'text/html' },
        body: html,
      });
      if (!response.ok) {
        throw new Error(`POST /render-pdf failed with status ${response.status}`);
      }
      await fileStorage.writeBlob(outputPath, await response.blob());
    },
  };
}
