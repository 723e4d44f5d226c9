import { compact, noop } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { SheetRowGroup } from '../../components/Sheet';
import { useSnackbar } from '../../components/Snackbar';
import { SwitchRow } from '../../components/SwitchRow';
import {
  useDeleteSelection,
  useSelectionDeletionPreview,
  type SelectionDeletionSummary,
} from '../../hooks/selection';
import { useCountValues } from '../../i18n/useCountValues';
import { ConsequenceList, type Consequence } from '../recurrence/ConsequenceList';

export interface DeleteSelectionSheetProps {
  eventIds: readonly string[];
  onClose: () => void;
  /** Called after `onClose`, once the deletion has committed. */
  onDeleted: () => void;
}

interface DeletionConsequencesProps {
  summary: SelectionDeletionSummary;
  keepsActivities: boolean;
}

function DeletionConsequences({ summary, keepsActivities }: DeletionConsequencesProps) {
  const { t } = useTranslation(['selection', 'trips']);
  const toCountValues = useCountValues();
  const { activityCount, occurrenceCount, withActivities, withoutActivities } = summary;
  const { photoCount, attachmentCount } = keepsActivities ? withoutActivities : withActivities;

  const consequences = compact<Consequence | false>([
    photoCount > 0 && {
      icon: 'image-outline',
      text: t('deletion.photos', toCountValues(photoCount)),
    },
    attachmentCount > 0 && {
      icon: 'ticket-outline',
      text: t('deletion.attachments', toCountValues(attachmentCount)),
    },
    occurrenceCount > 0 && { icon: 'repeat', text: t('deletion.occurrences') },
    activityCount > 0 && {
      icon: 'format-list-bulleted',
      text: t(keepsActivities ? 'trips:deletion.kept' : 'trips:deletion.deleted', {
        count: activityCount,
      }),
      isWarning: !keepsActivities,
    },
  ]);
  return <ConsequenceList consequences={consequences} />;
}

export function DeleteSelectionSheet({ eventIds, onClose, onDeleted }: DeleteSelectionSheetProps) {
  const { t } = useTranslation(['selection', 'editor', 'trips']);
  const toCountValues = useCountValues();
  const { showSnackbar } = useSnackbar();
  const preview = useSelectionDeletionPreview(eventIds);
  const { mutate, isPending, isError } = useDeleteSelection();
  const [keepsActivities, setKeepsActivities] = useState(false);
  const activityCount = preview.data?.activityCount ?? 0;
  const deletedCount = eventIds.length + (keepsActivities ? 0 : activityCount);

  function handleDeleted() {
    onClose();
    showSnackbar({ message: t('deletion.done', toCountValues(deletedCount)) });
    onDeleted();
  }

  return (
    <ConfirmationSheet
      isOpen={preview.isFetched}
      // Unmounting during the deletion would skip onDeleted.
      onClose={isPending ? noop : onClose}
      title={t('deletion.title', toCountValues(eventIds.length))}
      message={t('editor:deletion.irreversible')}
      actions={[
        {
          label: t('deletion.confirm', toCountValues(deletedCount)),
          variant: 'danger',
          isLoading: isPending,
          isDisabled: !preview.isSuccess,
          onPress: () => mutate({ eventIds, keepsActivities }, { onSuccess: handleDeleted }),
        },
      ]}
    >
      {preview.data && (
        <DeletionConsequences summary={preview.data} keepsActivities={keepsActivities} />
      )}
      {activityCount > 0 && (
        <SheetRowGroup>
          <SwitchRow
            title={t('trips:deletion.keep')}
            isOn={keepsActivities}
            onChange={setKeepsActivities}
          />
        </SheetRowGroup>
      )}
      {preview.isError && <RetryNotice message={t('countFailed')} onRetry={preview.refetch} />}
      {isError && <Notice variant="error" message={t('editor:deletion.failed')} />}
    </ConfirmationSheet>
  );
}
