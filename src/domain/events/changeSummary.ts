import { difference, isEqual, keyBy, sortBy, sumBy, union } from 'es-toolkit';

import { hasActual } from '../budget/costs';
import type { LocalDate } from '../dates';
import type { Occurrence, Recurrence, SavedEvent } from '../recurrence/series';
import { createTemplate } from '../recurrence/template';
import type { Edit } from '../threeWayMerge';
import type { EventRecord } from './event';
import type { EventChangeSet } from './eventChangeSet';

/** What a deletion's confirmation states. The counts include the event that the user acted on. */
export interface DeletionSummary {
  eventCount: number;
  /** The activities of the deleted trips, which the other counts omit. */
  activityCount: number;
  wentCount: number;
  actualCount: number;
  photoCount: number;
  checklistItemCount: number;
  attachmentCount: number;
  ownEditCount: number;
}

/** What a save does to the other events of the series. It never touches a photo or an actual. */
export interface SaveSummary {
  /** The series after the save. */
  recurrence: Recurrence | null;
  /** The events in which a field other than the date changes. */
  changedCount: number;
  /** The new date of each event that moves. */
  movedDates: LocalDate[];
  addedCount: number;
  removedCount: number;
  /** The events in Went that change or move. */
  wentCount: number;
  /** The events that lose a value from a This one edit. */
  ownEditCount: number;
  /** In ascending date order. */
  keptEvents: Occurrence[];
}

export function summarizeDeletion(changeSet: EventChangeSet): DeletionSummary {
  const deletedIds = new Set<string | null>(changeSet.deletedEvents.map(event => event.id));
  const deletedEvents = changeSet.deletedEvents.filter(event => !deletedIds.has(event.tripId));
  return {
    eventCount: deletedEvents.length,
    activityCount: sumBy(deletedEvents, event => event.activityCount),
    wentCount: deletedEvents.filter(event => event.list === 'went').length,
    actualCount: deletedEvents.flatMap(event => event.budgetItems).filter(hasActual).length,
    photoCount: deletedEvents.flatMap(event => event.photos).length,
    checklistItemCount: deletedEvents.flatMap(event => event.checklistItems).length,
    attachmentCount: deletedEvents.flatMap(event => event.attachments).length,
    ownEditCount: deletedEvents.filter(event => event.isModified).length,
  };
}

/** Lists a comparable key for each value that an edit can overwrite separately. */
function listValueKeys(event: EventRecord): string[] {
  const { tagNames, budgetItems, destinations, ...fields } = createTemplate(event);
  return [
    ...Object.entries(fields),
    ...tagNames,
    ...budgetItems.flatMap(item => Object.entries(item).map(entry => [item.id, entry])),
    ...destinations.map(destination => Object.entries(destination).sort()),
  ].map(value => JSON.stringify(value));
}

export function summarizeSave(saved: SavedEvent | null, changeSet: EventChangeSet): SaveSummary {
  const updatedEventsById = keyBy(changeSet.updatedEvents, event => event.id);
  const occurrences = saved?.series?.occurrences ?? [];
  const edits = occurrences.flatMap(before => {
    const after = updatedEventsById[before.id];
    return after && before.id !== saved?.event.id ? { before, after } : [];
  });
  // A value that the edited event or an unmodified one has is not from a This one edit.
  const sharedKeys = new Set(
    occurrences
      .filter(({ id, isModified }) => !isModified || id === saved?.event.id)
      .flatMap(listValueKeys),
  );

  function isOwnValueLost({ before, after }: Edit<EventRecord>): boolean {
    return difference(listValueKeys(before), listValueKeys(after)).some(
      key => !sharedKeys.has(key),
    );
  }

  const changes = edits.filter(
    ({ before, after }) => !isEqual(createTemplate(before), createTemplate(after)),
  );
  const moves = edits.filter(({ before, after }) => before.date !== after.date);
  return {
    recurrence: changeSet.recurrence,
    changedCount: changes.length,
    movedDates: moves.flatMap(({ after }) => after.date ?? []),
    addedCount: changeSet.createdEvents.length,
    removedCount: changeSet.deletedEvents.length,
    wentCount: union(changes, moves).filter(({ before }) => before.list === 'went').length,
    ownEditCount: changes.filter(isOwnValueLost).length,
    keptEvents: sortBy(changeSet.keptEvents, ['date']),
  };
}
