import { createYielder } from '../progress';

const LINES_PER_BATCH = 1000;
const LINE_FEED = 0x0a;
const LINE_BREAK_BYTES = new Set<number | undefined>([LINE_FEED, 0x0d]);
const SPACE = 0x20;
const TAB = 0x09;

/**
 * Joins folded lines before decoding, because a fold can split the bytes of one character. `bytes`
 * must be in a superset of ASCII.
 */
export async function unfoldBytes(bytes: Uint8Array): Promise<Uint8Array> {
  const yieldIfDue = createYielder();
  const output = new Uint8Array(bytes.length);
  let outputLength = 0;
  let copiedEnd = 0;

  function copyUntil(end: number): void {
    output.set(bytes.subarray(copiedEnd, end), outputLength);
    outputLength += end - copiedEnd;
  }

  let lineStart = bytes.indexOf(LINE_FEED) + 1;
  for (let lineNumber = 1; lineStart > 0; lineNumber += 1) {
    if (bytes[lineStart] === SPACE || bytes[lineStart] === TAB) {
      copyUntil(lineStart);
      copiedEnd = lineStart + 1;
      while (LINE_BREAK_BYTES.has(output[outputLength - 1])) {
        outputLength -= 1;
      }
    }
    if (lineNumber % LINES_PER_BATCH === 0) {
      await yieldIfDue();
    }
    lineStart = bytes.indexOf(LINE_FEED, lineStart) + 1;
  }
  copyUntil(bytes.length);
  return output.subarray(0, outputLength);
}
