import { AxiosError } from 'axios';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { BackupError } from './backup/BackupError';
import { describeError } from './describeError';

function getSummary(error: unknown) {
  return describeError(error).split('\n')[0];
}

test.each([
  ['an SQLite error', new Error('no such column: "Secret"')],
  ['a zod error', attempt(() => z.strictObject({}).parse({ Secret: 1 }))[1]],
  ['a JSON error', attempt(() => JSON.parse('Secret'))[1]],
  ['a file error', new Error("ENOENT: no such file or directory, open '/cache/Secret.pdf'")],
  ['an HTTP error', new AxiosError('Invalid URL /search?q=Secret', 'ERR_INVALID_URL')],
  ['a backup error', new BackupError({ code: 'unsafePath', location: '../Secret.jpg' })],
  ['a message in the format of a frame', new Error('Meet\n    at Secret (gate 1:10:30)')],
  ['a message in code', Object.assign(new Error(), { code: 'Cannot open Secret.pdf' })],
  ['a thrown string', 'Secret'],
  ['a thrown object', { message: 'Secret' }],
])('omits the user text of %s', (_kind, error) => {
  expect(describeError(error)).not.toContain('Secret');
});

test('names the cause of an SQLite error', () => {
  const error = new Error('[SqlExecutionError] UNIQUE constraint failed: tag.name');

  expect(getSummary(error)).toBe('Error: UNIQUE constraint failed');
});

test('names the code of an error', () => {
  expect(getSummary(new AxiosError('Network Error', 'ERR_NETWORK'))).toBe(
    'AxiosError: ERR_NETWORK',
  );
});

test('keeps the stack frames of Hermes bytecode', () => {
  const frame = '    at saveEvent (address at index.android.bundle:1:52310)';
  const error = Object.assign(new Error('failed'), { stack: `Error: failed\n${frame}` });

  expect(describeError(error)).toBe(`Error\n${frame}`);
});
