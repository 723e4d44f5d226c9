export type AttachmentSource = 'photoLibrary' | 'files';

/** A file as the system describes it, before it is read. An unknown value is null. */
export interface SelectedFile {
  /** Null for an image from the photo library, whose name means nothing to the user. */
  name: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
  /** Resolves with the path of an unchanged temporary copy, which the caller moves or deletes. */
  createLocalCopy(): Promise<string>;
}

export interface AttachmentPicker {
  /**
   * Offers images and PDFs, and resolves with none when cancelled. Some system pickers ignore the
   * types or `selectionLimit`.
   */
  pickFiles(source: AttachmentSource, selectionLimit: number): Promise<SelectedFile[]>;
}
