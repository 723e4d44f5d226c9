import { compact, partition } from 'es-toolkit';

import { findStoredValues } from '../../database/repositories/exchangeRepository';
import type { Database } from '../../database/schema';
import type { ImportCandidate } from '../../domain/ics/importPreview';

/** A candidate is stored if it was imported earlier, or exported from an event that still exists. */
export async function partitionCandidates(
  database: Database,
  candidates: readonly ImportCandidate[],
): Promise<{ storedCandidates: ImportCandidate[]; newCandidates: ImportCandidate[] }> {
  const importKeys = candidates.map(candidate => candidate.importKey);
  const eventIds = compact(candidates.map(candidate => candidate.exportedEventId));
  const storedKeys = await findStoredValues(database, 'importKey', importKeys);
  const storedIds = await findStoredValues(database, 'id', eventIds);
  const [storedCandidates, newCandidates] = partition(
    candidates,
    ({ importKey, exportedEventId }) => storedKeys.has(importKey) || storedIds.has(exportedEventId),
  );
  return { storedCandidates, newCandidates };
}
