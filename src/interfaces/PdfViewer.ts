export interface PdfViewer {
  /** Shows the file, read-only, in the system's viewer. Resolves with false if there is none. */
  openPdf(path: string, title: string): Promise<boolean>;
}
