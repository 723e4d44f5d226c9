import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import type { LocalDate } from '../../domain/dates';
import { useShareSchedulePdf } from '../../hooks/schedule/useShareSchedulePdf';
import { useFormatter } from '../../i18n';
import { buildScheduleHtml } from './pdf/buildScheduleHtml';

/** Shares the PDF of `date`, and reports the result in a snackbar. */
export function usePdfExport(date: LocalDate) {
  const { t } = useTranslation(['pdf', 'common']);
  const formatter = useFormatter();
  const { showSnackbar } = useSnackbar();
  const { mutate, isPending } = useShareSchedulePdf();

  function handleSuccess(isShared: boolean) {
    if (isShared) {
      showSnackbar({ message: t('shared') });
    }
  }

  function handleError() {
    showSnackbar({
      message: t('failed'),
      action: { label: t('common:tryAgain'), onPress: exportPdf },
    });
  }

  function exportPdf() {
    mutate(
      { date, buildHtml: events => buildScheduleHtml(date, events, formatter) },
      { onSuccess: handleSuccess, onError: handleError },
    );
  }

  return { exportPdf, isExporting: isPending };
}
