import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { useToday } from '../../context/TodayProvider';
import type { EventDetails, EventDraft } from '../../domain/events/eventDraft';
import type { SaveSummary } from '../../domain/events/planEventSave';
import { findSeriesStartError } from '../../domain/recurrence/previewRule';
import { TooManyOccurrencesError, type SeriesScope } from '../../domain/recurrence/series';
import { useEventSavePreview } from '../../hooks/events';
import { ConsequenceList, type Consequence } from './ConsequenceList';
import { useRuleSentence } from './useRuleSentence';

/** A validated edit of an occurrence, for which the user has to choose one of `scopes`. */
export interface SeriesEdit {
  event: EventDetails;
  draft: EventDraft;
  scopes: readonly SeriesScope[];
}

export interface SaveScopeSheetProps {
  edit: SeriesEdit;
  onSelect: (scope: SeriesScope) => void;
  onClose: () => void;
}

function listConsequences(summary: SaveSummary, t: TFunction<'recurrence'>): Consequence[] {
  const { createdEventCount, deletedEventCount, replacedNotesCount } = summary;
  const laterCount = summary.updatedEventCount - 1;
  return compact<Consequence | false>([
    laterCount > 0 && {
      icon: 'pencil-outline',
      text: t('save.updatesLater', { count: laterCount }),
    },
    replacedNotesCount > 0 && {
      icon: 'alert-outline',
      text: t('save.replacesNotes', { count: replacedNotesCount }),
    },
    deletedEventCount > 0 && {
      icon: 'calendar-remove-outline',
      text: t('save.removesLater', { count: deletedEventCount }),
    },
    createdEventCount > 0 && {
      icon: 'calendar-plus-outline',
      text: t('save.addsLater', { count: createdEventCount }),
    },
    deletedEventCount > 0 && { icon: 'shield-check-outline', text: t('save.keepsModified') },
    { icon: 'information-outline', text: t('save.neverPropagates') },
  ]);
}

/** Asks "This one / All future". The sheet is open while the component is mounted. */
export function SaveScopeSheet({ edit, onSelect, onClose }: SaveScopeSheetProps) {
  const { event, draft, scopes } = edit;
  const { t } = useTranslation('recurrence');
  const { t: translateValidationCode } = useTranslation('validation');
  const today = useToday();
  const ruleSentence = useRuleSentence(event.recurrence);
  const preview = useEventSavePreview({ eventId: event.id, draft, scope: 'allFuture' });

  const canSaveThisOne = scopes.includes('thisOne');
  // A new date is always valid for this one, but for all future events it starts a new series.
  const startErrorCode =
    draft.date === event.date ? null : findSeriesStartError(draft.recurrence, draft.date, today);
  const errorCode =
    preview.error instanceof TooManyOccurrencesError ? 'tooManyOccurrences' : startErrorCode;

  function renderOutcome() {
    if (errorCode) {
      return <Notice variant="warning" message={translateValidationCode(errorCode)} />;
    }
    if (preview.data) {
      return <ConsequenceList consequences={listConsequences(preview.data, t)} />;
    }
    return preview.isError && <RetryNotice message={t('countFailed')} onRetry={preview.refetch} />;
  }

  return (
    <ConfirmationSheet
      isOpen={preview.isFetched}
      onClose={onClose}
      title={t('save.title', { title: draft.title })}
      message={canSaveThisOne ? ruleSentence : t('save.ruleChanged')}
      actions={[
        {
          label: t('scope.thisOne'),
          variant: 'tonal',
          isDisabled: !canSaveThisOne,
          onPress: () => onSelect('thisOne'),
        },
        {
          label: t('scope.allFuture'),
          variant: 'tonal',
          isDisabled: errorCode !== null || !preview.data,
          onPress: () => onSelect('allFuture'),
        },
      ]}
    >
      {renderOutcome()}
    </ConfirmationSheet>
  );
}
