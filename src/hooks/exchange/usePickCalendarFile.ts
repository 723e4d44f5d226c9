import { useServiceMutation } from '../useServiceMutation';

/** Opens the file picker. The data is null after a cancellation. */
export function usePickCalendarFile() {
  return useServiceMutation(({ fileExchange }) => fileExchange.pickFile('calendar'));
}
