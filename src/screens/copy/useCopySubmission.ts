import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import { useCopyEvents } from '../../hooks/schedule';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import { useRootNavigation } from '../../navigation/useTypedNavigation';

/** Creates the copies once, then shows them in the Day Schedule of the target date. */
export function useCopySubmission() {
  const { t } = useTranslation(['copy', 'common']);
  const navigation = useRootNavigation();
  const { showSnackbar } = useSnackbar();
  const { mutate, isPending, isError } = useCopyEvents();

  const submitCopy = useMutateOnce(mutate, (count, { targetDate, list }) => {
    showSnackbar({ message: t('copied', { count, list: t(`common:list.${list}`) }) });
    navigation.popTo('DaySchedule', { date: targetDate });
  });

  return { submitCopy, isCopying: isPending, hasCopyFailed: isError };
}
