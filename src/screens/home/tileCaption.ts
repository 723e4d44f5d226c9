/** The width of a wide letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.65;

/** Estimates whether `title` would break inside a word. Japanese text can break anywhere. */
export function hasOverlongWord(title: string, lineWidth: number, fontSize: number): boolean {
  const latinWords = title.match(/[A-Za-zÀ-ž]+/g) ?? [];
  return latinWords.some(word => word.length * LETTER_WIDTH_RATIO * fontSize > lineWidth);
}
