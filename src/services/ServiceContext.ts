import { Mutex } from 'async-mutex';

import { createDatabase, type RootDatabase } from '../database/createDatabase';
import { getSettings } from '../database/repositories/settingsRepository';
import type { Database } from '../database/schema';
import { ChangeTracker } from '../database/statementTracking';
import { getServerUrl } from '../domain/settings/settings';
import type { AddressSearch } from '../interfaces/AddressSearch';
import type { AppDependencies } from '../interfaces/AppDependencies';
import type { RoutePlanner } from '../interfaces/RoutePlanner';
import { ReminderState } from './reminder/ReminderState';

/** The injected dependencies, and the objects that the app builds from them once. */
export interface ServiceContext extends AppDependencies {
  database: Database;
  replaceDatabaseFile: RootDatabase['replaceFile'];
  interceptStatements: RootDatabase['interceptStatements'];
  changeTracker: ChangeTracker;
  /**
   * Held by each operation that needs rows and photo files to agree: save, delete, backup, restore
   * and the removal of unreferenced files. It is not reentrant.
   */
  storageMutex: Mutex;
  reminderState: ReminderState;
  addressSearch: AddressSearch;
  routePlanner: RoutePlanner;
}

/** The part of the context that an operation on rows and photo files needs. */
export type StorageContext = Pick<
  ServiceContext,
  'database' | 'fileStorage' | 'storageMutex' | 'clock' | 'reportError'
>;

export function createServiceContext(dependencies: AppDependencies): ServiceContext {
  const changeTracker = new ChangeTracker();
  const database = createDatabase(dependencies.sqlDriver, sql =>
    changeTracker.recordStatement(sql),
  );
  return {
    ...dependencies,
    database,
    replaceDatabaseFile: database.replaceFile,
    interceptStatements: database.interceptStatements,
    changeTracker,
    storageMutex: new Mutex(),
    reminderState: new ReminderState(),
    addressSearch: dependencies.createAddressSearch(async () =>
      getServerUrl(await getSettings(database), 'addressServerUrl'),
    ),
    routePlanner: dependencies.createRoutePlanner(async () =>
      getServerUrl(await getSettings(database), 'routeServerUrl'),
    ),
  };
}
