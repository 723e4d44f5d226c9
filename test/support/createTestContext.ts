import type { AppDependencies } from '../../src/interfaces/AppDependencies';
import { cleanStorage } from '../../src/services/cleanStorage';
import { extendOpenEndedSeries } from '../../src/services/events/extendOpenEndedSeries';
import { openStorage } from '../../src/services/openStorage';
import { createServiceContext, type ServiceContext } from '../../src/services/ServiceContext';
import { createTestDependencies, type TestDependencies } from './createTestDependencies';

export type TestContext = ServiceContext & TestDependencies;

/** Starts the data layer as a launch does. Pass an earlier context to relaunch on its storage. */
export async function launchContext<Dependencies extends AppDependencies>(
  dependencies: Dependencies,
): Promise<ServiceContext & Dependencies> {
  const context = { ...dependencies, ...createServiceContext(dependencies) };
  await openStorage(context);
  await cleanStorage(context);
  await extendOpenEndedSeries(context);
  return context;
}

/** The data layer of a fresh install, on real SQLite and a temporary directory. */
export function createTestContext<Overrides extends Partial<AppDependencies> = object>(
  overrides?: Overrides,
) {
  return launchContext(createTestDependencies(overrides));
}
