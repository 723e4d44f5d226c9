import { useMutation, type UseMutationOptions } from '@tanstack/react-query';

import { useServiceContext } from '../context/ServiceProvider';
import type { ServiceContext } from '../services/ServiceContext';

export type Service<Variables, Result> = (
  context: ServiceContext,
  variables: Variables,
) => Promise<Result>;

export type ServiceMutationOptions<Variables, Result> = Omit<
  UseMutationOptions<Result, Error, Variables>,
  'mutationFn'
>;

/** Runs a service and refreshes no query. A change of stored data needs `useDatabaseMutation`. */
export function useServiceMutation<Result, Variables = void>(
  runService: Service<Variables, Result>,
  options?: ServiceMutationOptions<Variables, Result>,
) {
  const context = useServiceContext();
  return useMutation({
    ...options,
    mutationFn: (variables: Variables) => runService(context, variables),
  });
}
