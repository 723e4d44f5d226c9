import { suggestTags } from './suggestTags';

test('lists prefix matches before other matches', () => {
  expect(suggestTags(['olive', 'cafe', 'live'], [], 'li')).toEqual(['live', 'olive']);
});

test('ignores a leading #, case, width and accents', () => {
  expect(suggestTags(['café'], [], '＃ＣＡＦＥ')).toEqual(['café']);
});

test('omits selected tags in any spelling', () => {
  expect(suggestTags(['live', 'cafe'], ['LIVE'], '')).toEqual(['cafe']);
});

test('suggests the first 8 known tags for blank text', () => {
  expect(suggestTags('abcdefghij'.split(''), [], '').join('')).toBe('abcdefgh');
});
