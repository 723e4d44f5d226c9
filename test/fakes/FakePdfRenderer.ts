import type { FileStorage } from '../../src/interfaces/FileStorage';
import type { PdfRenderer } from '../../src/interfaces/PdfRenderer';

/** Writes the HTML itself to `outputPath`. */
export class FakePdfRenderer implements PdfRenderer {
  readonly renderedDocuments: { html: string; outputPath: string }[] = [];
  private readonly fileStorage: FileStorage;

  constructor(fileStorage: FileStorage) {
    this.fileStorage = fileStorage;
  }

  async renderPdf(html: string, outputPath: string): Promise<void> {
    await this.fileStorage.writeText(outputPath, html);
    this.renderedDocuments.push({ html, outputPath });
  }
}
