import { formatTagCell, parseTagCell } from './tagCell';

test.each([
  'live, free jazz',
  'live;free jazz;',
  'live、free jazz',
  'live\nfree jazz',
  '#live #free jazz',
])('splits %j into two tags', cell => {
  expect(parseTagCell(cell)).toEqual(['live', 'free jazz']);
});

test('quotes only the names that have a separator or a quote', () => {
  expect(formatTagCell(['C#', 'rock, pop', '12"'])).toBe('C#, "rock, pop", "12"""');
});

test('keeps a quoted name whole', () => {
  expect(parseTagCell('C#, "rock, pop", "12"""')).toEqual(['C#', 'rock, pop', '12"']);
});
