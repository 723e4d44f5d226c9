import { assignColumn, matchColumns } from './columns';

function matchNames(...names: string[]) {
  return matchColumns(names.map((name, index) => ({ name, index })));
}

test.each([
  ['TITLE', 'title'],
  ['Event name', 'title'],
  ['イベント名', 'title'],
  ['When', 'date'],
  ['Ｄａｔｅ', 'date'],
  ['end_date', 'endDate'],
  ['会場', 'destination'],
  ['Price (EUR)', 'actual'],
  ['金額（円）', 'actual'],
  ['ﾒﾓ', 'notes'],
])('matches the column %s to %s', (name, expectedField) => {
  expect(matchNames(name)).toEqual({ [expectedField]: 0 });
});

test.each(['trip', '旅行', 'Card', 'constructor', ''])('does not match the column "%s"', name => {
  expect(matchNames(name)).toEqual({});
});

test('gives a field to the column with the most specific name', () => {
  expect(matchNames('Artist', 'Title', 'Name')).toEqual({ title: 1 });
});

test('moves a field to the assigned column', () => {
  expect(assignColumn({ title: 0, notes: 1, date: 2 }, 1, 'title')).toEqual({ title: 1, date: 2 });
});

test('leaves out a column that is assigned null', () => {
  expect(assignColumn({ title: 0, notes: 1 }, 1, null)).toEqual({ title: 0 });
});
