import { useTranslation } from 'react-i18next';

import type { RecoveredFile } from '../../hooks/recovery';
import { useCountValues } from '../../i18n/useCountValues';

/**
 * `countText` is such as `2 photos and 1 ticket`. `textGroup` is the key of the messages that suit
 * `files`, which mention tickets only if there is one.
 */
export function useRecoveredFileText(files: readonly RecoveredFile[]) {
  const { t } = useTranslation('recovery');
  const getCountValues = useCountValues();
  const attachmentCount = files.filter(file => file.isAttachment).length;
  const photoCount = files.length - attachmentCount;
  const photos = t('count.photos', getCountValues(photoCount));
  const attachments = t('count.attachments', getCountValues(attachmentCount));

  if (attachmentCount === 0) {
    return { textGroup: 'photos', countText: photos } as const;
  }
  const countText = photoCount === 0 ? attachments : t('count.both', { photos, attachments });
  return { textGroup: 'files', countText } as const;
}
