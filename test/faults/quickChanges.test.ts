import {
  addBudgetItem,
  editBudgetItem,
  payAsBudgeted,
  setActuals,
} from '../../src/services/costs/budgetItems';
import { moveEvents } from '../../src/services/events/moveEvents';
import { rescheduleEvent } from '../../src/services/events/rescheduleEvent';
import { addPhotos } from '../../src/services/photos/addPhotos';
import { buildBudgetItem, buildRule } from '../builders/events';
import { NodeFileStorage } from '../fakes/NodeFileStorage';
import { launchContext } from '../support/createTestContext';
import { readEvent, seedEvent, stagePhoto } from '../support/seedData';
import { FAULT_MODES } from './FaultInjector';
import { ATOMIC_OUTCOMES, runFaultTrials } from './faultTrials';

async function seedSeries(dependencies) {
  const context = await launchContext(dependencies);
  const eventId = await seedEvent(context, {
    photos: [await stagePhoto(context)],
    budgetItems: [buildBudgetItem()],
    recurrence: buildRule({ until: '2027-01-16' }),
  });
  const [item] = (await readEvent(context, eventId)).budgetItems;
  return { eventId, item };
}

/** `addPhotos` reports a failed import in its result. */
async function addPhotoOrReject(context, { eventId }) {
  const sourceUris = ['fake://library/1.jpg'];
  const { failedCount } = await addPhotos(context, { eventId, sourceUris, capacity: 19 });
  if (failedCount > 0) {
    throw new Error(`failedCount is ${failedCount}`);
  }
}

/** The commit is the last I/O call of each, so every fault rejects. */
const TRANSACTIONS = {
  'recording a payment': (context, { eventId, item }) =>
    setActuals(context, { eventId, actuals: [{ id: item.id, actualMinor: 8500 }] }),
  'editing an item for All future': (context, { eventId, item }) => {
    const edit = { before: item, after: { ...item, budgetMinor: 9000 } };
    return editBudgetItem(context, { eventId, edit, scope: 'allFuture' });
  },
  'paying as budgeted': (context, { eventId }) => payAsBudgeted(context, eventId),
  'moving to the other list': (context, { eventId }) =>
    moveEvents(context, { eventIds: [eventId], list: 'want' }),
};

// Each test runs its operation once for each I/O call.
jest.setTimeout(180_000);

afterEach(() => jest.restoreAllMocks());

describe.each(FAULT_MODES)('with one %s at each I/O call', mode => {
  test.each(Object.entries(TRANSACTIONS))('%s is atomic', async (_name, runOperation) => {
    const outcomes = await runFaultTrials(mode, { arrangeState: seedSeries, runOperation });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('setting a new date is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedSeries,
      runOperation: (context, { eventId }) =>
        rescheduleEvent(context, { eventId, date: '2027-02-01' }),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('adding a cost is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedSeries,
      runOperation: (context, { eventId }) =>
        addBudgetItem(context, { eventId, item: buildBudgetItem({ actualMinor: 650 }) }),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test('adding a photo is atomic', async () => {
    // A fake thumbnail contains its source URI, which must not name the trial's own directory.
    jest.spyOn(NodeFileStorage.prototype, 'getFileUri').mockReturnValue('fake://resized.jpg');

    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedSeries,
      runOperation: addPhotoOrReject,
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });
});
