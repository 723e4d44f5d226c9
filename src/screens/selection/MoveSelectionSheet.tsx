import { noop, sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { EVENT_LISTS, type EventList } from '../../domain/events/event';
import { useMoveEvents } from '../../hooks/eventMoves';
import { useMovePreviews, type MovePreview } from '../../hooks/selection';
import { useCountValues } from '../../i18n/useCountValues';
import { ConsequenceList } from '../recurrence/ConsequenceList';
import { useMoveSnackbar } from '../shared/useListMove';

export interface MoveSelectionSheetProps {
  eventIds: readonly string[];
  /** Null when the events can be in either list. */
  sourceList: EventList | null;
  onClose: () => void;
  /** Called after `onClose`, once the move has committed. */
  onMoved: () => void;
}

const CONSEQUENCE_KINDS = [
  { countName: 'activityCount', key: 'activities', icon: 'format-list-bulleted', isWarning: false },
  { countName: 'loneActivityCount', key: 'loneActivities', icon: 'cancel', isWarning: true },
  { countName: 'somedayCount', key: 'someday', icon: 'calendar-question', isWarning: true },
] as const;

export function MoveSelectionSheet(props: MoveSelectionSheetProps) {
  const { eventIds, sourceList, onClose, onMoved } = props;
  const { t } = useTranslation(['selection', 'common']);
  const toCountValues = useCountValues();
  const targetLists = EVENT_LISTS.filter(list => list !== sourceList);
  const previewQuery = useMovePreviews(eventIds, targetLists);
  const { mutate, isPending, isError, variables } = useMoveEvents();
  const showMoveSnackbar = useMoveSnackbar();
  const previews = previewQuery.data ?? [];

  const consequences = CONSEQUENCE_KINDS.flatMap(({ countName, key, ...appearance }) => {
    const count = sumBy(previews, preview => preview[countName]);
    return count === 0 ? [] : { ...appearance, text: t(`move.${key}`, toCountValues(count)) };
  });

  function moveToList({ events, list }: MovePreview) {
    mutate(
      { eventIds: events.map(event => event.id), list },
      {
        onSuccess(move) {
          onClose();
          showMoveSnackbar(move, events, list);
          onMoved();
        },
      },
    );
  }

  function createAction(preview: MovePreview): ButtonProps {
    const { events, list } = preview;
    const isLoading = isPending && variables.list === list;
    return {
      label: t('move.confirm', { ...toCountValues(events.length), list: t(`common:list.${list}`) }),
      isLoading,
      isDisabled: isPending && !isLoading,
      onPress: () => moveToList(preview),
    };
  }

  const actions = previews.filter(preview => preview.events.length > 0).map(createAction);
  const isAllSkipped = previewQuery.isSuccess && actions.length === 0;

  return (
    <ConfirmationSheet
      isOpen={previewQuery.isFetched}
      // Unmounting during the move would skip onMoved.
      onClose={isPending ? noop : onClose}
      title={t(isAllSkipped ? 'move.nothingTitle' : 'move.title')}
      actions={actions}
    >
      <ConsequenceList consequences={consequences} />
      {previewQuery.isError && (
        <RetryNotice message={t('countFailed')} onRetry={previewQuery.refetch} />
      )}
      {isError && <Notice variant="error" message={t('common:error.save')} />}
    </ConfirmationSheet>
  );
}
