/** What the user can choose for a file that is not UTF-8. Wend does not detect encodings. */
export const ALTERNATIVE_ENCODINGS = ['Shift_JIS', 'Windows-1252', 'UTF-16'] as const;

export type TextEncoding = 'UTF-8' | (typeof ALTERNATIVE_ENCODINGS)[number];
