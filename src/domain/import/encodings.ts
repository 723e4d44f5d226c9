/** The first is the default. The user chooses another, because Wend does not detect encodings. */
export const TEXT_ENCODINGS = ['UTF-8', 'Shift_JIS', 'Windows-1252', 'UTF-16'] as const;

export type TextEncoding = (typeof TEXT_ENCODINGS)[number];
