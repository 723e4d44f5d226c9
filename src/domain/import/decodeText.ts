import { TextDecoder } from '@exodus/bytes/encoding.js';

import { createYielder } from '../progress';
import type { TextEncoding } from './encodings';
import { ImportError } from './ImportError';

const BYTES_PER_PART = 64 * 1024;

/**
 * Removes a byte order mark. With `stream`, an incomplete last character is dropped. Only a lazily
 * loaded service may import this module, because it loads the library of encodings.
 *
 * @throws ImportError when `bytes` are not valid in `encoding`.
 */
export async function decodeText(
  bytes: Uint8Array,
  encoding: TextEncoding,
  options?: { stream: boolean },
): Promise<string> {
  // The label "UTF-16" means little-endian. A big-endian file starts with the mark FE FF.
  const label = encoding === 'UTF-16' && bytes[0] === 0xfe ? 'UTF-16BE' : encoding;
  const decoder = new TextDecoder(label, { fatal: true });
  const yieldIfDue = createYielder();

  function decodePart(part: Uint8Array, partOptions?: { stream: boolean }): string {
    try {
      return decoder.decode(part, partOptions);
    } catch {
      throw new ImportError('invalidEncoding');
    }
  }

  let text = '';
  let offset = 0;
  for (; offset + BYTES_PER_PART < bytes.length; offset += BYTES_PER_PART) {
    text += decodePart(bytes.subarray(offset, offset + BYTES_PER_PART), { stream: true });
    await yieldIfDue();
  }
  return text + decodePart(bytes.subarray(offset), options);
}
