import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import type { EventRecord } from '../../domain/events/event';
import type { CopyRequest } from '../../domain/schedule/eventCopy';
import { useCopyEvents, useUndoCopy } from '../../hooks/schedule';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import { useRootNavigation } from '../../navigation/useTypedNavigation';

/** Creates the copies once, then shows them in the target date's schedule, or else in Want. */
export function useCopySubmission() {
  const { t } = useTranslation(['copy', 'common']);
  const navigation = useRootNavigation();
  const { showSnackbar } = useSnackbar();
  const { mutateAsync: undoCopy } = useUndoCopy();

  function showUndoFailure() {
    showSnackbar({ message: t('undoFailed') });
  }

  function offerUndo(copies: EventRecord[], request: CopyRequest) {
    const [firstCopy] = copies;
    const isSingleCopy = firstCopy !== undefined && request.eventIds.length === 1;
    const list = t(`common:list.${(isSingleCopy ? firstCopy : request).list}`);
    const onPress = () => void undoCopy(copies).catch(showUndoFailure);
    showSnackbar({
      message: isSingleCopy
        ? t('copiedEvent', { title: firstCopy.title, list })
        : t('copiedEvents', { eventCount: copies.length, list }),
      action: { label: t('common:undo'), onPress },
    });
  }

  const { mutate, isPending, isError } = useCopyEvents({
    onSuccess: offerUndo,
    onError: () => {
      if (!navigation.isFocused()) {
        showSnackbar({ message: t('copyFailed') });
      }
    },
  });

  function showCopies([firstCopy]: EventRecord[], { targetDate, list }: CopyRequest) {
    if (targetDate === null) {
      navigation.popTo('Home', {
        request: firstCopy && { kind: 'showEvent', eventId: firstCopy.id, list },
      });
    } else {
      navigation.popTo('DaySchedule', { date: targetDate });
    }
  }

  const submitCopy = useMutateOnce(mutate, showCopies);

  return { submitCopy, isCopying: isPending, hasCopyFailed: isError };
}
