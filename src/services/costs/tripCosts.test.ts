import { buildBudgetItem } from '../../../test/builders/events';
import { buildExchangeRate } from '../../../test/builders/rates';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedRate, seedTwoCurrencyTrip } from '../../../test/support/rates';
import { editEvent, readAllEvents, readEvent } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { calculateEventTotals } from '../../domain/budget/eventTotals';
import { deleteEvent } from '../events/deleteEvent';
import { moveEvents } from '../events/moveEvents';
import { payAsBudgeted, setActuals } from './budgetItems';

let context;
let tripId;

beforeEach(async () => {
  context = await createTestContext();
});

describe('the rates of an activity', () => {
  let poundActivityId;
  let yenActivityId;

  beforeEach(async () => {
    ({ tripId, poundActivityId, yenActivityId } = await seedTwoCurrencyTrip(context));
    await seedRate(context, tripId);
  });

  async function readRates(eventId) {
    return (await readEvent(context, eventId)).exchangeRates;
  }

  async function readTotals(eventId) {
    return calculateEventTotals(await readEvent(context, eventId));
  }

  test('are those of its trip', async () => {
    expect(await readTotals(yenActivityId)).toMatchObject([
      { currency: 'GBP', actualMinor: 89047 },
    ]);
  });

  test('are not copied while it stays in the trip', async () => {
    await editEvent(context, yenActivityId, { title: 'Kaiseki' });

    expect(await readRates(yenActivityId)).toEqual([]);
  });

  test('are copied for Part of: None', async () => {
    await editEvent(context, yenActivityId, { tripId: null });

    expect(await readRates(yenActivityId)).toEqual([buildExchangeRate()]);
  });

  test('are copied when it moves to another trip', async () => {
    await editEvent(context, yenActivityId, { tripId: await seedTrip(context) });

    expect(await readRates(yenActivityId)).toEqual([buildExchangeRate()]);
  });

  test('are copied when its trip is deleted', async () => {
    await deleteEvent(context, { eventId: tripId, keepsActivities: true });

    expect(await readRates(yenActivityId)).toEqual([buildExchangeRate()]);
  });

  test('are not copied for a currency in which it has no item', async () => {
    await editEvent(context, poundActivityId, { tripId: null });

    expect(await readRates(poundActivityId)).toEqual([]);
  });

  test('are those of its new trip after a move', async () => {
    const otherTripId = await seedTrip(context);
    await seedRate(context, otherTripId, { targetMinor: 10000 });

    await editEvent(context, yenActivityId, { tripId: otherTripId });

    expect(await readTotals(yenActivityId)).toMatchObject([
      { currency: 'GBP', actualMinor: 168650 },
    ]);
  });
});

describe('Paid as budgeted on a trip', () => {
  beforeEach(async () => {
    tripId = await seedTrip(context, { budgetItems: [buildBudgetItem({ budgetMinor: 80000 })] });
    await seedActivity(context, tripId, { budgetItems: [buildBudgetItem({ budgetMinor: 9000 })] });
  });

  function seedUnbudgetedActivity() {
    const budgetItems = [buildBudgetItem({ budgetMinor: 0, actualMinor: 650 })];
    return seedActivity(context, tripId, { budgetItems });
  }

  async function readActuals() {
    const items = (await readAllEvents(context)).flatMap(event => event.budgetItems);
    return items.map(item => item.actualMinor);
  }

  function moveTripToWent() {
    return moveEvents(context, { eventIds: [tripId], list: 'went' });
  }

  test('is offered when only an activity has an unpaid budget', async () => {
    await editEvent(context, tripId, { budgetItems: [] });

    expect(await moveTripToWent()).toMatchObject({ isPayableAsBudgeted: true });
  });

  test('is not offered when an activity has an actual without a budget', async () => {
    await seedUnbudgetedActivity();

    expect(await moveTripToWent()).toMatchObject({ isPayableAsBudgeted: false });
  });

  test('pays the items of the trip and of its activities', async () => {
    await payAsBudgeted(context, tripId);

    expect(await readActuals()).toEqual([80000, 9000]);
  });

  test('changes nothing when an activity has an actual without a budget', async () => {
    await seedUnbudgetedActivity();

    await payAsBudgeted(context, tripId);

    expect(await readActuals()).toEqual([null, null, 650]);
  });

  test('is undone in the activities too', async () => {
    const unpaidItems = await payAsBudgeted(context, tripId);

    await setActuals(context, { eventId: tripId, actuals: unpaidItems });

    expect(await readActuals()).toEqual([null, null]);
  });
});
