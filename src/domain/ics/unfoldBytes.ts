import { createYielder } from '../progress';

const LINES_PER_BATCH = 1000;
const LINE_FEED = 0x0a;
const LINE_BREAK_BYTES = new Set<number | undefined>([LINE_FEED, 0x0d]);
const INDENT_BYTES = new Set<number | undefined>([0x20, 0x09]);

/**
 * Joins folded lines before decoding, because a fold can split the bytes of one character. `bytes`
 * must be in a superset of ASCII.
 */
export async function unfoldBytes(bytes: Uint8Array): Promise<Uint8Array> {
  const yieldIfDue = createYielder();
  const output = new Uint8Array(bytes.length);
  let outputLength = 0;
  let lineStart = 0;
  for (let lineNumber = 1; lineStart < bytes.length; lineNumber += 1) {
    if (lineNumber % LINES_PER_BATCH === 0) {
      await yieldIfDue();
    }
    const lineFeedIndex = bytes.indexOf(LINE_FEED, lineStart);
    const lineEnd = lineFeedIndex === -1 ? bytes.length : lineFeedIndex + 1;
    output.set(bytes.subarray(lineStart, lineEnd), outputLength);
    outputLength += lineEnd - lineStart;
    lineStart = lineEnd;
    if (INDENT_BYTES.has(bytes[lineStart])) {
      lineStart += 1;
      while (LINE_BREAK_BYTES.has(output[outputLength - 1])) {
        outputLength -= 1;
      }
    }
  }
  return output.subarray(0, outputLength);
}
