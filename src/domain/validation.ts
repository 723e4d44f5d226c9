import * as z from 'zod';

import { MAX_DATE, MIN_DATE } from './dates';

/** The failures that a user can cause. A schema reports one as its issue's message. */
const VALIDATION_CODES = [
  'titleRequired',
  'titleTooLong',
  'notesTooLong',
  'dateOutOfRange',
  'endDateBeforeDate',
  'untilBeforeDate',
  'tooManyOccurrences',
  'nameRequired',
  'tagNameTooLong',
  'genreNameTooLong',
  'genreNameTaken',
  'serverUrlTooLong',
  'serverUrlNotHttps',
  'serverUrlInvalid',
  'labelTooLong',
  'destinationNameTooLong',
  'attachmentNameTooLong',
  'queryTooShort',
  'queryTooLong',
  'checklistTextRequired',
  'checklistTextTooLong',
  'tooManyChecklistItems',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

export function isValidationCode(message: string): message is ValidationCode {
  return VALIDATION_CODES.some(code => code === message);
}

/** Returns the zod check parameters that report `code`. */
export function createErrorParams(code: ValidationCode): { error: ValidationCode } {
  return { error: code };
}

export const idSchema = z.uuid();

export const timestampSchema = z.iso.datetime();

export const localDateSchema = z.iso
  .date()
  .refine(date => date >= MIN_DATE && date <= MAX_DATE, createErrorParams('dateOutOfRange'));

export const localTimeSchema = z.iso.time({ precision: -1 });

const LONE_SURROGATE_PATTERN =
  /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

/**
 * Trimmed text that SQLite stores unchanged. The binding truncates text at U+0000, so that is
 * removed. A lone surrogate has no UTF-8 encoding, so it becomes U+FFFD.
 */
export const textSchema = z
  .string()
  .overwrite(text => text.replaceAll('\0', '').replace(LONE_SURROGATE_PATTERN, '\uFFFD'))
  .trim();
