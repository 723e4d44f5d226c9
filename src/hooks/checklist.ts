import { keepPreviousData } from '@tanstack/react-query';

import { listDueItems } from '../database/repositories/checklistRepository';
import type { LocalDate } from '../domain/dates';
import type { Occurrence } from '../domain/recurrence/series';
import {
  deleteChecklistItem,
  findPreviousChecklistEvent,
  moveChecklistItem,
  restoreChecklistItem,
  reusePreviousChecklist,
  saveChecklistItems,
  setChecklistItemDone,
} from '../services/checklist/checklistItems';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** While another `date` loads, the data is the previous day's. */
export function useDueItems(date: LocalDate) {
  return useDatabaseQuery(['dueItems', date], database => listDueItems(database, date), {
    placeholderData: keepPreviousData,
  });
}

export function usePreviousChecklistEvent({ recurrenceId, date }: Occurrence) {
  return useDatabaseQuery(['previousChecklistEvent', recurrenceId, date], database =>
    findPreviousChecklistEvent(database, { recurrenceId, date }),
  );
}

export function useSaveChecklistItems() {
  return useDatabaseMutation(saveChecklistItems);
}

export function useSetChecklistItemDone() {
  return useDatabaseMutation(setChecklistItemDone);
}

export function useMoveChecklistItem() {
  return useDatabaseMutation(moveChecklistItem);
}

export function useDeleteChecklistItem() {
  return useDatabaseMutation(deleteChecklistItem);
}

export function useRestoreChecklistItem() {
  return useDatabaseMutation(restoreChecklistItem);
}

export function useReusePreviousChecklist() {
  return useDatabaseMutation(reusePreviousChecklist);
}
