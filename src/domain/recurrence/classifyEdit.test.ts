import { buildBudgetItem, buildEventDraft, buildRule } from '../../../test/builders/events';
import { getAvailableScopes } from './classifyEdit';

const rule = buildRule();
const item = buildBudgetItem();
const occurrence = {
  ...buildEventDraft({ recurrence: rule, budgetItems: [item] }),
  recurrenceId: 'series',
};

test.each([
  ['title', { title: 'Book club' }, ['thisOne', 'allFuture']],
  ['date', { date: '2027-01-10' }, ['thisOne', 'allFuture']],
  ['frequency', { recurrence: buildRule({ freq: 'monthly' }) }, ['allFuture']],
  ['interval', { recurrence: buildRule({ interval: 2 }) }, ['allFuture']],
  ['repeatBy', { recurrence: buildRule({ repeatBy: 'weekday' }) }, ['allFuture']],
  ['until', { recurrence: buildRule({ until: '2027-06-01' }) }, ['allFuture']],
  ['rule to none', { recurrence: null }, ['allFuture']],
  ['list', { list: 'want' }, []],
  ['actual', { budgetItems: [{ ...item, actualMinor: 500 }] }, []],
])('offers the scopes that apply to a change of %s', (_field, changes, expectedScopes) => {
  expect(getAvailableScopes(occurrence, { ...occurrence, ...changes })).toEqual(expectedScopes);
});
