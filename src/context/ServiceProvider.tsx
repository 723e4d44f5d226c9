import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, useContext, type ReactNode } from 'react';

import type { AppDependencies } from '../interfaces/AppDependencies';
import { createServiceContext, type ServiceContext } from '../services/ServiceContext';
import { createQueryClient } from './createQueryClient';

export interface ServiceProviderProps {
  /** The same object in every render and every mount of one process. */
  dependencies: AppDependencies;
  children: ReactNode;
}

interface AppServices {
  serviceContext: ServiceContext;
  queryClient: QueryClient;
}

const Context = createContext<ServiceContext | null>(null);

const servicesByDependencies = new WeakMap<AppDependencies, AppServices>();

/**
 * Android remounts the app in the same process when the font size or the language changes. An
 * operation that is running then must keep its connection and mutexes, and refresh the new screens.
 */
function getAppServices(dependencies: AppDependencies): AppServices {
  const services = servicesByDependencies.get(dependencies) ?? {
    serviceContext: createServiceContext(dependencies),
    queryClient: createQueryClient(dependencies.reportError),
  };
  servicesByDependencies.set(dependencies, services);
  return services;
}

/** Supplies the service context and the query cache to hooks. */
export function ServiceProvider({ dependencies, children }: ServiceProviderProps) {
  const { serviceContext, queryClient } = getAppServices(dependencies);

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
