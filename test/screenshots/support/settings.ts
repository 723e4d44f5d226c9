import { z } from 'zod';

const LOCALES = { en: 'en-GB', ja: 'ja-JP' };
const ASPECT_RATIO = 390 / 844;

const { SCREENSHOT_LANGUAGE: language, SCREENSHOT_WIDTH: width } = z
  .object({
    SCREENSHOT_LANGUAGE: z.enum(['en', 'ja']).default('en'),
    SCREENSHOT_WIDTH: z.coerce.number().int().positive().default(390),
  })
  .parse(process.env);

export const SCREENSHOT_LANGUAGE = language;
export const SCREENSHOT_LOCALE = LOCALES[language];
export const SCREENSHOT_VIEWPORT = { width, height: Math.round(width / ASPECT_RATIO) };
export const SCREENSHOT_DIRECTORY = `screenshots/${language}-${width}`;
