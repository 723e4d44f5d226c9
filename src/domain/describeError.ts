/** The fixed phrases of SQLite and of the operating systems that name the cause of a failure. */
const KNOWN_CAUSES = [
  'CHECK constraint failed',
  'FOREIGN KEY constraint failed',
  'NOT NULL constraint failed',
  'UNIQUE constraint failed',
  'attempt to write a readonly database',
  'database disk image is malformed',
  'database is locked',
  'database or disk is full',
  'disk I/O error',
  'file is not a database',
  'no such column',
  'no such table',
  'out of memory',
  'syntax error',
  'unable to open database file',
  'No space left on device',
  'No such file or directory',
  'Permission denied',
];

/** Matches a constant such as `ENOENT`. Some native modules put a message in `code`. */
const ERROR_CODE_PATTERN = /^E[A-Z\d_]+$/;
const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

function getErrorCodes(error: Error): string[] {
  const code = 'code' in error ? error.code : null;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? [code] : [];
}

/** `stack` starts with `message`, any line of which could have the format of a frame. */
function getStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line) && !message.includes(line));
}

/**
 * Returns the name, code, known cause and stack frames of `error`. No text is copied from its
 * `message`, which can quote a title, a file name or a search URL.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return `Thrown value of type ${typeof error}`;
  }
  const causes = KNOWN_CAUSES.filter(cause => error.message.includes(cause));
  const summary = [error.name, ...getErrorCodes(error), ...causes].join(': ');
  return [summary, ...getStackFrames(error)].join('\n');
}
