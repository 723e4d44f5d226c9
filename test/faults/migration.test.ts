import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createVersion1Driver } from '../support/version1Database';
import { FAULT_MODES } from './FaultInjector';
import { ATOMIC_OUTCOMES, runFaultTrials } from './faultTrials';

// Each test migrates once for each I/O call.
jest.setTimeout(180_000);

afterEach(() => jest.restoreAllMocks());

test.each(FAULT_MODES)(
  'migrating the version 1 database is atomic with one %s at each I/O call',
  async mode => {
    const outcomes = await runFaultTrials(mode, {
      arrangeState: async dependencies => {
        dependencies.sqlDriver = createVersion1Driver();
      },
      runOperation: ({ database }) => migrateDatabase(database),
      relaunchApp: ({ sqlDriver }) => sqlDriver.open(),
    });

    // The one call after the commit switches foreign keys on.
    expect(outcomes).toEqual({
      ...ATOMIC_OUTCOMES,
      'rejected with the new state': [expect.any(Number)],
    });
  },
);
