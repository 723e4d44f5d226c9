import { useTranslation } from 'react-i18next';

import type { ErrorStateProps } from '../ErrorState';
import { Notice, type NoticeProps } from '../Notice';

export type RetryNoticeProps = Pick<NoticeProps, 'message' | 'style'> &
  Pick<ErrorStateProps, 'onRetry'>;

/** An inline error with a "Try again" action. */
export function RetryNotice({ onRetry, ...noticeProps }: RetryNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice {...noticeProps} variant="error" action={{ label: t('tryAgain'), onPress: onRetry }} />
  );
}
