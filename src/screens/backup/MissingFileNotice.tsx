import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { BackupSummary } from '../../domain/backup/summary';

export interface MissingFileNoticeProps {
  summary: BackupSummary;
  /** `ready` describes a new backup, and `confirming` one that is about to be restored. */
  step: 'ready' | 'confirming';
}

/** Renders nothing when the archive has every photo and attachment. */
export function MissingFileNotice({ summary, step }: MissingFileNoticeProps) {
  const { t } = useTranslation('backup');
  const { missingPhotoCount, missingAttachmentCount } = summary;
  const lines = compact([
    missingPhotoCount > 0 && t(`${step}.missingPhotos`, { count: missingPhotoCount }),
    missingAttachmentCount > 0 &&
      t(`${step}.missingAttachments`, { count: missingAttachmentCount }),
  ]);
  return lines.length > 0 ? <Notice variant="warning" message={lines.join('\n')} /> : null;
}
