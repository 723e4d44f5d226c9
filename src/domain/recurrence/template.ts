import { omit, pick } from 'es-toolkit';
import * as z from 'zod';

import { budgetItemFieldsSchema, checkAmountLimits, type BudgetItem } from '../budget/budgetItem';
import { countDaysBetween, MAX_DATE, MIN_DATE, type LocalDate } from '../dates';
import { destinationFieldsSchema } from '../destinations/destination';
import { eventFieldSchemas, type EventContent, type EventList } from '../events/event';
import { calculateEndDate, getEndOffsetDays } from '../events/eventDates';
import { createId } from '../ids';
import { tagNamesSchema } from '../tags/tag';

const templateItemSchema = budgetItemFieldsSchema
  .omit({ actualMinor: true, templateItemId: true })
  .superRefine(checkAmountLimits);

const repeatingFieldSchemas = omit(eventFieldSchemas, ['list', 'date', 'endDate', 'tripId']);
const REPEATING_FIELD_NAMES = z.object(repeatingFieldSchemas).keyof().options;

/** The part of an event that repeats: everything but its date, list, trip, photos and actuals. */
export const eventTemplateSchema = z.object({
  ...repeatingFieldSchemas,
  endOffsetDays: z.int().min(0).max(countDaysBetween(MIN_DATE, MAX_DATE)).nullable(),
  tagNames: tagNamesSchema,
  budgetItems: z.array(templateItemSchema),
  destinations: z.array(destinationFieldsSchema),
});

export type TemplateItem = z.infer<typeof templateItemSchema>;
export type EventTemplate = z.infer<typeof eventTemplateSchema>;

/** Falls back to `item.id` for an item that was not generated from a template. */
export function getTemplateItemId(item: BudgetItem): string {
  return item.templateItemId ?? item.id;
}

export function createTemplate(event: EventContent): EventTemplate {
  return {
    ...pick(event, REPEATING_FIELD_NAMES),
    endOffsetDays: getEndOffsetDays(event),
    tagNames: event.tagNames,
    budgetItems: event.budgetItems.map(item => ({
      id: getTemplateItemId(item),
      category: item.category,
      label: item.label,
      budgetMinor: item.budgetMinor,
      currency: item.currency,
    })),
    destinations: event.destinations.map(({ id, ...fields }) => fields),
  };
}

export function instantiateTemplateItem(templateItem: TemplateItem): BudgetItem {
  return { ...templateItem, id: createId(), actualMinor: null, templateItemId: templateItem.id };
}

/** Creates the content of one event on `date`, with new ids for its child rows. */
export function instantiateTemplate(
  { endOffsetDays, budgetItems, destinations, ...fields }: EventTemplate,
  date: LocalDate | null,
  list: EventList,
): EventContent {
  return {
    ...fields,
    list,
    date,
    endDate: calculateEndDate(date, endOffsetDays),
    budgetItems: budgetItems.map(instantiateTemplateItem),
    destinations: destinations.map(destination => ({ ...destination, id: createId() })),
    photos: [],
    tripId: null,
  };
}
