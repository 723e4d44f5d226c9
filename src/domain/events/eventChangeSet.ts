import type { Occurrence, Recurrence } from '../recurrence/series';
import type { EventRecord } from './event';

/** The rows that one operation changes. It is planned without I/O and applied in one transaction. */
export interface EventChangeSet {
  /** The series that is created, is changed, or gains or loses an occurrence. */
  recurrence: Recurrence | null;
  createdEvents: EventRecord[];
  updatedEvents: EventRecord[];
  deletedEvents: EventRecord[];
  /** The events that are exempt from a move or a removal. Only a confirmation uses them. */
  keptEvents: Occurrence[];
}

export function createChangeSet(changes: Partial<EventChangeSet>): EventChangeSet {
  return {
    recurrence: null,
    createdEvents: [],
    updatedEvents: [],
    deletedEvents: [],
    keptEvents: [],
    ...changes,
  };
}
