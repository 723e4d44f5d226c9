import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useServiceContext } from '../context/ServiceProvider';
import { DamagedDatabaseError, isDamageError } from '../database/damage';
import { NewerSchemaError } from '../database/migrateDatabase';
import { toLocalDate } from '../domain/dates';
import { EMPTY_FILTER } from '../domain/eventList/eventListing';
import { openStorage } from '../services/openStorage';
import type { ServiceContext } from '../services/ServiceContext';
import { createEventListing, createEventPagesOptions } from './eventList';
import { SETTINGS_QUERY_KEY } from './useDatabaseQuery';

export type StartupFailure = 'openFailure' | 'newerSchema' | 'damaged' | 'partlyDamaged';

export const STARTUP_QUERY_KEY = ['storageStartup'];

/** Keeps the first page cached until Home has mounted and observes it. */
const FIRST_PAGE_GC_TIME_MS = 2000;

async function loadLaunchData(context: ServiceContext, queryClient: QueryClient): Promise<null> {
  const settings = await openStorage(context);
  // No query precedes the writes of a migration, so they need no refresh.
  context.changeTracker.consumeScope();
  queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
  const today = toLocalDate(context.clock.getCurrentTime());
  const listing = createEventListing({ ...EMPTY_FILTER, list: settings.homeList }, settings, today);
  const firstPageOptions = {
    ...createEventPagesOptions(context, listing),
    gcTime: FIRST_PAGE_GC_TIME_MS,
  };
  await queryClient.infiniteQuery(firstPageOptions).catch((error: unknown) => {
    // After any other failure, Home reads the page again and has its own error state.
    if (isDamageError(error)) {
      throw new DamagedDatabaseError({ isOpen: true });
    }
  });
  // A query must not resolve with undefined.
  return null;
}

function toStartupFailure(error: Error): StartupFailure {
  if (error instanceof DamagedDatabaseError) {
    return error.isOpen ? 'partlyDamaged' : 'damaged';
  }
  return error instanceof NewerSchemaError ? 'newerSchema' : 'openFailure';
}

/**
 * Opens the database once, and caches the settings and Home's first page. Every other query and
 * task starts after this one, so that none delays the first cards on the only connection.
 */
export function useStorageStartup() {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { isSuccess, error, refetch } = useQuery({
    queryKey: STARTUP_QUERY_KEY,
    queryFn: () => loadLaunchData(context, queryClient),
  });
  return {
    isStarted: isSuccess,
    /** Null while the database opens. */
    failure: error && toStartupFailure(error),
    retryStartup: () => void refetch(),
    /** Starts the app after the failure `partlyDamaged`. */
    ignoreDamage: () => void queryClient.setQueryData(STARTUP_QUERY_KEY, null),
  };
}
