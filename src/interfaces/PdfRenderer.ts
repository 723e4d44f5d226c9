export interface PdfRenderer {
  /** Prints `html` on A4 pages to `outputPath`, replacing an existing file. */
  renderPdf(html: string, outputPath: string): Promise<void>;
}
