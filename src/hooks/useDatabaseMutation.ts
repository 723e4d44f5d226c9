import { useMutation, type UseMutationOptions } from '@tanstack/react-query';

import { useServiceContext } from '../context/ServiceProvider';
import type { ServiceContext } from '../services/ServiceContext';
import { usePublishDataChange } from './usePublishDataChange';

type DatabaseMutationOptions<Result, Variables, Snapshot> = Omit<
  UseMutationOptions<Result, Error, Variables, Snapshot>,
  'mutationFn' | 'onSettled'
>;

/**
 * Changes stored data. The change is published after a failure too, which replaces an optimistic
 * update with the stored state.
 */
export function useDatabaseMutation<Result, Variables = void, Snapshot = unknown>(
  changeData: (context: ServiceContext, variables: Variables) => Promise<Result>,
  options?: DatabaseMutationOptions<Result, Variables, Snapshot>,
) {
  const context = useServiceContext();
  const publishDataChange = usePublishDataChange();
  return useMutation({
    ...options,
    mutationFn: (variables: Variables) => changeData(context, variables),
    onSettled: publishDataChange,
  });
}
