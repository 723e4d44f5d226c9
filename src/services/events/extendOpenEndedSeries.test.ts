import { buildRule } from '../../../test/builders/events';
import { createSeriesFixture } from '../../../test/support/seriesFixture';
import { extendOpenEndedSeries } from './extendOpenEndedSeries';

let series;

beforeEach(async () => {
  series = await createSeriesFixture({
    list: 'went',
    date: '2027-01-09',
    recurrence: buildRule({ freq: 'monthly' }),
  });
});

test('reaches 12 months ahead again after 14 months', async () => {
  await series.relaunchApp('2028-03-09');

  const dates = await series.readField('date');
  expect([dates.length, dates.at(-1)]).toEqual([27, '2029-03-09']);
});

test('puts an occurrence in Want although its date has passed', async () => {
  await series.relaunchApp('2028-03-09');

  expect((await series.readOccurrence('2028-02-09')).list).toBe('want');
});

test('generates nothing on a second run', async () => {
  await series.relaunchApp('2028-03-09');

  expect(await extendOpenEndedSeries(series.context)).toBe(0);
});

test('does not regenerate a deleted last occurrence', async () => {
  await series.deleteOccurrence('2028-01-09', 'thisOne');

  await series.relaunchApp('2027-02-09');

  expect((await series.readField('date')).slice(-2)).toEqual(['2027-12-09', '2028-02-09']);
});

test('continues after the first occurrence is deleted', async () => {
  await series.deleteOccurrence('2027-01-09', 'thisOne');

  await series.relaunchApp('2027-02-09');

  expect((await series.readOccurrence('2028-02-09')).title).toBe('Choir');
});

test.each([
  ['allFuture', 'Concert'],
  ['thisOne', 'Choir'],
])('after a %s retitling, generates the title %s', async (scope, expectedTitle) => {
  await series.editOccurrence('2028-01-09', scope, { title: 'Concert' });

  await series.relaunchApp('2027-02-09');

  expect((await series.readOccurrence('2028-02-09')).title).toBe(expectedTitle);
});
