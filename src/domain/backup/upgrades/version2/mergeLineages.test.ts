import { mergeLineages } from './mergeLineages';

function buildRow(id, startDate, overrides = {}) {
  const rule = { freq: 'weekly', interval: 1, until: null };
  return {
    id,
    lineageId: 'lineage',
    ...rule,
    startDate,
    lastGeneratedDate: startDate,
    excludedDates: [],
    ...overrides,
  };
}

function buildEvent(recurrenceId, occurrenceDate) {
  return { id: `${recurrenceId} ${occurrenceDate}`, recurrenceId, occurrenceDate };
}

const tuesdays = buildRow('tuesdays', '2027-02-02', {
  until: '2027-02-08',
  excludedDates: ['2027-02-23'],
});
const thursdays = buildRow('thursdays', '2027-02-11', {
  until: '2027-03-02',
  excludedDates: ['2027-02-25'],
});

function mergeRows(rows, events = []) {
  return mergeLineages(rows, events).map(series => series.recurrence);
}

test.each([
  ['2027-02-08', 'thursdays'],
  ['2027-03-09', 'tuesdays'],
  [null, 'tuesdays'],
])('keeps the row that ends last when the first one has until %s', (until, expectedId) => {
  expect(mergeRows([{ ...tuesdays, until }, thursdays])).toMatchObject([{ id: expectedId }]);
});

test('keeps the excluded dates of every row', () => {
  const [{ excludedDates }] = mergeRows([tuesdays, thursdays]);

  expect(excludedDates.sort()).toEqual(['2027-02-23', '2027-02-25']);
});

test('merges no rows of different lineages', () => {
  expect(mergeRows([tuesdays, { ...thursdays, lineageId: 'other' }])).toHaveLength(2);
});

test('keeps a second open-ended row, which excludes the later dates of the first', () => {
  const rows = [buildRow('first', '2027-02-02'), buildRow('second', '2027-03-02')];

  expect(mergeRows(rows, [buildEvent('second', '2027-03-02')])).toMatchObject([
    { id: 'second', excludedDates: [] },
    { id: 'first', excludedDates: ['2027-03-02'] },
  ]);
});

test('links every event to the kept row and to the earliest event', () => {
  const events = [buildEvent('thursdays', '2027-02-11'), buildEvent('tuesdays', '2027-02-02')];

  const [{ eventLinks }] = mergeLineages([tuesdays, thursdays], events);

  expect(eventLinks).toMatchObject([
    { recurrenceId: 'thursdays', occurrenceDate: '2027-02-02', parentEventId: null },
    { recurrenceId: 'thursdays', occurrenceDate: '2027-02-11', parentEventId: events[1].id },
  ]);
});

test('gives no period to an event that was kept beside its replacement', () => {
  const events = [buildEvent('thursdays', '2027-02-16'), buildEvent('thursdays', '2027-02-18')];

  const [{ eventLinks }] = mergeLineages([tuesdays, thursdays], events);

  expect(eventLinks.map(link => link.occurrenceDate)).toEqual([null, '2027-02-18']);
});

test('gives a period to only one of two events with the same occurrenceDate', () => {
  const rows = [
    buildRow('first', '2027-02-02', { until: '2027-02-16' }),
    buildRow('second', '2027-02-16'),
  ];
  const events = [buildEvent('first', '2027-02-16'), buildEvent('second', '2027-02-16')];

  const [{ eventLinks }] = mergeLineages(rows, events);

  expect(eventLinks).toMatchObject([
    { id: 'second 2027-02-16', occurrenceDate: '2027-02-16' },
    { id: 'first 2027-02-16', occurrenceDate: null },
  ]);
});
