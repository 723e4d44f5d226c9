import { createSeriesFixture } from '../../../test/support/seriesFixture';
import { getNearbyOccurrences, listOccurrences } from './occurrenceRepository';

test('reads at most two occurrences on each side, and counts all the others', async () => {
  const series = await createSeriesFixture();
  const occurrence = await series.readOccurrence('2027-03-22');

  expect(await getNearbyOccurrences(series.context.database, occurrence)).toMatchObject({
    events: [{ date: '2027-03-08' }, { date: '2027-03-15' }, { date: '2027-03-29' }],
    otherCount: 4,
  });
});

test('includes the occurrences from before a rule change', async () => {
  const series = await createSeriesFixture();
  await series.editOccurrence('2027-03-08', 'allFuture', { date: '2027-03-21' });
  const { recurrenceId } = await series.readOccurrence('2027-03-21');

  const events = await listOccurrences(series.context.database, recurrenceId);

  expect(events.map(event => event.date)).toEqual([
    '2027-03-01',
    '2027-03-21',
    '2027-03-28',
    '2027-04-04',
    '2027-04-11',
  ]);
});
