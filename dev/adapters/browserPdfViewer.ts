import type { PdfViewer } from '../../src/interfaces/PdfViewer';
import type { BrowserFileStorage } from './BrowserFileStorage';

/** Opens the file in a new tab. */
export function createBrowserPdfViewer(fileStorage: BrowserFileStorage): PdfViewer {
  return {
    async openPdf(path) {
      const blob = new Blob([fileStorage.getBlob(path)], { type: 'application/pdf' });
      return window.open(URL.createObjectURL(blob)) !== null;
    },
  };
}
