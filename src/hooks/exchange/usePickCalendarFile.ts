import { useMutation } from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';

/** Opens the file picker. The data is null after a cancellation. */
export function usePickCalendarFile() {
  const { fileExchange } = useServiceContext();
  return useMutation({ mutationFn: () => fileExchange.pickFile('calendar') });
}
