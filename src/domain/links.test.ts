import { splitTextByLinks } from './links';

function listUrls(text) {
  return splitTextByLinks(text).flatMap(segment => segment.url ?? []);
}

test.each([
  ['Set list: https://example.com/tour?day=2#encore', 'https://example.com/tour?day=2#encore'],
  ['(see http://example.com/a_(b)).', 'http://example.com/a_(b)'],
  ['Https://Example.com/Map, gate 3', 'https://Example.com/Map'],
  ['詳細はhttps://example.com/a。次回', 'https://example.com/a'],
  ['「https://example.com/a」', 'https://example.com/a'],
  ['https://example.comを見る', 'https://example.com'],
  ['https://example.com/wiki/東京', 'https://example.com/wiki/東京'],
])('finds the link in %s', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'example.com',
  'ftp://example.com',
  'file:///notes.txt',
  'mail@example.com',
  'https://',
])('leaves %s as text', text => {
  expect(listUrls(text)).toEqual([]);
});

test('keeps every character of the text', () => {
  const text = 'A → B 🎆\r\n\nhttps://example.com/a、https://example.com/b です';

  const segmentTexts = splitTextByLinks(text).map(segment => segment.text);

  expect(segmentTexts.join('')).toBe(text);
});
