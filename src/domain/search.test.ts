import { createTextMatcher, normalizeSearchText, parseSearchQuery } from './search';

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
    ['らいぶ ぱん ゔ いすゞ', 'ライブ パン ヴ イスヾ'],
    ['Συναυλία', 'συναυλια'],
    ['Μαΐου ᾠδῆς', 'μαιου ωδησ'],
    ['Ёлка', 'елка'],
    ['теа\u0301тр', 'театр'],
  ])('folds %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  test.each(['バスツアー', 'パン', '한글', 'йод', 'київ', '100%_"'])('keeps %s', text => {
    expect(normalizeSearchText(text)).toBe(text);
  });
});

describe('parseSearchQuery', () => {
  test('returns null for blank input', () => {
    expect(parseSearchQuery(' 　')).toBeNull();
  });

  test('splits words at spaces of any width', () => {
    expect(parseSearchQuery(' FETE  東京　公演 ').words).toEqual(['fete', '東京', '公演']);
  });

  test.each([
    ['＃ＬＩＶＥ', ['live']],
    ['#live #rock', ['live', 'rock']],
    ['#a#b', ['a', 'b']],
    ['encore #live', ['live']],
    ['#aurora lane', ['aurora lane']],
    ['#C# meetup', ['c# meetup']],
    ['F# minor', []],
  ])('finds in %s the tag terms %j', (input, expectedNames) => {
    expect(parseSearchQuery(input).tagTerms.map(term => term.name)).toEqual(expectedNames);
  });
});

describe('createTextMatcher', () => {
  test('accepts the words in any order', () => {
    expect(createTextMatcher('LANE aurora')('Aurora Lane')).toBe(true);
  });

  test('rejects a text that lacks one word', () => {
    expect(createTextMatcher('aurora street')('Aurora Lane')).toBe(false);
  });
});
