import { readFileSync } from 'node:fs';

import { SqlJsDriver } from '../fakes/SqlJsDriver';
import { restoreArchive } from './backupArchives';
import { createTestContext, type TestContext } from './createTestContext';

/** `fixtureDirectory` has the `database.sqlite` and the `backup.zip` of one release. */
export function createFixtureLoaders(fixtureDirectory: string) {
  function openFixtureDatabase(): Promise<TestContext> {
    const sqlDriver = new SqlJsDriver(readFileSync(`${fixtureDirectory}/database.sqlite`));
    return createTestContext({ sqlDriver });
  }

  async function restoreFixtureBackup(): Promise<TestContext> {
    const context = await createTestContext();
    await restoreArchive(context, `${fixtureDirectory}/backup.zip`);
    return context;
  }

  return { openFixtureDatabase, restoreFixtureBackup };
}
