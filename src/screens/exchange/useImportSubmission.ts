import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import type { ImportCandidate } from '../../domain/calendar/importPreview';
import type { EventRecord } from '../../domain/events/event';
import { useImportEvents } from '../../hooks/exchange/useImportEvents';
import { useProgress } from '../../hooks/useProgress';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { useCountValues } from './useCountValues';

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
  const { mutateAsync, isPending, isError } = useImportEvents(reportProgress);
  // A second press can arrive before isPending has rendered.
  const isImportStartedRef = useRef(false);

  function handleSuccess(events: EventRecord[]) {
    showSnackbar({ message: t('import.added', getCountValues(events.length)) });
    const event = events.find(({ list }) => list === 'want') ?? events.at(-1);
    if (navigation.isFocused()) {
      navigation.popTo('Home', {
        request: event && { kind: 'showEvent', eventId: event.id, list: event.list },
      });
    }
  }

  function handleError() {
    isImportStartedRef.current = false;
    if (!navigation.isFocused()) {
      showSnackbar({ message: t('import.addFailed') });
    }
  }

  function submitImport(candidates: readonly ImportCandidate[]) {
    if (!isImportStartedRef.current) {
      isImportStartedRef.current = true;
      reportProgress(0);
      mutateAsync(candidates).then(handleSuccess, handleError);
    }
  }

  return { submitImport, progress, isImporting: isPending, hasImportFailed: isError };
}
