import type { Recurrence } from '../recurrence/series';
import type { EventRecord } from './event';

/** The rows that one operation changes. It is planned without I/O and applied in one transaction. */
export interface EventChangeSet {
  /** Every series that is created, is changed, or gains or loses an occurrence. */
  recurrences: Recurrence[];
  createdEvents: EventRecord[];
  updatedEvents: EventRecord[];
  deletedEvents: EventRecord[];
}

export function createChangeSet(changes: Partial<EventChangeSet>): EventChangeSet {
  return { recurrences: [], createdEvents: [], updatedEvents: [], deletedEvents: [], ...changes };
}

/** The counts that a confirmation states. They include the event that the user acted on. */
export interface ChangeSummary {
  createdEventCount: number;
  updatedEventCount: number;
  deletedEventCount: number;
  deletedPhotoCount: number;
}

export function summarizeChangeSet(changeSet: EventChangeSet): ChangeSummary {
  return {
    createdEventCount: changeSet.createdEvents.length,
    updatedEventCount: changeSet.updatedEvents.length,
    deletedEventCount: changeSet.deletedEvents.length,
    deletedPhotoCount: changeSet.deletedEvents.flatMap(event => event.photos).length,
  };
}
