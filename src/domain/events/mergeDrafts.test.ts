import { buildBudgetItem, buildEventDraft } from '../../../test/builders/events';
import { mergeDrafts } from './mergeDrafts';

const ticket = buildBudgetItem({ category: 'ticket' });
const train = buildBudgetItem({ category: 'transport' });
const before = buildEventDraft({ date: '2027-01-09', budgetItems: [ticket, train] });

function mergeChanges(savedChanges, formChanges) {
  return mergeDrafts(
    { ...before, ...savedChanges },
    { before, after: { ...before, ...formChanges } },
  );
}

test('prefers the form where both changed a field', () => {
  expect(mergeChanges({ title: 'Saved' }, { title: 'Typed' }).title).toBe('Typed');
});

test('keeps the changes to different budget items', () => {
  const draft = mergeChanges(
    { budgetItems: [{ ...ticket, actualMinor: 8500 }, train] },
    { budgetItems: [ticket, { ...train, actualMinor: 600 }] },
  );

  expect(draft.budgetItems.map(item => item.actualMinor)).toEqual([8500, 600]);
});

test('does not combine an edited date with a saved end date', () => {
  const draft = mergeChanges({ endDate: '2027-01-10' }, { date: '2027-02-01' });

  expect(draft).toMatchObject({ date: '2027-02-01', endDate: null });
});

test('does not combine a removed date with a saved start time', () => {
  const draft = mergeChanges({ startTime: '19:00' }, { list: 'want', date: null });

  expect(draft).toMatchObject({ list: 'want', date: null, startTime: null });
});

test('does not combine an edited start time with a saved null date', () => {
  const draft = mergeChanges({ list: 'want', date: null }, { startTime: '19:00' });

  expect(draft).toMatchObject({ date: '2027-01-09', startTime: '19:00' });
});
