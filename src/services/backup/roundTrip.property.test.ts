import { noop } from 'es-toolkit';
import fc from 'fast-check';

import { userInputArbitrary } from '../../../test/support/arbitraries';
import { restoreArchive, seedEveryTable } from '../../../test/support/backupArchives';
import { createTestContext } from '../../../test/support/createTestContext';
import { readRestorableData } from '../../../test/support/storageSnapshot';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { USER_ACTIONS } from '../../../test/support/userActions';
import { createVersion1Driver } from '../../../test/support/version1Database';
import { cleanStorage } from '../cleanStorage';
import { extendOpenEndedSeries } from '../events/extendOpenEndedSeries';
import { createBackup } from './createBackup';

// A backup validates no row, so these tests show that a restore accepts whatever the app stores.

jest.setTimeout(300_000);

const RUN_PARAMETERS = { seed: 20270109, numRuns: 15, endOnFailure: true };
const ACTION_NAMES = Object.keys(USER_ACTIONS);

const stepsArbitrary = fc.array(
  fc.record({
    actionName: fc.constantFrom(...ACTION_NAMES),
    input: userInputArbitrary,
    rowIndexes: fc.tuple(fc.nat(100), fc.nat(100)),
  }),
  { maxLength: 60, size: 'max' },
);

async function createSeededContext() {
  const context = await createTestContext();
  await seedEveryTable(context);
  await seedActivity(context, await seedTrip(context));
  return context;
}

function createMigratedContext() {
  return createTestContext({ sqlDriver: createVersion1Driver() });
}

/** Resolves with the names of the actions that the app accepted. */
async function runSteps(context, steps) {
  const acceptedNames = [];
  for (const { actionName, input, rowIndexes } of steps) {
    const events = await context.sqlDriver.execute('SELECT * FROM event ORDER BY creationIndex');
    const tags = await context.sqlDriver.execute('SELECT * FROM tag ORDER BY nameKey');
    const [event, otherEvent] = rowIndexes.map(index => events[index % events.length]);
    const tag = tags[rowIndexes[0] % tags.length];
    try {
      await USER_ACTIONS[actionName](context, { ...input, event, otherEvent, tag });
      acceptedNames.push(actionName);
    } catch {
      // The data must also restore after an action that the app refuses.
    }
  }
  // A restore ends with the same maintenance as a launch.
  await cleanStorage(context);
  await extendOpenEndedSeries(context);
  return acceptedNames;
}

test.each([
  ['a new database', createSeededContext],
  ['a migrated version 1 database', createMigratedContext],
])(
  'whatever any actions store in %s restores on another device',
  async (_source, createContext) => {
    const acceptedNames = [];
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const source = await createContext();
      acceptedNames.push(...(await runSteps(source, steps)));
      const target = await createTestContext();

      await restoreArchive(target, (await createBackup(source, noop)).path);

      expect(await readRestorableData(target)).toEqual(await readRestorableData(source));
    });

    await fc.assert(property, RUN_PARAMETERS);
    expect(new Set(acceptedNames)).toEqual(new Set(ACTION_NAMES));
  },
);

test('a restore over the same data preserves every row and file', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const context = await createSeededContext();
    await runSteps(context, steps);
    const expectedData = await readRestorableData(context);

    await restoreArchive(context, (await createBackup(context, noop)).path);

    expect(await readRestorableData(context)).toEqual(expectedData);
  });

  await fc.assert(property, { ...RUN_PARAMETERS, numRuns: 5 });
});
