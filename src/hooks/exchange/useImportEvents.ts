import type { ImportCandidate } from '../../domain/calendar/importPreview';
import type { ProgressListener } from '../../interfaces/Archiver';
import { importEvents } from '../../services/exchange/importEvents';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useImportEvents(onProgress: ProgressListener) {
  return useDatabaseMutation((context, candidates: readonly ImportCandidate[]) =>
    importEvents(context, candidates, onProgress),
  );
}
