import { getTagKey } from '../tags/tag';
import { mergeLists, mergeValue, selectField, type Edit } from '../threeWayMerge';
import type { EventDraft } from './eventDraft';

function mergeItems<Item extends { id: string }>(target: Item[], edit: Edit<Item[]>): Item[] {
  return mergeLists(target, edit, item => item.id).map(item => {
    const before = edit.before.find(({ id }) => id === item.id);
    const after = edit.after.find(({ id }) => id === item.id);
    return before && after ? mergeValue(item, { before, after }) : item;
  });
}

/** Repeats a form's unsaved `edit` on `target`, which is a newer saved state of the same event. */
export function mergeDrafts(target: EventDraft, edit: Edit<EventDraft>): EventDraft {
  function mergeField<Field extends keyof EventDraft>(field: Field) {
    return mergeValue(target[field], selectField(edit, field));
  }

  // The dates change together, so that endDate is never before date.
  const { before, after } = edit;
  const isDateEdited = before.date !== after.date || before.endDate !== after.endDate;
  const { date, endDate } = isDateEdited ? after : target;
  return {
    title: mergeField('title'),
    list: mergeField('list'),
    date,
    startTime: mergeField('startTime'),
    endDate,
    notes: mergeField('notes'),
    genreId: mergeField('genreId'),
    mapDisplay: mergeField('mapDisplay'),
    recurrence: mergeField('recurrence'),
    tagNames: mergeLists(target.tagNames, selectField(edit, 'tagNames'), getTagKey),
    budgetItems: mergeItems(target.budgetItems, selectField(edit, 'budgetItems')),
    destinations: mergeItems(target.destinations, selectField(edit, 'destinations')),
    photos: mergeItems(target.photos, selectField(edit, 'photos')),
  };
}
