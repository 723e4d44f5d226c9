import { addDaysToDate, countDaysBetween, getLaterDate, MIN_DATE, type LocalDate } from '../dates';
import {
  createEventRecord,
  MAX_TITLE_LENGTH,
  type EventList,
  type EventRecord,
} from '../events/event';
import { createId } from '../ids';
import { createTemplate, instantiateTemplate } from '../recurrence/template';
import { truncateText } from '../text';

/** Each copy is shifted by the number of days from `sourceDate` to `targetDate`. */
export interface CopyRequest {
  eventIds: readonly string[];
  sourceDate: LocalDate;
  targetDate: LocalDate;
  list: EventList;
}

function appendTitleSuffix(title: string, suffix: string): string {
  return truncateText(title, MAX_TITLE_LENGTH - suffix.length).trimEnd() + suffix;
}

/**
 * Copies everything but photos, actuals and the series. `titleSuffix` is appended only when the
 * date is unchanged.
 */
export function createEventCopy(
  event: EventRecord,
  { sourceDate, targetDate, list }: CopyRequest,
  titleSuffix: string,
): EventRecord {
  const shiftedDate = addDaysToDate(event.date, countDaysBetween(sourceDate, targetDate));
  // A multi-day event can start before targetDate, and so before MIN_DATE.
  const date = getLaterDate(shiftedDate, MIN_DATE);
  const content = instantiateTemplate(createTemplate(event), date, list);
  return createEventRecord(createId(), {
    ...content,
    title: date === event.date ? appendTitleSuffix(event.title, titleSuffix) : event.title,
    budgetItems: content.budgetItems.map(item => ({ ...item, templateItemId: null })),
  });
}
