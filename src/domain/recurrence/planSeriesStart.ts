import { hasActual } from '../budget/costs';
import type { EventContent, EventRecord } from '../events/event';
import { createId } from '../ids';
import { MAX_GENERATED_COUNT, type RecurrenceRule } from './rule';
import { extendSeries, type GenerationContext, type Occurrence, type Recurrence } from './series';
import { createTemplate, getTemplateItemId } from './template';

interface SeriesStart {
  recurrence: Recurrence;
  firstOccurrence: Occurrence;
  generatedOccurrences: Occurrence[];
}

/** Copied from the series that the new one replaces. */
type InheritedFields = Pick<Recurrence, 'lineageId' | 'excludedDates' | 'template'>;

export function hasPhotoOrActual(event: EventContent): boolean {
  return event.photos.length > 0 || event.budgetItems.some(hasActual);
}

/** Makes `event` the first occurrence of a new series, and generates the others. */
export function planSeriesStart(
  event: EventRecord,
  rule: RecurrenceRule,
  generationContext: GenerationContext,
  inheritedFields?: InheritedFields,
): SeriesStart {
  const id = createId();
  const { recurrence, occurrences } = extendSeries(
    {
      ...rule,
      id,
      lineageId: id,
      startDate: event.date,
      lastGeneratedDate: event.date,
      excludedDates: [],
      template: createTemplate(event),
      ...inheritedFields,
    },
    { ...generationContext, pastList: event.list, maxCount: MAX_GENERATED_COUNT },
  );
  const firstOccurrence = {
    ...event,
    recurrenceId: id,
    occurrenceDate: event.date,
    isModified: event.isModified || hasPhotoOrActual(event),
    budgetItems: event.budgetItems.map(item => ({
      ...item,
      templateItemId: getTemplateItemId(item),
    })),
  };
  return { recurrence, firstOccurrence, generatedOccurrences: occurrences };
}
