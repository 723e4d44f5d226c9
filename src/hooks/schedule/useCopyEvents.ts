import { copyEvents } from '../../services/schedule/copyEvents';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useCopyEvents() {
  return useDatabaseMutation(copyEvents);
}
