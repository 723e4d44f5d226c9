import { saveEvent } from '../../services/events/saveEvent';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useSaveEvent() {
  return useDatabaseMutation(saveEvent);
}
