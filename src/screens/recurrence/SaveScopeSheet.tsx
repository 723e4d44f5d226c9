import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import type { EventDetails, EventDraft } from '../../domain/events/eventDraft';
import type { SeriesScope } from '../../domain/recurrence/series';
import { SeriesEditError } from '../../domain/recurrence/SeriesEditError';
import { useEventSavePreview } from '../../hooks/events';
import { SaveConsequences } from './SaveConsequences';
import { useRuleText } from './useRuleText';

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

/** Has a button for each possible scope. The sheet is open while the component is mounted. */
export function SaveScopeSheet({ edit, onSelect, onClose }: SaveScopeSheetProps) {
  const { event, draft, scopes } = edit;
  const { t } = useTranslation('recurrence');
  const { formatRuleSentence, formatFailure } = useRuleText();
  const preview = useEventSavePreview({ eventId: event.id, draft, scope: 'allFuture' });
  const failure = preview.error instanceof SeriesEditError ? preview.error.failure : null;
  const canSaveThisOne = scopes.includes('thisOne');
  // A changed rule is stated as it will be saved.
  const statedRule = canSaveThisOne
    ? event.recurrence
    : draft.recurrence && preview.data?.recurrence;

  function renderOutcome() {
    if (failure) {
      return <Notice variant="warning" message={formatFailure(failure)} />;
    }
    if (preview.data) {
      const label = canSaveThisOne ? t('scope.allFuture') : undefined;
      return <SaveConsequences event={event} summary={preview.data} label={label} />;
    }
    return preview.isError && <RetryNotice message={t('countFailed')} onRetry={preview.refetch} />;
  }

  return (
    <ConfirmationSheet
      isOpen={preview.isFetched}
      onClose={onClose}
      title={t('save.title', { title: draft.title })}
      message={statedRule ? formatRuleSentence(statedRule) : undefined}
      actions={compact<ButtonProps | false>([
        canSaveThisOne && {
          label: t('scope.thisOne'),
          variant: 'tonal',
          onPress: () => onSelect('thisOne'),
        },
        !failure && {
          label: t(canSaveThisOne ? 'scope.allFuture' : 'save.confirm'),
          variant: canSaveThisOne ? 'tonal' : 'primary',
          isDisabled: !preview.data,
          onPress: () => onSelect('allFuture'),
        },
      ])}
    >
      {renderOutcome()}
    </ConfirmationSheet>
  );
}
