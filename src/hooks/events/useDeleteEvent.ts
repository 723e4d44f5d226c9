import { deleteEvent } from '../../services/events/deleteEvent';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useDeleteEvent() {
  return useDatabaseMutation(deleteEvent);
}
