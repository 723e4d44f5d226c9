const JAPANESE_CHARACTER_PATTERN = /[\u3040-\u9fff](?=[\u3040-\u9fff])/g;

/** Inserts word joiners, because a line of Japanese can otherwise end at any character of `label`. */
export function preventWordBreaks(label: string): string {
  return label.replace(JAPANESE_CHARACTER_PATTERN, '$&\u2060');
}
