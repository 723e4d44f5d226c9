import { pick } from 'es-toolkit';

import { calculateEndDate, countEventDays, getEndOffsetDays } from '../events/eventDates';
import { calculateEndTime, endsAfterMidnight } from '../events/eventTimes';
import type { Edit } from '../threeWayMerge';
import { IMPORTED_FIELD_NAMES, type ImportedValues } from './importSnapshot';

type FileEdit = Edit<ImportedValues>;

function mergeField<Name extends keyof ImportedValues>(
  name: Name,
  event: ImportedValues,
  { before, after }: FileEdit,
): ImportedValues[Name] {
  return before[name] === after[name] ? event[name] : after[name];
}

/** Merges the duration instead of `endDate`, which could otherwise precede the merged `date`. */
function mergeDates(event: ImportedValues, edit: FileEdit) {
  const date = mergeField('date', event, edit);
  const isDurationChanged = countEventDays(edit.before) !== countEventDays(edit.after);
  const endOffsetDays = getEndOffsetDays(isDurationChanged ? edit.after : event);
  return { date, endDate: calculateEndDate(date, endOffsetDays) };
}

function mergeTimes(event: ImportedValues, edit: FileEdit, dayCount: number) {
  const startTime = mergeField('startTime', event, edit);
  const endTime = startTime && mergeField('endTime', event, edit);
  const isOwnEndTimePassed =
    endTime !== edit.after.endTime && endsAfterMidnight({ startTime, endTime }, dayCount);
  return { startTime, endTime: isOwnEndTimePassed ? calculateEndTime(event, startTime) : endTime };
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
