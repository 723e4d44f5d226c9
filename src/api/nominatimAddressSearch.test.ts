import { range } from 'es-toolkit';

import {
  FAILURE_RESPONSES,
  type RequestHandler,
  respondWithJson,
  STALLED_RESPONSES,
  startLoopbackServer,
  UNLIMITED_TIMING,
} from '../../test/support/loopbackServer';
import { getServiceFailure } from '../domain/ServiceError';
import { createNominatimAddressSearch } from './nominatimAddressSearch';

const PLACE = {
  place_id: 1,
  category: 'leisure',
  display_name: 'Yoyogi Park, Shibuya, Tokyo, Japan',
  lat: '35.6715',
  lon: '139.6949',
};

async function startNominatim(handleRequest: RequestHandler, timing = UNLIMITED_TIMING) {
  const { baseUrl, requests } = await startLoopbackServer(handleRequest);
  const getBaseUrl = jest.fn().mockResolvedValue(baseUrl);
  const addressSearch = createNominatimAddressSearch({
    getBaseUrl,
    getLanguageTag: () => 'ja-JP',
    timing,
  });
  return { addressSearch, getBaseUrl, requests };
}

test('converts the string coordinates of a place to numbers', async () => {
  const { addressSearch } = await startNominatim(respondWithJson([PLACE]));

  expect(await addressSearch.search('Yoyogi Park')).toEqual([
    { address: 'Yoyogi Park, Shibuya, Tokyo, Japan', lat: 35.6715, lng: 139.6949 },
  ]);
});

test('sends only the query, the format, the limit and the language', async () => {
  const { addressSearch, requests } = await startNominatim(respondWithJson([]));

  await addressSearch.search('Yoyogi Park');

  const { pathname, search } = requests[0].url;
  expect(pathname + search).toBe(
    '/search?q=Yoyogi%20Park&format=jsonv2&limit=5&accept-language=ja-JP',
  );
});

test('sends URL syntax in a query as text', async () => {
  const { addressSearch, requests } = await startNominatim(respondWithJson([]));

  await addressSearch.search('B&B #1 + 50% 東京?');

  expect(requests[0].url.searchParams.get('q')).toBe('B&B #1 + 50% 東京?');
});

test('caps the candidates at 5 when the server ignores the limit', async () => {
  const places = range(8).map(index => ({ ...PLACE, display_name: `Park ${index}` }));
  const { addressSearch } = await startNominatim(respondWithJson(places));

  expect(await addressSearch.search('Park')).toHaveLength(5);
});

test('keeps the first of several places with the same address', async () => {
  const { addressSearch } = await startNominatim(
    respondWithJson([PLACE, { ...PLACE, lat: '35.7' }]),
  );

  expect(await addressSearch.search('Yoyogi Park')).toMatchObject([{ lat: 35.6715 }]);
});

test('resolves with no candidates for an empty list', async () => {
  const { addressSearch } = await startNominatim(respondWithJson([]));

  expect(await addressSearch.search('nowhere')).toEqual([]);
});

test('sends a query again after a response with status 400', async () => {
  const { addressSearch } = await startNominatim(
    jest.fn(respondWithJson([PLACE])).mockImplementationOnce(respondWithJson([], 400)),
  );
  await expect(addressSearch.search('Yoyogi Park')).rejects.toThrow('status 400');

  expect(await addressSearch.search('Yoyogi Park')).toHaveLength(1);
});

test('repeats a cached query on the new server after the base URL changes', async () => {
  const { addressSearch, getBaseUrl } = await startNominatim(respondWithJson([]));
  const otherServer = await startLoopbackServer(respondWithJson([PLACE]));
  await addressSearch.search('Yoyogi Park');

  getBaseUrl.mockResolvedValue(otherServer.baseUrl);

  expect(await addressSearch.search('Yoyogi Park')).toHaveLength(1);
});

test.each(['', 'north', '95'])('rejects the latitude "%s"', async lat => {
  const { addressSearch } = await startNominatim(respondWithJson([{ ...PLACE, lat }]));

  await expect(addressSearch.search('Yoyogi Park')).rejects.toMatchObject({
    failure: 'invalidResponse',
  });
});

test.each(FAILURE_RESPONSES)(
  'rejects %s as %s',
  async (_description, expectedFailure, handleRequest) => {
    const { addressSearch, requests } = await startNominatim(handleRequest);

    const failure = await addressSearch.search('Yoyogi Park').catch(getServiceFailure);

    expect(failure).toBe(expectedFailure);
    expect(requests).toHaveLength(1);
  },
);

test.each(STALLED_RESPONSES)(
  'cancels a response that stalls %s',
  async (_description, handleRequest) => {
    const { addressSearch } = await startNominatim(handleRequest, {
      minIntervalMs: 0,
      timeoutMs: 100,
    });

    await expect(addressSearch.search('Yoyogi Park')).rejects.toMatchObject({
      code: 'ERR_CANCELED',
    });
  },
);
