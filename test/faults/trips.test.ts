import { deleteEvent } from '../../src/services/events/deleteEvent';
import { addActivities } from '../../src/services/trips/addActivities';
import { launchContext } from '../support/createTestContext';
import { editEvent, seedEvent, stagePhoto } from '../support/seedData';
import { seedActivity, seedTrip } from '../support/trips';
import { FAULT_MODES } from './FaultInjector';
import { ATOMIC_OUTCOMES, runFaultTrials } from './faultTrials';

async function arrangeState(dependencies) {
  const context = await launchContext(dependencies);
  const tripId = await seedTrip(context);
  await seedActivity(context, tripId, { photos: [await stagePhoto(context)] });
  return { tripId, eventIds: [await seedEvent(context, { date: '2027-04-03' })] };
}

// Each test runs its operation once for each I/O call.
jest.setTimeout(180_000);

afterEach(() => jest.restoreAllMocks());

describe.each(FAULT_MODES)('with one %s at each I/O call', mode => {
  test('adding existing events to a trip is atomic', async () => {
    const outcomes = await runFaultTrials(mode, { arrangeState, runOperation: addActivities });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('moving the dates of a trip is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState,
      runOperation: (context, { tripId }) =>
        editEvent(context, tripId, { date: '2027-05-02', endDate: '2027-05-06' }),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('deleting a trip with its activities is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState,
      runOperation: (context, { tripId }) => deleteEvent(context, { eventId: tripId }),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });
});
