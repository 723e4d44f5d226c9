import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { EventDetails, EventDraft } from '../../domain/eventDraft';
import { getAvailableScopes } from '../../domain/recurrence/classifyEdit';
import type { SeriesScope } from '../../domain/recurrence/series';
import { useSaveEvent } from '../../hooks/events/useSaveEvent';
import type { SaveScopeSheetProps, SeriesEdit } from '../recurrence/SaveScopeSheet';

/** Saves a validated draft, after asking for the scope if the edit can affect a series. */
export function useDraftSubmission(
  eventId: string,
  savedEvent: EventDetails | null,
  onSaved: (draft: EventDraft) => void,
) {
  const { mutate, isPending, isError } = useSaveEvent();
  const [seriesEdit, setSeriesEdit] = useState<SeriesEdit | null>(null);
  // A second press can arrive before isPending has rendered.
  const isSaveStartedRef = useRef(false);

  function saveDraft(draft: EventDraft, scope?: SeriesScope) {
    if (isSaveStartedRef.current) {
      return;
    }
    isSaveStartedRef.current = true;
    Keyboard.dismiss();
    setSeriesEdit(null);
    mutate(
      { eventId, draft, scope },
      {
        onSuccess: () => onSaved(draft),
        onError: () => {
          isSaveStartedRef.current = false;
        },
      },
    );
  }

  function submitDraft(draft: EventDraft) {
    const scopes = savedEvent?.recurrence
      ? getAvailableScopes(savedEvent, savedEvent.recurrence, draft)
      : [];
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
