export interface PhotoLibrary {
  /**
   * Resolves with temporary image URIs, or with none when cancelled. Some system pickers ignore
   * `selectionLimit`, so the result can be longer.
   */
  pickPhotos(selectionLimit: number): Promise<string[]>;
}
