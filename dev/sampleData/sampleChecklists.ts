import type { ChecklistItem } from '../../src/domain/checklist/checklistItem';
import { addDaysToDate, type LocalDate, type LocalTime } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { updateEvent } from '../../src/services/events/updateEvent';
import type { StorageContext } from '../../src/services/ServiceContext';

export interface SampleChecklistItem {
  text: string;
  isDone?: boolean;
  /** The number of days from today to the due date. */
  dueDayOffset?: number;
  dueTime?: LocalTime;
}

export function seedSampleChecklist(
  context: StorageContext,
  eventId: string,
  sampleItems: readonly SampleChecklistItem[],
  today: LocalDate,
): Promise<void> {
  const checklistItems = sampleItems.map(
    ({ text, isDone = false, dueDayOffset, dueTime = null }): ChecklistItem => ({
      id: createId(),
      text,
      isDone,
      dueDate: dueDayOffset === undefined ? null : addDaysToDate(today, dueDayOffset),
      dueTime,
    }),
  );
  return updateEvent(context, eventId, () => ({ checklistItems }));
}
