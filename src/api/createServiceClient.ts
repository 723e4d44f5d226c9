import { Mutex } from 'async-mutex';
import axios from 'axios';

import { version } from '../../package.json';

export interface RequestTiming {
  /** The shortest time between the starts of two requests. */
  minIntervalMs: number;
  /** Covers the whole request, including the response body. */
  timeoutMs: number;
}

export interface ServiceResponse {
  status: number;
  /** Parsed JSON, or the text of a body that is not JSON. */
  data: unknown;
}

/** Both services' usage policies allow one request a second; see docs/privacy.md. */
const POLICY_TIMING: RequestTiming = { minIntervalMs: 1000, timeoutMs: 10_000 };
const MAX_CACHE_SIZE = 50;

export const BAD_REQUEST_STATUS = 400;

const httpClient = axios.create({
  headers: { Accept: 'application/json', 'User-Agent': `Wend/${version} (event and trip log)` },
  // Both services use status 400 for a request that has no result.
  validateStatus: status => status === 200 || status === BAD_REQUEST_STATUS,
});

// The `timeout` option of axios restarts with each received byte on iOS.
async function sendRequest(url: string, timeoutMs: number): Promise<ServiceResponse> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    return await httpClient.get<unknown>(url, { signal: abortController.signal });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Returns a rate-limited GET function for one service. It caches results in memory by URL, shares a
 * pending request between callers, and neither caches nor retries a failure.
 */
export function createServiceClient<Result>(
  parseResponse: (response: ServiceResponse) => Result,
  { minIntervalMs, timeoutMs } = POLICY_TIMING,
): (url: string) => Promise<Result> {
  const rateLimitMutex = new Mutex();
  const resultsByUrl = new Map<string, Promise<Result>>();

  async function requestResult(url: string): Promise<Result> {
    const releaseMutex = await rateLimitMutex.acquire();
    setTimeout(releaseMutex, minIntervalMs);
    try {
      return parseResponse(await sendRequest(url, timeoutMs));
    } catch (error) {
      resultsByUrl.delete(url);
      throw error;
    }
  }

  return function fetchResult(url) {
    const result = resultsByUrl.get(url) ?? requestResult(url);
    resultsByUrl.set(url, result);
    for (const expiredUrl of [...resultsByUrl.keys()].slice(0, -MAX_CACHE_SIZE)) {
      resultsByUrl.delete(expiredUrl);
    }
    return result;
  };
}
