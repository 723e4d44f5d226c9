import { useQuery } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { useServiceContext } from '../context/ServiceProvider';
import type { EditorDraft } from '../domain/events/editorDraft';
import { createId } from '../domain/ids';
import type { PhotoDraft } from '../domain/photos/photo';
import {
  discardEditorDraft,
  listResumableDrafts,
  storeEditorDraft,
} from '../services/drafts/editorDrafts';

export type { ResumableDraft } from '../services/drafts/editorDrafts';

export const DRAFT_WRITE_DELAY_MS = 300;

/** Reads the drafts once for each mount, because a remount of the app also closes its Editors. */
export function useResumableDrafts() {
  const context = useServiceContext();
  const [mountId] = useState(createId);
  return useQuery({
    queryKey: ['resumableDrafts', mountId],
    queryFn: () => listResumableDrafts(context),
    gcTime: 0,
  });
}

/** No query depends on a draft, so these refresh none. A failure is only reported. */
export function useDraftStorage() {
  const context = useServiceContext();
  return useMemo(() => {
    const scheduleWrite = debounce((draft: EditorDraft) => {
      storeEditorDraft(context, draft).catch(context.reportError);
    }, DRAFT_WRITE_DELAY_MS);

    function discardDraft(draftId: string, photos: readonly PhotoDraft[]) {
      scheduleWrite.cancel();
      discardEditorDraft(context, draftId, photos).catch(context.reportError);
    }

    return { scheduleWrite, flushWrite: scheduleWrite.flush, discardDraft };
  }, [context]);
}
