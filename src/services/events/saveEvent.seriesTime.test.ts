import { createSeriesFixture } from '../../../test/support/seriesFixture';

// The series is weekly at 19:00, from 2027-03-01 to 03-29.
let series;

beforeEach(async () => {
  series = await createSeriesFixture({ endTime: '21:00' });
});

test('All future applies an endTime to this and later occurrences', async () => {
  await series.editOccurrence('2027-03-15', 'allFuture', { endTime: '01:00' });

  expect(await series.readField('endTime')).toEqual(['21:00', '21:00', '01:00', '01:00', '01:00']);
});

test.each([
  {
    title: 'keeps an own startTime when only endTime changes',
    ownTimes: { startTime: '18:00', endTime: '21:00' },
    changes: { endTime: '21:30' },
    expectedTimes: { startTime: '18:00', endTime: '21:30' },
  },
  {
    title: 'gives no endTime to an occurrence without a startTime',
    ownTimes: { startTime: null, endTime: null },
    changes: { endTime: '21:30' },
    expectedTimes: { startTime: null, endTime: null },
  },
  {
    title: 'keeps an own endTime when the new one is before the own startTime',
    ownTimes: { startTime: '22:00', endTime: '23:00' },
    changes: { endTime: '21:30' },
    expectedTimes: { startTime: '22:00', endTime: '23:00' },
  },
  {
    title: 'removes an own endTime that is before the new startTime',
    ownTimes: { startTime: '19:00', endTime: '19:30' },
    changes: { startTime: '20:00' },
    expectedTimes: { startTime: '20:00', endTime: null },
  },
])('All future $title', async ({ ownTimes, changes, expectedTimes }) => {
  await series.editOccurrence('2027-03-22', 'thisOne', ownTimes);

  await series.editOccurrence('2027-03-15', 'allFuture', changes);

  expect(await series.readOccurrence('2027-03-22')).toMatchObject(expectedTimes);
});
