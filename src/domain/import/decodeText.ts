import '@kayahr/text-encoding/encodings/shift_jis';
import '@kayahr/text-encoding/encodings/utf-16';
import '@kayahr/text-encoding/encodings/windows-1252';

import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

import type { TextEncoding } from './encodings';
import { ImportError } from './ImportError';

/**
 * Removes a byte order mark. With `stream`, an incomplete last character is dropped. Only a lazily
 * loaded service may import this module, because it evaluates the encodings' tables.
 *
 * @throws ImportError when `bytes` are not valid in `encoding`.
 */
export function decodeText(
  bytes: Uint8Array,
  encoding: TextEncoding,
  options?: { stream: boolean },
): string {
  // The label "UTF-16" means little-endian. A big-endian file starts with the mark FE FF.
  const label = encoding === 'UTF-16' && bytes[0] === 0xfe ? 'UTF-16BE' : encoding;
  try {
    return new TextDecoder(label, { fatal: true }).decode(bytes, options);
  } catch {
    throw new ImportError('invalidEncoding');
  }
}
