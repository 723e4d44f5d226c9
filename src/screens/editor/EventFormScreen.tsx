import { isEqual } from 'es-toolkit';
import { useCallback, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/DiscardSheet';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSnackbar } from '../../components/Snackbar';
import type { EventDetails, EventDraft } from '../../domain/events/eventDraft';
import type { EventFormValues } from '../../domain/events/eventForm';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useEditorNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';
import { usePhotoImport } from '../photos/PhotoImportProvider';
import { DeleteEventSheet } from '../recurrence/DeleteEventSheet';
import { SaveScopeSheet } from '../recurrence/SaveScopeSheet';
import { useDraftSubmission } from '../recurrence/useDraftSubmission';
import { useEventForm } from '../shared/useEventForm';
import { EventFormFields, type EventFormFieldsHandle } from './EventFormFields';

export interface EventFormScreenProps {
  eventId: string;
  draftId: string;
  savedEvent: EventDetails | null;
  unchangedValues: EventFormValues;
  onBeforeSave: () => void;
  onSaved: (draft: EventDraft) => void;
  onDeleted: () => void;
}

export function EventFormScreen({
  eventId,
  draftId,
  savedEvent,
  unchangedValues,
  onBeforeSave,
  onSaved,
  onDeleted,
}: EventFormScreenProps) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useEditorNavigation();
  const { showSnackbar } = useSnackbar();
  const { control, handleSubmit } = useEventForm();
  const isImportingPhotos = usePhotoImport().progress !== null;
  const fieldsRef = useRef<EventFormFieldsHandle>(null);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const openDeleteSheet = useCallback(() => setIsDeleteSheetOpen(true), []);

  const hasChanges = useWatch({
    control,
    compute: values => !isEqual(values, unchangedValues),
  });
  const { discardSheetProps, allowRemoval } = useDiscardGuard(hasChanges || isImportingPhotos);

  function handleSaved(draft: EventDraft) {
    allowRemoval();
    showSnackbar({ message: t('saved', { title: draft.title }) });
    onSaved(draft);
  }

  function handleDeleted() {
    allowRemoval();
    onDeleted();
  }

  const submission = useDraftSubmission(eventId, savedEvent, handleSaved, draftId);

  function handleSave() {
    onBeforeSave();
    void handleSubmit(submission.submitDraft, errors =>
      fieldsRef.current?.showFirstError(errors),
    )();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(savedEvent ? 'editTitle' : 'newTitle')}
        closeLabel={t('common:cancel')}
        onClose={() => navigation.goBack()}
        trailing={
          <Button
            size="compact"
            label={t('common:save')}
            isLoading={submission.isSaving}
            isDisabled={isImportingPhotos}
            onPress={handleSave}
          />
        }
      />
      {submission.hasSaveFailed && (
        <Notice variant="error" message={t('common:error.save')} style={styles.notice} />
      )}
      <EventFormFields
        ref={fieldsRef}
        eventId={eventId}
        savedEvent={savedEvent}
        isLocked={submission.isSaving}
        onDelete={openDeleteSheet}
      />
      {!submission.isSaving && <DiscardSheet {...discardSheetProps} />}
      {submission.scopeSheetProps && <SaveScopeSheet {...submission.scopeSheetProps} />}
      {savedEvent && (
        <DeleteEventSheet
          event={savedEvent}
          isOpen={isDeleteSheetOpen}
          onClose={() => setIsDeleteSheetOpen(false)}
          onDeleted={handleDeleted}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.cardGap },
});
