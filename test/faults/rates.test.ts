import { payAsBudgeted } from '../../src/services/costs/budgetItems';
import { removeExchangeRate } from '../../src/services/costs/exchangeRates';
import { deleteEvent } from '../../src/services/events/deleteEvent';
import { buildBudgetItem } from '../builders/events';
import { launchContext } from '../support/createTestContext';
import { seedRate } from '../support/rates';
import { seedActivity, seedTrip } from '../support/trips';
import { FAULT_MODES } from './FaultInjector';
import { ATOMIC_OUTCOMES, runFaultTrials } from './faultTrials';

async function seedTripWithRate(dependencies) {
  const context = await launchContext(dependencies);
  const tripId = await seedTrip(context, { budgetItems: [buildBudgetItem()] });
  await seedActivity(context, tripId, { budgetItems: [buildBudgetItem()] });
  await seedRate(context, tripId);
  return tripId;
}

const OPERATIONS = {
  'changing a rate': (context, eventId) => seedRate(context, eventId, { targetMinor: 5000 }),
  'removing a rate': (context, eventId) =>
    removeExchangeRate(context, { eventId, sourceCurrency: 'JPY' }),
  'copying the rate of a deleted trip': (context, eventId) =>
    deleteEvent(context, { eventId, keepsActivities: true }),
};

jest.setTimeout(180_000);

afterEach(() => jest.restoreAllMocks());

describe.each(Object.entries(OPERATIONS))('%s', (_name, runOperation) => {
  test.each(FAULT_MODES)('is atomic with one %s at each I/O call', async mode => {
    const outcomes = await runFaultTrials(mode, { arrangeState: seedTripWithRate, runOperation });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });
});

test.each(FAULT_MODES)('paying a whole trip changes nothing after one %s', async mode => {
  const outcomes = await runFaultTrials(mode, {
    arrangeState: seedTripWithRate,
    runOperation: payAsBudgeted,
  });

  expect(outcomes).toEqual(ATOMIC_OUTCOMES);
});
