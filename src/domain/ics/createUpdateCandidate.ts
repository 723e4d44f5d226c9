import { attempt, identity, pick } from 'es-toolkit';

import { applyFileEdit } from '../import/applyFileEdit';
import type { ImportCandidate } from '../import/candidate';
import {
  IMPORTED_FIELD_NAMES,
  importSnapshotSchema,
  type ImportedValues,
  type ImportSnapshot,
  type StoredImport,
} from '../import/importSnapshot';
import { getIanaZone } from '../timeZone';
import { convertSchedule } from './eventSchedule';
import type { CalendarCandidate } from './importCandidate';

/** An event keeps the zone of its first import, so that another default zone is not a change. */
function convertToStoredZone(snapshot: ImportSnapshot, storedZone: string | null): ImportSnapshot {
  const { utcZone } = snapshot;
  if (utcZone === null || storedZone === null || utcZone === storedZone) {
    return snapshot;
  }
  const convertTime = (wallMs: number) =>
    getIanaZone(storedZone).toWallMs(getIanaZone(utcZone).toUtcMs(wallMs));
  // This fails for a zone that only a file defines, and for a date that leaves the valid range.
  const [, convertedSnapshot] = attempt(() =>
    importSnapshotSchema.parse(convertSchedule(snapshot, convertTime)),
  );
  return convertedSnapshot ? { ...convertedSnapshot, utcZone: storedZone } : snapshot;
}

/** Without a snapshot, every difference counts as the file's, apart from the user's own end time. */
function inferFormerValues(event: ImportedValues, fileValues: ImportedValues): ImportedValues {
  const values = convertSchedule(event, identity);
  return { ...values, endTime: fileValues.endTime && values.endTime };
}

/** Returns `candidate` as an update of `event`, or null if it would not change the event. */
export function createUpdateCandidate(
  candidate: CalendarCandidate,
  event: StoredImport,
): ImportCandidate | null {
  // The key and the snapshot of an exported event belong to the calendar that it was imported from.
  const isOwnExport = event.id === candidate.identity.exportedEventId;
  const storedSnapshot = isOwnExport ? null : event.importSnapshot;
  const { importKey, importSnapshot } = candidate.origin;
  const after = convertToStoredZone(importSnapshot, storedSnapshot?.utcZone ?? null);
  if (storedSnapshot && IMPORTED_FIELD_NAMES.every(name => storedSnapshot[name] === after[name])) {
    return null;
  }
  const eventValues = pick(event, IMPORTED_FIELD_NAMES);
  const fileEdit = { before: storedSnapshot ?? inferFormerValues(eventValues, after), after };
  const values = applyFileEdit(eventValues, fileEdit);

  // Version 1 imported no end time, so its absence alone is not a change.
  const isEndTimeCompared = storedSnapshot !== null || event.endTime !== null;
  const isChanged = IMPORTED_FIELD_NAMES.some(
    name => values[name] !== event[name] && (name !== 'endTime' || isEndTimeCompared),
  );
  if (!isChanged) {
    return null;
  }
  return {
    key: candidate.key,
    content: { ...candidate.content, ...values },
    isInitiallySelected: storedSnapshot !== null,
    origin: isOwnExport ? undefined : { importKey, importSnapshot: after },
    repeat: candidate.repeat,
    update: { eventId: event.id, eventValues, fileEdit },
  };
}
