import { AbortError, noop } from 'es-toolkit';

import { reportError } from './reportError';

afterEach(() => jest.restoreAllMocks());

test('logs the description of an error, not the error', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(noop);

  reportError(Object.assign(new TypeError('Summer Fest'), { stack: undefined }));

  expect(logError.mock.calls).toEqual([['TypeError']]);
});

test('does not log a cancellation', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(noop);

  reportError(new AbortError());

  expect(logError).not.toHaveBeenCalled();
});
