import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import type { AppDependencies } from '../interfaces/AppDependencies';
import { createServiceContext, type ServiceContext } from '../services/ServiceContext';
import { createQueryClient } from './createQueryClient';

export interface ServiceProviderProps {
  /** Read once, on mount. */
  dependencies: AppDependencies;
  children: ReactNode;
}

const Context = createContext<ServiceContext | null>(null);

/** Supplies the service context and the query cache to hooks. */
export function ServiceProvider({ dependencies, children }: ServiceProviderProps) {
  const [serviceContext] = useState(() => createServiceContext(dependencies));
  const [queryClient] = useState(() => createQueryClient(dependencies.reportError));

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
