import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTO_COUNT, type PhotoImportReport } from '../../domain/photos/photo';

export function useImportText() {
  const { t } = useTranslation('photos');

  function formatProgress(importedCount: number, totalCount: number): string {
    return t('importing', { number: Math.min(importedCount + 1, totalCount), total: totalCount });
  }

  /** Returns a sentence for each cause of skipped images. */
  function formatWarnings({ failedCount, excessCount }: PhotoImportReport): string[] {
    return compact([
      failedCount > 0 && t('notReadable', { count: failedCount }),
      excessCount > 0 && t('overLimit', { count: excessCount, limit: MAX_PHOTO_COUNT }),
    ]);
  }

  return { formatProgress, formatWarnings };
}
