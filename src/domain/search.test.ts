import { normalizeSearchText, parseSearchQuery } from './search';

describe('normalizeSearchText', () => {
  test.each([
    ['Fête du café', 'fete du cafe'],
    ['Cafe\u0301', 'cafe'],
    ['ＬＩＶＥ　２０２７', 'live 2027'],
    ['ﾊﾞｽﾂｱｰ', 'バスツアー'],
    ['İstanbul', 'istanbul'],
    ['Tromsø Łódź Straße', 'tromso lodz strasse'],
    ['Phở', 'pho'],
    ['Mother’s Day', "mother's day"],
  ])('folds %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  test.each(['バスツアー', 'ぱん', '한글', 'йод', '100%_"'])('keeps %s', text => {
    expect(normalizeSearchText(text)).toBe(text);
  });
});

describe('parseSearchQuery', () => {
  test('returns null for blank input', () => {
    expect(parseSearchQuery(' 　')).toBeNull();
  });

  test('targets text without a prefix', () => {
    expect(parseSearchQuery(' FETE ')).toEqual({ target: 'text', term: 'fete' });
  });

  test.each(['#live', '＃ＬＩＶＥ'])('targets tags for %s', input => {
    expect(parseSearchQuery(input)).toEqual({ target: 'tag', term: 'live' });
  });
});
