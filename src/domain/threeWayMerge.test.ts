import { mergeLists } from './threeWayMerge';

function mergeLetters({ target, before, after }) {
  return mergeLists([...target], { before: [...before], after: [...after] }, String).join('');
}

test.each([
  ['repeats an addition', { target: 'a', before: 'a', after: 'ab' }, 'ab'],
  ['repeats a removal', { target: 'ab', before: 'ab', after: 'b' }, 'b'],
  ['repeats a reordering', { target: 'ab', before: 'ab', after: 'ba' }, 'ba'],
  ['keeps an item that only the target has', { target: 'ax', before: 'a', after: 'b' }, 'bx'],
  ['restores no item that the target removed', { target: 'b', before: 'ab', after: 'abc' }, 'bc'],
  ['adds no item that the target has', { target: 'ab', before: 'a', after: 'ab' }, 'ab'],
  ['adds a second copy of an item', { target: 'ab', before: 'ab', after: 'aba' }, 'aba'],
  ["keeps the target's order without an edit", { target: 'ba', before: 'ab', after: 'ab' }, 'ba'],
])('%s', (_title, lists, expected) => {
  expect(mergeLetters(lists)).toBe(expected);
});
