import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { EventDraft } from '../../domain/events/eventDraft';
import type { EventFormValues } from '../../domain/events/eventForm';
import { mergeDrafts } from '../../domain/events/mergeDrafts';

/**
 * Merges each change of `savedDraft` into `form`, so that Save does not revert it. The event can
 * change under an open form through Undo, or through the screens that a reminder opens above it.
 * `baseDraft` is the saved state from which the form's first values derive.
 */
export function useSavedDraftMerge(
  form: UseFormReturn<EventFormValues, unknown, EventDraft>,
  savedDraft: EventDraft,
  baseDraft = savedDraft,
): void {
  const mergedDraftRef = useRef(baseDraft);

  useEffect(() => {
    if (isEqual(savedDraft, mergedDraftRef.current)) {
      return;
    }
    const unsavedEdit = { before: mergedDraftRef.current, after: form.getValues() };
    mergedDraftRef.current = savedDraft;
    form.setValues(mergeDrafts(savedDraft, unsavedEdit));
  }, [form, savedDraft]);
}
