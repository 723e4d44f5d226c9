import { pick } from 'es-toolkit';

import { calculateEndDate, countEventDays, getEndOffsetDays } from '../events/eventDates';
import { calculateEndTime, endsAfterMidnight, type EventTimes } from '../events/eventTimes';
import { mergeValue, selectField, type Edit } from '../threeWayMerge';
import { IMPORTED_FIELD_NAMES, type ImportedValues } from './importSnapshot';

type FileEdit = Edit<ImportedValues>;

function mergeField<Name extends keyof ImportedValues>(
  name: Name,
  event: ImportedValues,
  edit: FileEdit,
): ImportedValues[Name] {
  return mergeValue(event[name], selectField(edit, name));
}

/** Merges the duration instead of `endDate`, which could otherwise precede the merged `date`. */
function mergeDates(event: ImportedValues, edit: FileEdit) {
  const date = mergeField('date', event, edit);
  const isDurationChanged = countEventDays(edit.before) !== countEventDays(edit.after);
  const endOffsetDays = getEndOffsetDays(isDurationChanged ? edit.after : event);
  return { date, endDate: calculateEndDate(date, endOffsetDays) };
}

/** If a time from each side would put the end before the start, the event keeps its duration. */
function mergeTimes(event: ImportedValues, edit: FileEdit, dayCount: number) {
  const startTime = mergeField('startTime', event, edit);
  const times = { startTime, endTime: startTime && mergeField('endTime', event, edit) };
  const isOvernight = (values: EventTimes) => endsAfterMidnight(values, dayCount);
  const isReversed = isOvernight(times) && !isOvernight(event) && !isOvernight(edit.after);
  return isReversed ? { startTime, endTime: calculateEndTime(event, startTime) } : times;
}

/** Returns the values of `event`, with only those replaced that the file has changed. */
export function applyFileEdit(event: ImportedValues, edit: FileEdit): ImportedValues {
  const title = mergeField('title', event, edit) || event.title;
  if (event.date === null) {
    // A Someday event has no times, so it takes the file's times only with a new date.
    const source = edit.before.date === edit.after.date ? event : edit.after;
    return { ...pick(source, IMPORTED_FIELD_NAMES), title };
  }
  const dates = mergeDates(event, edit);
  return { title, ...dates, ...mergeTimes(event, edit, countEventDays(dates)) };
}
