import { copyChecklistItems } from '../checklist/copyChecklistItems';
import { addDaysToDate, countDaysBetween, getLaterDate, MIN_DATE, type LocalDate } from '../dates';
import {
  createEventRecord,
  MAX_TITLE_LENGTH,
  SOMEDAY_FIELDS,
  type EventList,
  type EventRecord,
} from '../events/event';
import { createId } from '../ids';
import { createTemplate, instantiateTemplate } from '../recurrence/template';
import { truncateText } from '../text';

/** Each copy is shifted by the number of days from `sourceDate` to `targetDate`. */
export interface CopyRequest {
  eventIds: readonly string[];
  /** Null for a copy from Someday. */
  sourceDate: LocalDate | null;
  /** Null for a copy to Someday, which is always in Want. */
  targetDate: LocalDate | null;
  list: EventList;
}

function appendTitleSuffix(title: string, suffix: string): string {
  return truncateText(title, MAX_TITLE_LENGTH - suffix.length).trimEnd() + suffix;
}

function calculateCopyDate(date: LocalDate | null, { sourceDate, targetDate }: CopyRequest) {
  if (date === null || sourceDate === null || targetDate === null) {
    return targetDate;
  }
  // A multi-day event can start before targetDate, and so before MIN_DATE.
  return getLaterDate(addDaysToDate(date, countDaysBetween(sourceDate, targetDate)), MIN_DATE);
}

/**
 * Copies everything but photos, actuals and the series. `titleSuffix` is appended only when the
 * date is unchanged.
 */
export function createEventCopy(
  event: EventRecord,
  request: CopyRequest,
  titleSuffix: string,
): EventRecord {
  const date = calculateCopyDate(event.date, request);
  const content = instantiateTemplate(createTemplate(event), date, request.list);
  const copy = createEventRecord(createId(), {
    ...content,
    ...(date === null && SOMEDAY_FIELDS),
    title: date === event.date ? appendTitleSuffix(event.title, titleSuffix) : event.title,
    budgetItems: content.budgetItems.map(item => ({ ...item, templateItemId: null })),
  });
  return { ...copy, checklistItems: copyChecklistItems(event, date) };
}
