import { moveEvents } from '../../src/services/events/moveEvents';
import { deleteSelection } from '../../src/services/selection/deleteSelection';
import {
  addSelectionTag,
  setSelectionGenre,
  undoSelectionEdit,
} from '../../src/services/selection/editSelection';
import { buildRule } from '../builders/events';
import { launchContext } from '../support/createTestContext';
import { seedGenre } from '../support/genresAndTags';
import { seedEvent, stagePhoto } from '../support/seedData';
import { seedActivity, seedTrip } from '../support/trips';
import { FAULT_MODES } from './FaultInjector';
import { ATOMIC_OUTCOMES, runFaultTrials } from './faultTrials';

/** Selects an occurrence with a photo, and a trip with an activity. */
async function seedSelection(dependencies) {
  const context = await launchContext(dependencies);
  const occurrenceId = await seedEvent(context, {
    list: 'want',
    photos: [await stagePhoto(context)],
    recurrence: buildRule({ until: '2027-01-16' }),
  });
  const tripId = await seedTrip(context);
  await seedActivity(context, tripId);
  return { eventIds: [occurrenceId, tripId], genreId: await seedGenre(context, 'Rakugo') };
}

async function seedTagEdit(dependencies) {
  const { eventIds } = await seedSelection(dependencies);
  return addSelectionTag(await launchContext(dependencies), { eventIds, tagName: 'live' });
}

/** The commit is the last I/O call of each, so every fault rejects. */
const TRANSACTIONS = {
  moving: (context, { eventIds }) => moveEvents(context, { eventIds, list: 'went' }),
  'setting the genre of': setSelectionGenre,
  tagging: (context, { eventIds }) => addSelectionTag(context, { eventIds, tagName: 'live' }),
};

// Each test runs its operation once for each I/O call.
jest.setTimeout(180_000);

afterEach(() => jest.restoreAllMocks());

describe.each(FAULT_MODES)('with one %s at each I/O call', mode => {
  test.each(Object.entries(TRANSACTIONS))(
    '%s a selection is atomic',
    async (_name, runOperation) => {
      const outcomes = await runFaultTrials(mode, { arrangeState: seedSelection, runOperation });

      expect(outcomes).toEqual(ATOMIC_OUTCOMES);
    },
  );

  test('undoing an edit is atomic', async () => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedTagEdit,
      runOperation: undoSelectionEdit,
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });

  test.each([false, true])('deleting with keepsActivities %s is atomic', async keepsActivities => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: seedSelection,
      runOperation: (context, { eventIds }) =>
        deleteSelection(context, { eventIds, keepsActivities }),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  });
});
