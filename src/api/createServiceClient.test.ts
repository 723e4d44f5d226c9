import { range } from 'es-toolkit';
import * as z from 'zod';

import {
  respondWithHtml,
  respondWithJson,
  startLoopbackServer,
  UNLIMITED_TIMING,
} from '../../test/support/loopbackServer';
import { createServiceClient } from './createServiceClient';

const RESPONSE_FORMAT = { statuses: [200], bodySchema: z.array(z.string()) };

async function startClient(handleRequest = respondWithJson(['result'])) {
  const server = await startLoopbackServer(handleRequest);
  return { ...server, fetchResult: createServiceClient(RESPONSE_FORMAT, UNLIMITED_TIMING) };
}

afterEach(() => jest.useRealTimers());

test('identifies the app in the User-Agent header', async () => {
  const { baseUrl, requests, fetchResult } = await startClient();

  await fetchResult(baseUrl);

  expect(requests[0].headers['user-agent']).toMatch(/^Wend\/\d+\.\d+\.\d+ /);
});

test('starts at most one request a second by default', async () => {
  // A real timer for the interval after the last request would outlive the test.
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick'] });
  const { baseUrl } = await startLoopbackServer(respondWithJson([]));
  const fetchResult = createServiceClient(RESPONSE_FORMAT);
  const startTimeMs = performance.now();

  await Promise.all(range(3).map(index => fetchResult(`${baseUrl}/${index}`)));

  expect(performance.now() - startTimeMs).toBeGreaterThanOrEqual(2000);
});

test('answers a repeated request from the cache', async () => {
  const { baseUrl, requests, fetchResult } = await startClient();
  await fetchResult(baseUrl);

  const result = await fetchResult(baseUrl);

  expect(result).toEqual(['result']);
  expect(requests).toHaveLength(1);
});

test('shares a pending request between callers', async () => {
  const { baseUrl, requests, fetchResult } = await startClient();

  await Promise.all([fetchResult(baseUrl), fetchResult(baseUrl)]);

  expect(requests).toHaveLength(1);
});

test('evicts only the oldest result when a 51st is cached', async () => {
  const { baseUrl, requests, fetchResult } = await startClient();
  await Promise.all(range(51).map(index => fetchResult(`${baseUrl}/${index}`)));

  await fetchResult(`${baseUrl}/1`);
  await fetchResult(`${baseUrl}/0`);

  expect(requests.slice(51).map(({ url }) => url.pathname)).toEqual(['/0']);
});

test('does not retry a refused request', async () => {
  const { baseUrl, requests, fetchResult } = await startClient(respondWithHtml(429));

  await expect(fetchResult(baseUrl)).rejects.toThrow('status 429');

  expect(requests).toHaveLength(1);
});

test('does not cache a failure', async () => {
  const handleRequest = jest
    .fn(respondWithJson(['result']))
    .mockImplementationOnce(respondWithHtml(500));
  const { baseUrl, fetchResult } = await startClient(handleRequest);
  await expect(fetchResult(baseUrl)).rejects.toThrow('status 500');

  await expect(fetchResult(baseUrl)).resolves.toEqual(['result']);
});
