import { createTestContext } from '../../../test/support/createTestContext';
import { seedRate } from '../../../test/support/rates';
import { seedEvent } from '../../../test/support/seedData';
import { findLastRate } from './exchangeRateRepository';

const PAIR = { sourceCurrency: 'JPY', targetCurrency: 'GBP' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('findLastRate', () => {
  test('finds the rate that was saved last, at any event date', async () => {
    await seedRate(context, await seedEvent(context, { date: '2027-01-01' }));
    context.clock.setCurrentTime('2027-01-10T09:00');
    await seedRate(context, await seedEvent(context, { date: '2020-01-01' }), {
      targetMinor: 7000,
    });

    expect(await findLastRate(context.database, PAIR)).toEqual({
      ...PAIR,
      sourceMinor: 10000,
      targetMinor: 7000,
    });
  });

  test('reverses a rate of the opposite direction', async () => {
    await seedRate(context, await seedEvent(context));
    const reversedPair = { sourceCurrency: 'GBP', targetCurrency: 'JPY' };

    expect(await findLastRate(context.database, reversedPair)).toEqual({
      ...reversedPair,
      sourceMinor: 5280,
      targetMinor: 10000,
    });
  });

  test('ignores a rate with another target currency', async () => {
    await seedRate(context, await seedEvent(context), { targetCurrency: 'USD' });

    expect(await findLastRate(context.database, PAIR)).toBeNull();
  });
});
