import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import type { AppDependencies } from '../interfaces/AppDependencies';
import { createServiceContext, type ServiceContext } from '../services/ServiceContext';

export interface ServiceProviderProps {
  /** Read once, on mount. */
  dependencies: AppDependencies;
  children: ReactNode;
}

const Context = createContext<ServiceContext | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The database is local and changes only through this app, which invalidates the queries.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Supplies the service context and the query cache to hooks. */
export function ServiceProvider({ dependencies, children }: ServiceProviderProps) {
  const [serviceContext] = useState(() => createServiceContext(dependencies));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <Context value={serviceContext}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </Context>
  );
}

export function useServiceContext(): ServiceContext {
  const serviceContext = useContext(Context);
  if (!serviceContext) {
    throw new Error('useServiceContext requires a ServiceProvider ancestor');
  }
  return serviceContext;
}

/** The device's views and features, for screens. Data is reached through `hooks/`. */
export function useDependencies(): AppDependencies {
  return useServiceContext();
}
