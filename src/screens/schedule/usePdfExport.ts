import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/dates';
import { useShareSchedulePdf } from '../../hooks/schedule';
import { useFormatter } from '../../i18n';
import { useShareAction } from '../shared/useShareAction';

/** Shares the PDF of `date`, and reports the result in a snackbar. */
export function usePdfExport(date: LocalDate) {
  const { t } = useTranslation('pdf');
  const formatter = useFormatter();
  const { shareFile, isSharing } = useShareAction(useShareSchedulePdf(), {
    success: t('shared'),
    failure: t('failed'),
  });

  return { exportPdf: () => shareFile({ date, formatter }), isExporting: isSharing };
}
