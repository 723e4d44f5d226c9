import { buildExchangeRate } from '../../../test/builders/rates';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedRate } from '../../../test/support/rates';
import { editEvent, readAllEvents, readEvent, seedEvent } from '../../../test/support/seedData';
import { createTuesdayFixture } from '../../../test/support/seriesFixture';
import { copyEvents } from '../schedule/copyEvents';
import { removeExchangeRate } from './exchangeRates';

describe('a rate of a single event', () => {
  let context;
  let eventId;

  beforeEach(async () => {
    context = await createTestContext();
    eventId = await seedEvent(context);
    await seedRate(context, eventId);
  });

  async function readRates() {
    return (await readEvent(context, eventId)).exchangeRates;
  }

  test('is stored as its two amounts with their currencies', async () => {
    expect(await readRates()).toEqual([buildExchangeRate()]);
  });

  test('is kept by an Editor save', async () => {
    await editEvent(context, eventId, { title: 'Autumn Fest' });

    expect(await readRates()).toEqual([buildExchangeRate()]);
  });

  test('is removed without the rate of another currency', async () => {
    await seedRate(context, eventId, { sourceCurrency: 'EUR' });

    await removeExchangeRate(context, { eventId, sourceCurrency: 'JPY' });

    expect(await readRates()).toMatchObject([{ sourceCurrency: 'EUR' }]);
  });

  test('is not copied', async () => {
    const dates = { sourceDate: '2027-01-09', targetDate: '2027-03-13' };

    await copyEvents(context, { ...dates, eventIds: [eventId], list: 'want' });

    const [, copy] = await readAllEvents(context);
    expect(copy.exchangeRates).toEqual([]);
  });
});

describe('a rate of an occurrence', () => {
  let series;

  beforeEach(async () => {
    series = await createTuesdayFixture();
    await seedRate(series.context, (await series.readOccurrence('2027-02-23')).id);
  });

  test('keeps the occurrence when the series is shortened', async () => {
    await series.changeRule('2027-02-02', { until: '2027-02-09' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-09', '02-23']);
  });

  test('does not propagate with an All future edit', async () => {
    await series.editOccurrence('2027-02-23', 'allFuture', { title: 'Gospel choir' });

    const rateCounts = (await series.readField('exchangeRates')).map(rates => rates.length);
    expect(rateCounts).toEqual([0, 0, 0, 1, 0]);
  });
});
