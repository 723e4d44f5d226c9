import { AbortError, sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import { MAX_DATE } from '../../domain/dates';
import type { EventRecord } from '../../domain/events/event';
import { SelectionLimitError } from '../../domain/import/selectionLimits';
import { useImportEvents, useUndoImport, type ImportResult } from '../../hooks/imports';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import { useProgress } from '../../hooks/useProgress';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { useImportCountText } from './useImportCountText';

/** Returns the next upcoming event, or else the latest past one. */
function findNearestEvent(events: readonly EventRecord[]): EventRecord | undefined {
  const sortedEvents = sortBy(events, [event => event.date ?? MAX_DATE]);
  return sortedEvents.find(({ list }) => list === 'want') ?? sortedEvents.at(-1);
}

function getFailure(error: Error) {
  if (error instanceof AbortError) {
    return null;
  }
  return error instanceof SelectionLimitError ? error.code : ('addFailed' as const);
}

/**
 * Imports the events once, then shows the nearest one on Home and offers Undo. A user who has left
 * the screen meanwhile gets only the snackbar.
 */
export function useImportSubmission() {
  const { t } = useTranslation(['exchange', 'common']);
  const navigation = useRootNavigation();
  const formatCounts = useImportCountText('result');
  const { showSnackbar } = useSnackbar();
  const [progress, reportProgress] = useProgress();
  const { mutateAsync: undoImport } = useUndoImport();

  function offerUndo(message: string, result: ImportResult) {
    function handleUndo() {
      showSnackbar({ message: t('import.undoing') });
      undoImport(result).then(
        () => showSnackbar({ message: t('import.undone') }),
        () => offerUndo(t('import.undoFailed'), result),
      );
    }
    showSnackbar({ message, action: { label: t('common:undo'), onPress: handleUndo } });
  }

  function formatResult({ addedEvents, formerEvents }: ImportResult): string {
    const [firstEvent] = addedEvents;
    return firstEvent && addedEvents.length + formerEvents.length === 1
      ? t('import.addedEvent', { title: firstEvent.title })
      : formatCounts(addedEvents.length, formerEvents.length);
  }

  const { mutate, isPending, error, isCancelling, cancelOperation } = useImportEvents({
    onProgress: reportProgress,
    onSuccess: result => offerUndo(formatResult(result), result),
    onError: importError => {
      reportProgress(0);
      const failure = getFailure(importError);
      if (failure && !navigation.isFocused()) {
        showSnackbar({ message: t(`import.${failure}`) });
      }
    },
  });

  const submitImport = useMutateOnce(mutate, ({ addedEvents, formerEvents }) => {
    const event = findNearestEvent([...addedEvents, ...formerEvents]);
    navigation.popTo('Home', {
      request: event && { kind: 'showEvent', eventId: event.id, list: event.list },
    });
  });

  return {
    submitImport,
    progress,
    isImporting: isPending,
    cancelImport: cancelOperation,
    isCancelling,
    failure: error && getFailure(error),
  };
}
