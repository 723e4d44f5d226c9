import { useToday } from '../context/TodayProvider';
import { previewEventMove } from '../database/repositories/eventMoveRepository';
import { listMatchingEventIds } from '../database/repositories/selectionRepository';
import { getCollapseDate, type EventFilter } from '../domain/eventList/eventListing';
import type { EventList } from '../domain/events/event';
import { deleteSelection, previewSelectionDeletion } from '../services/selection/deleteSelection';
import {
  addSelectionTag,
  setSelectionGenre,
  undoSelectionEdit,
} from '../services/selection/editSelection';
import { useSettings } from './settings';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export type { EditSnapshot } from '../database/repositories/bulkEditRepository';
export type { MovePreview } from '../database/repositories/eventMoveRepository';
export type { SelectionDeletionSummary } from '../services/selection/deleteSelection';

/** The events that have a card under `filter`, whether or not their page is loaded. */
export function useMatchingEventIds(filter: EventFilter) {
  const collapseDate = getCollapseDate(filter.list, useSettings(), useToday());
  return useDatabaseQuery(
    ['matchingEventIds', filter, collapseDate],
    database => listMatchingEventIds(database, filter, collapseDate),
    { gcTime: 0 },
  );
}

/** The data has one preview for each of `lists`. A confirmation never states cached counts. */
export function useMovePreviews(eventIds: readonly string[], lists: readonly EventList[]) {
  return useDatabaseQuery(
    // The cache hashes one string faster than an array of thousands.
    ['movePreviews', eventIds.join(), lists],
    database => Promise.all(lists.map(list => previewEventMove(database, eventIds, list))),
    { gcTime: 0 },
  );
}

export function useSelectionDeletionPreview(eventIds: readonly string[]) {
  return useDatabaseQuery(
    ['selectionDeletionPreview', eventIds.join()],
    database => previewSelectionDeletion(database, eventIds),
    { gcTime: 0 },
  );
}

export function useDeleteSelection() {
  return useDatabaseMutation(deleteSelection);
}

export function useSetSelectionGenre() {
  return useDatabaseMutation(setSelectionGenre);
}

export function useAddSelectionTag() {
  return useDatabaseMutation(addSelectionTag);
}

export function useUndoSelectionEdit() {
  return useDatabaseMutation(undoSelectionEdit);
}
