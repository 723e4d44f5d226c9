import { buildChecklistItem } from '../../../test/support/checklists';
import { copyChecklistItems } from './copyChecklistItems';

function copyItem(overrides, sourceDate, targetDate) {
  const checklistItems = [buildChecklistItem(overrides)];
  return copyChecklistItems({ date: sourceDate, checklistItems }, targetDate)[0];
}

test('shifts dueDate with the event and keeps dueTime', () => {
  const copy = copyItem({ dueDate: '2027-01-10', dueTime: '23:00' }, '2027-01-30', '2027-03-01');

  expect(copy).toMatchObject({ dueDate: '2027-02-09', dueTime: '23:00' });
});

test('keeps a null dueDate', () => {
  expect(copyItem({ dueDate: null }, '2027-01-30', '2027-03-01').dueDate).toBeNull();
});

test.each([
  ['from', null, '2027-03-01'],
  ['to', '2027-01-30', null],
  ['within', null, null],
])('a copy %s Someday drops dueDate and dueTime', (_direction, sourceDate, targetDate) => {
  const copy = copyItem({ dueDate: '2027-01-10', dueTime: '23:00' }, sourceDate, targetDate);

  expect(copy).toMatchObject({ dueDate: null, dueTime: null });
});

test.each([
  ['2027-01-10', '1900-01-01'],
  ['2027-02-10', '2199-12-31'],
])('clamps the shifted dueDate %s to %s', (dueDate, limitDate) => {
  expect(copyItem({ dueDate }, '2027-01-30', limitDate).dueDate).toBe(limitDate);
});
