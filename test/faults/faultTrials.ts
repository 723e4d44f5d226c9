import { isEqual, range } from 'es-toolkit';
import uuid from 'react-native-uuid';

import { deleteRecoveredFiles } from '../../src/services/recovery/recoveredFiles';
import { createServiceContext, type ServiceContext } from '../../src/services/ServiceContext';
import { launchContext } from '../support/createTestContext';
import { createTestDependencies, type TestDependencies } from '../support/createTestDependencies';
import { readStorageSnapshot } from '../support/storageSnapshot';
import { FaultInjector, type Fault } from './FaultInjector';

/** A fault before the commit is reported and changes nothing. A later one loses nothing. */
export const ATOMIC_OUTCOMES = {
  'rejected with the old state': expect.any(Array),
  'fulfilled with the new state': expect.any(Array),
};

export interface FaultScenario<Input> {
  /** Writes the old state to new storage, and resolves with the input of `runOperation`. */
  arrangeState: (dependencies: TestDependencies) => Promise<Input>;
  runOperation: (context: ServiceContext, input: Input) => Promise<unknown>;
  /** Runs on the storage before it is compared. The default is `launchWithoutSurplusFiles`. */
  relaunchApp?: (dependencies: TestDependencies) => Promise<unknown>;
}

/** Makes `createId` repeat one sequence, so that the rows of two trials can be compared. */
function restartIdSequence(): void {
  let idCount = 0;
  jest
    .spyOn(uuid, 'v4')
    .mockImplementation(() => `ffffffff-0000-4000-8000-${String(idCount++).padStart(12, '0')}`);
}

/** A fault can leave a file without a row, which the launch moves to the recovery directory. */
async function launchWithoutSurplusFiles(dependencies: TestDependencies): Promise<void> {
  await deleteRecoveredFiles(await launchContext(dependencies));
}

async function runTrial<Input>(scenario: FaultScenario<Input>, fault: Fault | null) {
  const { arrangeState, runOperation, relaunchApp = launchWithoutSurplusFiles } = scenario;
  restartIdSequence();
  const dependencies = createTestDependencies();
  const input = await arrangeState(dependencies);

  const injector = new FaultInjector(fault);
  const context = createServiceContext(injector.wrapDependencies(dependencies));
  const [{ status }] = await Promise.allSettled([runOperation(context, input)]);

  // As after a process exit, SQLite rolls back a transaction that is still open.
  await dependencies.sqlDriver.close();
  await relaunchApp(dependencies);
  const snapshot = await readStorageSnapshot(dependencies);
  await dependencies.sqlDriver.close();
  return { status, snapshot, callCount: injector.callCount };
}

/**
 * Runs the operation once for each of its I/O calls, with a fault at that call, and last without a
 * fault. Resolves with the trial indexes of each outcome, such as `rejected with the old state`.
 */
export async function runFaultTrials<Input>(
  mode: Fault['mode'],
  scenario: FaultScenario<Input>,
): Promise<Record<string, number[]>> {
  const skippedTrial = await runTrial({ ...scenario, runOperation: () => Promise.resolve() }, null);
  const completeTrial = await runTrial(scenario, null);
  const knownStates = Object.entries({ old: skippedTrial.snapshot, new: completeTrial.snapshot });

  const trials = [];
  for (const callIndex of range(completeTrial.callCount)) {
    trials.push(await runTrial(scenario, { mode, callIndex }));
  }

  const trialIndexesByOutcome: Record<string, number[]> = {};
  [...trials, completeTrial].forEach(({ status, snapshot }, trialIndex) => {
    const [state] = knownStates.find(([, known]) => isEqual(known, snapshot)) ?? ['mixed'];
    (trialIndexesByOutcome[`${status} with the ${state} state`] ??= []).push(trialIndex);
  });
  return trialIndexesByOutcome;
}
