import {
  listPastEvents,
  undoEventMove,
  type MoveSnapshot,
} from '../database/repositories/eventMoveRepository';
import type { LocalDate } from '../domain/dates';
import { moveEvents } from '../services/events/moveEvents';
import { rescheduleEvent, undoReschedule } from '../services/events/rescheduleEvent';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export type { EventMove } from '../services/events/moveEvents';

/** The Want events whose last day is before `today`. */
export function usePastEvents(today: LocalDate) {
  return useDatabaseQuery(['pastEvents', today], database => listPastEvents(database, today));
}

export function useMoveEvents() {
  return useDatabaseMutation(moveEvents);
}

export function useUndoMove() {
  return useDatabaseMutation(({ database, clock }, snapshot: MoveSnapshot) =>
    undoEventMove(database, snapshot, clock.getCurrentTime()),
  );
}

export function useRescheduleEvent() {
  return useDatabaseMutation(rescheduleEvent);
}

export function useUndoReschedule() {
  return useDatabaseMutation(undoReschedule);
}
