import { compact, noop } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { SheetRowGroup } from '../../components/Sheet';
import { useSnackbar } from '../../components/Snackbar';
import { SwitchRow } from '../../components/SwitchRow';
import type { DeletionSummary } from '../../domain/events/changeSummary';
import type { EventDetails } from '../../domain/events/eventDraft';
import type { SeriesScope } from '../../domain/recurrence/series';
import { useDeleteEvent, useEventDeletionPreview } from '../../hooks/events';
import { ConsequenceList, type Consequence } from './ConsequenceList';
import { useRuleText } from './useRuleText';

export interface DeleteEventSheetProps {
  event: EventDetails;
  isOpen: boolean;
  onClose: () => void;
  /** Called after `onClose` and the snackbar, once the deletion has committed. */
  onDeleted: () => void;
}

const NAMESPACES = ['editor', 'recurrence', 'common', 'checklist', 'trips'] as const;

type Translate = TFunction<typeof NAMESPACES>;

function listOwnConsequences(event: EventDetails, t: Translate): Consequence[] {
  const { photos, attachments } = event;
  return compact<Consequence | false>([
    photos.length > 0 && {
      icon: 'image-outline',
      text: t('deletion.photos', { count: photos.length }),
    },
    attachments.length > 0 && {
      icon: 'ticket-outline',
      text: t('deletion.attachments', { count: attachments.length }),
    },
  ]);
}

function listFutureConsequences(summary: DeletionSummary, t: Translate): Consequence[] {
  const { eventCount, wentCount, actualCount, photoCount, attachmentCount, ownEditCount } = summary;
  const warnings = compact<Consequence | false>([
    wentCount > 0 && {
      icon: 'check-circle-outline',
      text: t('recurrence:includesWent', { count: wentCount }),
    },
    actualCount > 0 && {
      icon: 'cash-multiple',
      text: t('recurrence:deletion.actuals', { count: actualCount }),
    },
    photoCount > 0 && {
      icon: 'image-multiple-outline',
      text: t('recurrence:deletion.photos', { count: photoCount }),
    },
    attachmentCount > 0 && {
      icon: 'ticket-outline',
      text: t('recurrence:deletion.attachments', { count: attachmentCount }),
    },
    summary.checklistItemCount > 0 && {
      icon: 'checkbox-marked-circle-outline',
      text: t('checklist:seriesDeletion', { count: summary.checklistItemCount }),
    },
    ownEditCount > 0 && {
      icon: 'pencil-outline',
      text: t('recurrence:deletion.ownEdits', { count: ownEditCount }),
    },
  ]);
  const text =
    eventCount > 1
      ? t('recurrence:deletion.laterEvents', { count: eventCount - 1 })
      : t('recurrence:deletion.lastEvent');
  return [
    { icon: 'calendar-remove-outline', text },
    ...warnings.map(warning => ({ ...warning, isWarning: true })),
  ];
}

function OpenDeleteEventSheet({ event, onClose, onDeleted }: DeleteEventSheetProps) {
  const { t } = useTranslation(NAMESPACES);
  const { showSnackbar } = useSnackbar();
  const { formatRuleSentence } = useRuleText();
  const preview = useEventDeletionPreview({ eventId: event.id, scope: 'allFuture' });
  const deleteMutation = useDeleteEvent();
  const [keepsActivities, setKeepsActivities] = useState(false);
  const isSeries = event.recurrence !== null;
  const futureActivityCount = isSeries ? (preview.data?.activityCount ?? 0) : 0;

  function listActivityConsequences(count: number): Consequence[] {
    const text = t(keepsActivities ? 'trips:deletion.kept' : 'trips:deletion.deleted', { count });
    return count === 0 ? [] : [{ icon: 'format-list-bulleted', text, isWarning: !keepsActivities }];
  }

  function handleDeleted(deletedCount: number) {
    onClose();
    const messageKey = deletedCount > 1 ? 'deletion.doneSeries' : 'deletion.done';
    showSnackbar({ message: t(messageKey, { title: event.title, eventCount: deletedCount }) });
    onDeleted();
  }

  function createAction(label: string, scope: SeriesScope, eventCount: number): ButtonProps {
    const isLoading = deleteMutation.isPending && deleteMutation.variables.scope === scope;
    return {
      label,
      variant: 'danger',
      isLoading,
      isDisabled: eventCount === 0 || (deleteMutation.isPending && !isLoading),
      onPress: () =>
        deleteMutation.mutate(
          { eventId: event.id, scope, keepsActivities },
          { onSuccess: () => handleDeleted(eventCount) },
        ),
    };
  }

  const futureCount = preview.data?.eventCount ?? 0;
  const actions = isSeries
    ? [
        createAction(t('recurrence:scope.thisOne'), 'thisOne', 1),
        createAction(t('recurrence:scope.allFuture'), 'allFuture', futureCount),
      ]
    : [createAction(t('common:delete'), 'thisOne', 1)];

  return (
    <ConfirmationSheet
      isOpen={preview.isFetched}
      // Unmounting during the deletion would skip onDeleted.
      onClose={deleteMutation.isPending ? noop : onClose}
      title={t('deletion.title', { title: event.title })}
      message={event.recurrence ? formatRuleSentence(event.recurrence) : t('deletion.irreversible')}
      actions={actions}
    >
      <ConsequenceList
        consequences={[
          ...listOwnConsequences(event, t),
          ...listActivityConsequences(event.activityCount),
        ]}
      />
      {isSeries && preview.data && (
        <ConsequenceList
          label={t('recurrence:scope.allFuture')}
          consequences={[
            ...listFutureConsequences(preview.data, t),
            ...listActivityConsequences(futureActivityCount),
          ]}
        />
      )}
      {(event.activityCount > 0 || futureActivityCount > 0) && (
        <SheetRowGroup>
          <SwitchRow
            title={t('trips:deletion.keep')}
            isOn={keepsActivities}
            onChange={setKeepsActivities}
          />
        </SheetRowGroup>
      )}
      {isSeries && preview.isError && (
        <RetryNotice message={t('recurrence:countFailed')} onRetry={preview.refetch} />
      )}
      {deleteMutation.isError && <Notice variant="error" message={t('deletion.failed')} />}
    </ConfirmationSheet>
  );
}

/** Confirms and performs a deletion. For an occurrence it asks "This one / All future". */
export function DeleteEventSheet(props: DeleteEventSheetProps) {
  return props.isOpen ? <OpenDeleteEventSheet {...props} /> : null;
}
