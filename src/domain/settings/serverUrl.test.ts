import { serverUrlSchema } from './serverUrl';

describe('serverUrlSchema', () => {
  test.each([
    ['surrounding spaces', ' \u3000https://maps.example.org\n'],
    ['spaces around punctuation', 'https: // maps. example. org'],
    ['full-width characters', 'ｈｔｔｐｓ：／／ｍａｐｓ。ｅｘａｍｐｌｅ．ｏｒｇ'],
    ['upper case', 'HTTPS://Maps.Example.ORG'],
    ['trailing slashes', 'https://maps.example.org//'],
    ['the search endpoint', 'https://maps.example.org/search/'],
    ['the PHP search endpoint', 'https://maps.example.org/search.php'],
    ['a routing endpoint', 'https://maps.example.org/routed-car/route/v1/driving'],
    ['no scheme', 'Maps.example.org'],
  ])('normalizes a URL with %s', (_description, input) => {
    expect(serverUrlSchema.parse(input)).toBe('https://maps.example.org');
  });

  test('reads the Japanese long vowel mark as a hyphen', () => {
    expect(serverUrlSchema.parse('ｍｙーｍａｐｓ。example。org')).toBe(
      'https://my-maps.example.org',
    );
  });

  test.each(['https://search.example.org', 'https://example.org/search/geo'])('keeps %s', url => {
    expect(serverUrlSchema.parse(url)).toBe(url);
  });

  test('keeps the port and the case of the path', () => {
    expect(serverUrlSchema.parse('Example.org:8443/Geo/v1/')).toBe(
      'https://example.org:8443/Geo/v1',
    );
  });

  test.each([
    ['http://example.org', 'serverUrlNotHttps'],
    ['ftp://example.org', 'serverUrlNotHttps'],
    ['', 'serverUrlInvalid'],
    ['https://', 'serverUrlInvalid'],
    ['https:/example.org', 'serverUrlInvalid'],
    ['nominatim', 'serverUrlInvalid'],
    ['https://my maps.example.org', 'serverUrlInvalid'],
    ['https://example..org', 'serverUrlInvalid'],
    ['https://example.org:0', 'serverUrlInvalid'],
    ['https://example.org:65536', 'serverUrlInvalid'],
    ['https://example.org/?key=1', 'serverUrlInvalid'],
    ['https://example.org/#top', 'serverUrlInvalid'],
    ['https://user@example.org', 'serverUrlInvalid'],
  ])('rejects "%s" with %s', (input, expectedCode) => {
    expect(serverUrlSchema.safeParse(input).error?.issues).toMatchObject([
      { message: expectedCode },
    ]);
  });

  test('rejects more than 200 characters', () => {
    const { error } = serverUrlSchema.safeParse('https://example.org/'.padEnd(201, 'a'));

    expect(error?.issues).toMatchObject([{ message: 'serverUrlTooLong' }]);
  });
});
