import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { EventDetails, EventDraft } from '../../domain/events/eventDraft';
import { getAvailableScopes } from '../../domain/recurrence/classifyEdit';
import type { SeriesScope } from '../../domain/recurrence/series';
import { useSaveEvent } from '../../hooks/events';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import type { SaveScopeSheetProps, SeriesEdit } from './SaveScopeSheet';

/** Saves a validated draft, after asking for the scope if the edit can affect a series. */
export function useDraftSubmission(
  eventId: string,
  savedEvent: EventDetails | null,
  onSaved: (draft: EventDraft) => void,
  editorDraftId?: string,
) {
  const { mutate, isPending, isError } = useSaveEvent();
  const [seriesEdit, setSeriesEdit] = useState<SeriesEdit | null>(null);
  const saveOnce = useMutateOnce(mutate, (_result, { draft }) => onSaved(draft));

  function saveDraft(draft: EventDraft, scope?: SeriesScope) {
    Keyboard.dismiss();
    setSeriesEdit(null);
    saveOnce({ eventId, draft, scope, editorDraftId });
  }

  function submitDraft(draft: EventDraft) {
    const scopes = savedEvent ? getAvailableScopes(savedEvent, draft) : [];
    if (savedEvent && scopes.length > 0) {
      setSeriesEdit({ event: savedEvent, draft, scopes });
    } else {
      saveDraft(draft);
    }
  }

  const scopeSheetProps: SaveScopeSheetProps | null = seriesEdit && {
    edit: seriesEdit,
    onSelect: scope => saveDraft(seriesEdit.draft, scope),
    onClose: () => setSeriesEdit(null),
  };

  return { submitDraft, scopeSheetProps, isSaving: isPending, hasSaveFailed: isError };
}
