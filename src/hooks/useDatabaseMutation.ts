import { usePublishDataChange } from './usePublishDataChange';
import {
  useServiceMutation,
  type Service,
  type ServiceMutationOptions,
} from './useServiceMutation';

/**
 * Changes stored data. The change is published after a failure too, which replaces an optimistic
 * update with the stored state.
 */
export function useDatabaseMutation<Result, Variables = void>(
  changeData: Service<Variables, Result>,
  options?: Omit<ServiceMutationOptions<Variables, Result>, 'onSettled'>,
) {
  const publishDataChange = usePublishDataChange();
  return useServiceMutation(changeData, { ...options, onSettled: publishDataChange });
}
