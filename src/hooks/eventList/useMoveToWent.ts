import { moveEventToWent } from '../../database/repositories/eventMoveRepository';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useMoveToWent() {
  return useDatabaseMutation(({ database, clock }, eventId: string) =>
    moveEventToWent(database, eventId, clock.getCurrentTime()),
  );
}
