import { buildRule } from '../../../test/builders/events';
import { countTransactions } from '../../../test/support/queryInspection';
import { seedEvent } from '../../../test/support/seedData';
import { createSeriesFixture } from '../../../test/support/seriesFixture';
import * as changeSetRepository from '../../database/repositories/changeSetRepository';
import { getSettings, updateSettings } from '../../database/repositories/settingsRepository';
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

  expect(await extendOpenEndedSeries(series.context)).toMatchObject({ createdEventCount: 0 });
});

test.each([null, '2027-01-20'])('keeps a firstUnbackedChangeDate of %s', async expectedDate => {
  const { database, clock } = series.context;
  await updateSettings(database, { firstUnbackedChangeDate: expectedDate });
  clock.setCurrentTime('2027-02-09T09:00');

  const { createdEventCount } = await extendOpenEndedSeries(series.context);

  expect(createdEventCount).toBe(1);
  expect((await getSettings(database)).firstUnbackedChangeDate).toBe(expectedDate);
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

describe('with two series that are due', () => {
  beforeEach(async () => {
    await seedEvent(series.context, { recurrence: buildRule({ freq: 'monthly' }) });
    series.context.clock.setCurrentTime('2027-02-09T09:00');
  });

  test('uses one transaction for each', async () => {
    const { context } = series;

    const transactionCount = await countTransactions(context.sqlDriver, () =>
      extendOpenEndedSeries(context),
    );

    expect(transactionCount).toBe(2);
  });

  test('reports the failure of one and extends the other', async () => {
    const error = new Error('disk full');
    jest.spyOn(changeSetRepository, 'applyChangeSet').mockRejectedValueOnce(error);
    const reportError = jest.fn();

    const { createdEventCount } = await extendOpenEndedSeries({ ...series.context, reportError });

    expect(createdEventCount).toBe(1);
    expect(reportError).toHaveBeenCalledWith(error);
  });
});

describe('when the next date of a series is 2028-02-09', () => {
  test.each([
    ['2030-02-09', { createdEventCount: 37, overdueSeriesCount: 0 }],
    ['2030-02-10', { createdEventCount: 0, overdueSeriesCount: 1 }],
    ['2099-01-09', { createdEventCount: 0, overdueSeriesCount: 1 }],
  ])('catches up at most 24 months on %s', async (today, expectedResult) => {
    series.context.clock.setCurrentTime(`${today}T09:00`);

    expect(await extendOpenEndedSeries(series.context)).toEqual(expectedResult);
  });

  test('catches up further with includesOverdueSeries', async () => {
    series.context.clock.setCurrentTime('2030-02-10T09:00');

    const result = await extendOpenEndedSeries(series.context, { includesOverdueSeries: true });

    expect(result).toEqual({ createdEventCount: 37, overdueSeriesCount: 0 });
  });
});
