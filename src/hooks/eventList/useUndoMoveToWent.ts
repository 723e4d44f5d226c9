import { undoMoveToWent, type MoveSnapshot } from '../../database/repositories/eventMoveRepository';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useUndoMoveToWent() {
  return useDatabaseMutation(({ database, clock }, snapshot: MoveSnapshot) =>
    undoMoveToWent(database, snapshot, clock.getCurrentTime()),
  );
}
