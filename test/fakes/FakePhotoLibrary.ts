import type { PhotoLibrary } from '../../src/interfaces/PhotoLibrary';

export class FakePhotoLibrary implements PhotoLibrary {
  /** What the user selects, whatever the limit. Empty means that the user cancels. */
  selectedUris: string[] = [];
  readonly selectionLimits: number[] = [];

  async pickPhotos(selectionLimit: number): Promise<string[]> {
    this.selectionLimits.push(selectionLimit);
    return this.selectedUris;
  }
}
