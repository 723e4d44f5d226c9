import { isEqual, pick } from 'es-toolkit';

import { getTagKey } from '../tags/tag';
import { mergeLists, mergeValue, selectField, type Edit } from '../threeWayMerge';
import { EVENT_FIELD_NAMES, SOMEDAY_FIELD_NAMES, type EventFields } from './event';
import type { EventDraft } from './eventDraft';

/** The fields that a rule of `eventFieldsSchema` relates. Each group is merged as one value. */
const DEPENDENT_FIELD_GROUPS: (keyof EventFields)[][] = [
  ['date', 'endDate'],
  ['startTime', 'endTime'],
];

/** A null `date` constrains each of these fields. */
const SCHEDULE_FIELDS = [...SOMEDAY_FIELD_NAMES, 'recurrence'] as const;

function mergeItems<Item extends { id: string }>(target: Item[], edit: Edit<Item[]>): Item[] {
  return mergeLists(target, edit, item => item.id).map(item => {
    const before = edit.before.find(({ id }) => id === item.id);
    const after = edit.after.find(({ id }) => id === item.id);
    return before && after ? mergeValue(item, { before, after }) : item;
  });
}

/** Repeats a form's unsaved `edit` on `target`, which is a newer saved state of the same event. */
export function mergeDrafts(target: EventDraft, edit: Edit<EventDraft>): EventDraft {
  const { before, after } = edit;
  const editedFields = EVENT_FIELD_NAMES.filter(field => before[field] !== after[field]);
  const dependentFields = DEPENDENT_FIELD_GROUPS.filter(group =>
    group.some(field => editedFields.includes(field)),
  ).flat();
  const merged = {
    ...pick(target, EVENT_FIELD_NAMES),
    ...pick(after, [...editedFields, ...dependentFields]),
    recurrence: mergeValue(target.recurrence, selectField(edit, 'recurrence')),
    tagNames: mergeLists(target.tagNames, selectField(edit, 'tagNames'), getTagKey),
    budgetItems: mergeItems(target.budgetItems, selectField(edit, 'budgetItems')),
    destinations: mergeItems(target.destinations, selectField(edit, 'destinations')),
    photos: mergeItems(target.photos, selectField(edit, 'photos')),
  };
  const isScheduleEdited = SCHEDULE_FIELDS.some(field => !isEqual(before[field], after[field]));
  return merged.date === null && isScheduleEdited
    ? { ...merged, ...pick(after, SCHEDULE_FIELDS) }
    : merged;
}
