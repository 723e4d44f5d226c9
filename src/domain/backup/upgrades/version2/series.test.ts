import { upgradeSeries } from './series';

test.each([
  ['a missing table', { events: [] }],
  ['a row that is not an object', { recurrences: [null], events: [] }],
  ['an invalid rule', { recurrences: [{ freq: 'daily' }], events: [] }],
  ['an invalid occurrence', { recurrences: [], events: [{ recurrenceId: 7 }] }],
])('leaves %s for validation to report', (_fault, document) => {
  expect(upgradeSeries(document)).toMatchObject(document);
});
