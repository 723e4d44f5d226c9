import type { UseMutateFunction } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * Wraps `mutate` for a form that closes on success. Further calls are ignored unless the mutation
 * fails, because a second press can arrive before `isPending` has rendered.
 */
export function useMutateOnce<Result, Variables>(
  mutate: UseMutateFunction<Result, Error, Variables>,
  onSuccess: (result: Result, variables: Variables) => void,
): (variables: Variables) => void {
  const isStartedRef = useRef(false);

  function handleError() {
    isStartedRef.current = false;
  }

  return variables => {
    if (!isStartedRef.current) {
      isStartedRef.current = true;
      mutate(variables, { onSuccess, onError: handleError });
    }
  };
}
