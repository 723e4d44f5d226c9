import { Mutex } from 'async-mutex';
import axios, { type AxiosResponse } from 'axios';
import type * as z from 'zod';

import { version } from '../../package.json';
import { ServiceError } from '../domain/ServiceError';

export interface RequestTiming {
  /** The shortest time between the starts of two requests. */
  minIntervalMs: number;
  /** Covers the whole request, including the response body. */
  timeoutMs: number;
}

interface ResponseFormat<Body> {
  /** The statuses whose body is a result. Any other status is a failure. */
  statuses: readonly number[];
  bodySchema: z.ZodType<Body>;
}

/** Both services' usage policies allow one request a second; see docs/privacy.md. */
const POLICY_TIMING: RequestTiming = { minIntervalMs: 1000, timeoutMs: 10_000 };
const MAX_CACHE_SIZE = 50;

const httpClient = axios.create({
  headers: { Accept: 'application/json', 'User-Agent': `Wend/${version} (event and trip log)` },
  validateStatus: null,
});

// The `timeout` option of axios restarts with each received byte on iOS.
async function sendRequest(url: string, timeoutMs: number): Promise<AxiosResponse<unknown>> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    return await httpClient.get<unknown>(url, { signal: abortController.signal });
  } finally {
    clearTimeout(timer);
  }
}

function classifyFailure(status: number): ServiceError['failure'] {
  if (status === 200) {
    return 'invalidResponse';
  }
  return status === 429 || status >= 500 ? 'busy' : 'refused';
}

function parseResponse<Body>(
  { status, data }: AxiosResponse<unknown>,
  { statuses, bodySchema }: ResponseFormat<Body>,
): Body {
  const body = bodySchema.safeParse(data);
  if (statuses.includes(status) && body.success) {
    return body.data;
  }
  throw new ServiceError(classifyFailure(status), `response with status ${status} has no result`);
}

/**
 * Returns a rate-limited GET function for one service. It caches results in memory by URL, shares a
 * pending request between callers, and neither caches nor retries a failure.
 */
export function createServiceClient<Result>(
  responseFormat: ResponseFormat<Result>,
  { minIntervalMs, timeoutMs } = POLICY_TIMING,
): (url: string) => Promise<Result> {
  const rateLimitMutex = new Mutex();
  const resultsByUrl = new Map<string, Promise<Result>>();

  async function requestResult(url: string): Promise<Result> {
    const releaseMutex = await rateLimitMutex.acquire();
    setTimeout(releaseMutex, minIntervalMs);
    try {
      return parseResponse(await sendRequest(url, timeoutMs), responseFormat);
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
