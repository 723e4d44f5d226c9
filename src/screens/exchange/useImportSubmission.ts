import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import { useImportEvents } from '../../hooks/imports';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import { useProgress } from '../../hooks/useProgress';
import { useCountValues } from '../../i18n/useCountValues';
import { useRootNavigation } from '../../navigation/useTypedNavigation';

/**
 * Adds the events once, then shows the next upcoming or the latest past one on Home. A user who
 * has left the screen meanwhile gets only a snackbar.
 */
export function useImportSubmission() {
  const { t } = useTranslation('exchange');
  const navigation = useRootNavigation();
  const getCountValues = useCountValues();
  const { showSnackbar } = useSnackbar();
  const [progress, reportProgress] = useProgress();
  const { mutate, isPending, isError } = useImportEvents({
    onProgress: reportProgress,
    onSuccess: events => {
      const [firstEvent] = events;
      showSnackbar({
        message:
          firstEvent && events.length === 1
            ? t('import.addedEvent', { title: firstEvent.title })
            : t('import.added', getCountValues(events.length)),
      });
    },
    onError: () => {
      reportProgress(0);
      if (!navigation.isFocused()) {
        showSnackbar({ message: t('import.addFailed') });
      }
    },
  });

  const submitImport = useMutateOnce(mutate, events => {
    const event = events.find(({ list }) => list === 'want') ?? events.at(-1);
    navigation.popTo('Home', {
      request: event && { kind: 'showEvent', eventId: event.id, list: event.list },
    });
  });

  return { submitImport, progress, isImporting: isPending, hasImportFailed: isError };
}
