import { useTranslation } from 'react-i18next';

import { useShareSchedulePdf, type PdfSubject } from '../../hooks/schedule';
import { useFormatter } from '../../i18n';
import { useShareAction } from '../shared/useShareAction';

/** Shares a PDF, and reports the result in a snackbar. */
export function usePdfExport() {
  const { t } = useTranslation('pdf');
  const formatter = useFormatter();
  const { shareFile, isSharing } = useShareAction(useShareSchedulePdf(), {
    success: t('shared'),
    failure: t('failed'),
  });

  return {
    exportPdf: (subject: PdfSubject) => shareFile({ ...subject, formatter }),
    isExporting: isSharing,
  };
}
