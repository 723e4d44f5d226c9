import { addDaysToDate, clampDate, countDaysBetween, type LocalDate } from '../dates';
import { createId } from '../ids';
import type { ChecklistItem } from './checklistItem';

interface ChecklistSource {
  date: LocalDate | null;
  checklistItems: readonly ChecklistItem[];
}

/**
 * Returns open copies that are due as many days from `targetDate` as the originals are from their
 * event's date. If either date is null, the copies have no due date.
 */
export function copyChecklistItems(
  { date: sourceDate, checklistItems }: ChecklistSource,
  targetDate: LocalDate | null,
): ChecklistItem[] {
  return checklistItems.map(item => {
    const copy = { ...item, id: createId(), isDone: false };
    if (item.dueDate === null || sourceDate === null || targetDate === null) {
      return { ...copy, dueDate: null, dueTime: null };
    }
    const shiftedDate = addDaysToDate(item.dueDate, countDaysBetween(sourceDate, targetDate));
    return { ...copy, dueDate: clampDate(shiftedDate) };
  });
}
