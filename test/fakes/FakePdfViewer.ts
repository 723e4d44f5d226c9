import type { PdfViewer } from '../../src/interfaces/PdfViewer';

export class FakePdfViewer implements PdfViewer {
  isInstalled = true;
  readonly openedFiles: { path: string; title: string }[] = [];

  async openPdf(path: string, title: string): Promise<boolean> {
    if (this.isInstalled) {
      this.openedFiles.push({ path, title });
    }
    return this.isInstalled;
  }
}
