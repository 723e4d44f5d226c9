import { textSchema } from './validation';

test.each([
  ['a lone high surrogate', 'Fest \ud83c!', 'Fest \ufffd!'],
  ['a lone low surrogate', 'Fest\udf86', 'Fest\ufffd'],
  ['a reversed pair', '\udf86\ud83c', '\ufffd\ufffd'],
  ['a lone surrogate before a pair', '\ud83c🎆', '\ufffd🎆'],
])('textSchema replaces %s', (_description, text, expectedText) => {
  expect(textSchema.parse(text)).toBe(expectedText);
});

test('textSchema keeps surrogate pairs', () => {
  expect(textSchema.parse('🎆🎆𠮷')).toBe('🎆🎆𠮷');
});
