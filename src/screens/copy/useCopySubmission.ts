import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import type { CopyRequest } from '../../domain/eventCopy';
import { useCopyEvents } from '../../hooks/schedule/useCopyEvents';
import { useRootNavigation } from '../../navigation/useTypedNavigation';

/** Creates the copies once, then shows them in the Day Schedule of the target date. */
export function useCopySubmission() {
  const { t } = useTranslation(['copy', 'common']);
  const navigation = useRootNavigation();
  const { showSnackbar } = useSnackbar();
  const { mutate, isPending, isError } = useCopyEvents();
  // A second press can arrive before isPending has rendered.
  const isCopyStartedRef = useRef(false);

  function handleSuccess(count: number, { targetDate, list }: CopyRequest) {
    showSnackbar({ message: t('copied', { count, list: t(`common:list.${list}`) }) });
    navigation.popTo('DaySchedule', { date: targetDate });
  }

  function handleError() {
    isCopyStartedRef.current = false;
  }

  function submitCopy(request: CopyRequest) {
    if (!isCopyStartedRef.current) {
      isCopyStartedRef.current = true;
      mutate(request, { onSuccess: handleSuccess, onError: handleError });
    }
  }

  return { submitCopy, isCopying: isPending, hasCopyFailed: isError };
}
