export interface PdfRenderer {
  /**
   * Prints `html` on A4 pages to `outputPath`, replacing an existing file. A relative URL in `html`
   * resolves against the directory of the app's font files.
   */
  renderPdf(html: string, outputPath: string): Promise<void>;
}
