import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';

export interface CountErrorNoticeProps {
  /** The result is ignored, so a query's `refetch` can be passed as it is. */
  onRetry: () => unknown;
}

/** Explains why "All future" is disabled when the events that it affects could not be read. */
export function CountErrorNotice({ onRetry }: CountErrorNoticeProps) {
  const { t } = useTranslation(['recurrence', 'common']);
  return (
    <Notice
      variant="error"
      message={t('countFailed')}
      action={{ label: t('common:tryAgain'), onPress: () => void onRetry() }}
    />
  );
}
