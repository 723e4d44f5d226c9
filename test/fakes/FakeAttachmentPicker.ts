import type {
  AttachmentPicker,
  AttachmentSource,
  SelectedFile,
} from '../../src/interfaces/AttachmentPicker';

export class FakeAttachmentPicker implements AttachmentPicker {
  /** What the user selects, whatever the limit. Empty means that the user cancels. */
  selectedFiles: SelectedFile[] = [];
  readonly requests: { source: AttachmentSource; selectionLimit: number }[] = [];

  async pickFiles(source: AttachmentSource, selectionLimit: number): Promise<SelectedFile[]> {
    this.requests.push({ source, selectionLimit });
    return this.selectedFiles;
  }
}
