import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { AbortError } from 'es-toolkit';

import type { ErrorReporter } from '../interfaces/ErrorReporter';

/** Every failed query and mutation is reported here, so their callers only show the failure. */
export function createQueryClient(reportError: ErrorReporter): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: error => reportError(error) }),
    mutationCache: new MutationCache({
      onError: error => {
        if (!(error instanceof AbortError)) {
          reportError(error);
        }
      },
    }),
    defaultOptions: {
      // The database is local and changes only through this app, which invalidates the queries.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
