import { unionBy } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import type { EditorDraft } from '../../domain/events/editorDraft';
import type { EventDraft } from '../../domain/events/eventDraft';
import type { EventFormValues } from '../../domain/events/eventForm';
import { useDraftStorage } from '../../hooks/editorDrafts';
import { useRootNavigation } from '../../navigation/useTypedNavigation';

/**
 * Stores `form` as a draft after each change, and discards the draft with its staged photos when
 * the Editor's route is removed. An unmount alone keeps both, because Android also unmounts the
 * app when it destroys the activity.
 */
export function useDraftPersistence(
  form: UseFormReturn<EventFormValues, unknown, EventDraft>,
  draftFields: Omit<EditorDraft, 'values' | 'isListTouched'>,
): { flushWrite: () => void } {
  const navigation = useRootNavigation();
  const { scheduleWrite, flushWrite, discardDraft } = useDraftStorage();
  const draftId = draftFields.id;

  const handleChange = useEffectEvent(() => {
    const isListTouched = form.getFieldState('list').isTouched;
    scheduleWrite({ ...draftFields, values: form.getValues(), isListTouched });
  });

  useEffect(() => {
    // Includes the photos that the user has removed, whose files are still staged.
    let seenPhotos = form.getValues('photos');
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true, touchedFields: true },
      callback: () => {
        seenPhotos = unionBy(seenPhotos, form.getValues('photos'), photo => photo.id);
        handleChange();
      },
    });
    // A confirmation of a screen inside the Editor precedes this event.
    const unsubscribeFromRemoval = navigation.addListener('beforeRemove', () => {
      unsubscribeFromForm();
      discardDraft(draftId, seenPhotos);
    });
    // Timers stop in the background, where the system can end the process.
    const appStateSubscription = AppState.addEventListener('change', flushWrite);

    return () => {
      unsubscribeFromForm();
      unsubscribeFromRemoval();
      appStateSubscription.remove();
      flushWrite();
    };
  }, [discardDraft, draftId, flushWrite, form, navigation]);

  return { flushWrite };
}
