import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

/** Like `useState`, but every user of `key` shares the value, which lasts until the app exits. */
export function useSessionState<Value>(key: string, initialValue: Value) {
  const queryClient = useQueryClient();
  const queryKey = ['sessionState', key];
  const { data: value = initialValue } = useQuery<Value>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });

  function setValue(nextValue: Value) {
    queryClient.setQueryData(queryKey, nextValue);
  }

  return [value, setValue] as const;
}
