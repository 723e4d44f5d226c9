import { useRef, useState } from 'react';

import { throwIfAborted } from '../domain/progress';

/** Lets the user cancel the operation of a mutation, which then fails with an `AbortError`. */
export function useCancellation() {
  const controllerRef = useRef<AbortController>(null);
  const [isCancelling, setIsCancelling] = useState(false);

  async function runWithSignal<Result>(
    runOperation: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    controllerRef.current ??= new AbortController();
    const { signal } = controllerRef.current;
    try {
      return await runOperation(signal);
    } catch (error) {
      // An aborted adapter rejects with its own type of error.
      throwIfAborted(signal);
      throw error;
    } finally {
      controllerRef.current = null;
      setIsCancelling(false);
    }
  }

  function cancelOperation() {
    controllerRef.current?.abort();
    setIsCancelling(controllerRef.current !== null);
  }

  return { runWithSignal, cancelOperation, isCancelling };
}
