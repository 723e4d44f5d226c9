import { convertPathToUri, convertUriToPath } from './fileUri';

test('percent-encodes the reserved characters of a path', () => {
  expect(convertPathToUri('/cache/Live #1 100%?.ics')).toBe(
    'file:///cache/Live%20%231%20100%25%3F.ics',
  );
});

test('percent-decodes a file URI', () => {
  expect(convertUriToPath('file:///cache/%E5%A4%8F%20fest.zip')).toBe('/cache/夏 fest.zip');
});
