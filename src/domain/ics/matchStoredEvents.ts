import { groupBy, noop } from 'es-toolkit';

import type { StoredImport } from '../import/importSnapshot';
import { mapInBatches } from '../import/mapInBatches';
import { createBatchRunner } from '../progress';
import { normalizeSearchText } from '../search';
import type { CalendarCandidate } from './importCandidate';
import { formatContentKey, formatKeyPrefix, parseUidKey, upgradeKey } from './importKey';

/** Lists the stored events that can be `candidate`. The last one that is still free is taken. */
type MatchRule = (candidate: CalendarCandidate) => readonly StoredImport[] | undefined;

function containsWordOf(text: string, otherText: string): boolean {
  const words = normalizeSearchText(otherText).split(/\s+/);
  return words.some(word => normalizeSearchText(text).includes(word));
}

/**
 * Some ticket sites give every file the same UID. An unrevised entry on another day, whose title
 * has nothing in common with the imported one, must not overwrite that event.
 */
function isSameSingleEvent({ identity, content }: CalendarCandidate, event: StoredImport): boolean {
  const { title } = event.importSnapshot ?? event;
  const isRelated = containsWordOf(title, content.title) || containsWordOf(content.title, title);
  return !event.importSnapshot?.isOccurrence && (identity.isRevision || isRelated);
}

/** The rules are in descending order of certainty. */
async function createMatchRules(events: readonly StoredImport[]): Promise<MatchRule[]> {
  const uidKeys = await mapInBatches(events, event => parseUidKey(event.importKey ?? ''));
  const eventsById = new Map(events.map(event => [event.id, [event]]));
  // Only an event that version 1 imported has a key without a snapshot.
  const eventsByKey = groupBy(events, ({ importKey, importSnapshot }) =>
    importSnapshot ? (importKey ?? '') : upgradeKey(importKey ?? ''),
  );
  const eventsByUid = groupBy(events, (_event, index) => uidKeys[index]?.prefix ?? '');
  const eventsByUidAndDate = groupBy(events, (_event, index) => {
    const key = uidKeys[index];
    return key ? key.prefix + key.originalDate : '';
  });

  return [
    ({ identity }) => eventsById.get(identity.exportedEventId ?? ''),
    ({ key }) => eventsByKey[key],
    // The UID can have been shared in the file of the earlier import.
    ({ identity, content }) => eventsByKey[formatContentKey(identity, content)],
    ({ identity: { uid, originalStart, hasUniqueUid } }) =>
      hasUniqueUid ? eventsByUidAndDate[formatKeyPrefix(uid) + originalStart.slice(0, 10)] : [],
    candidate => {
      const { identity, origin } = candidate;
      const isSingleEvent = identity.hasUniqueUid && !origin.importSnapshot.isOccurrence;
      const uidEvents = isSingleEvent ? eventsByUid[formatKeyPrefix(identity.uid)] : [];
      return uidEvents?.filter(event => isSameSingleEvent(candidate, event));
    },
  ];
}

/** Pairs each candidate with at most one of `events`, which must be in creation order. */
export async function matchStoredEvents(
  candidates: readonly CalendarCandidate[],
  events: readonly StoredImport[],
): Promise<Map<CalendarCandidate, StoredImport>> {
  const matches = new Map<CalendarCandidate, StoredImport>();
  const freeEvents = new Set(events);
  for (const listEvents of await createMatchRules(events)) {
    const unmatchedCandidates =
      freeEvents.size === 0 ? [] : candidates.filter(candidate => !matches.has(candidate));
    const runInBatches = createBatchRunner(unmatchedCandidates.length, noop);
    await runInBatches(unmatchedCandidates, batch => {
      for (const candidate of batch) {
        const event = listEvents(candidate)
          ?.filter(listedEvent => freeEvents.has(listedEvent))
          .at(-1);
        if (event) {
          matches.set(candidate, event);
          freeEvents.delete(event);
        }
      }
    });
  }
  return matches;
}
