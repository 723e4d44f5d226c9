import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

export interface ErrorStateProps {
  /** `title` and `message` default to the generic load error. */
  title?: string;
  message?: string;
  /** The result is ignored, so a query's `refetch` can be passed as it is. */
  onRetry: () => unknown;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="rose"
      title={title ?? t('error.loadTitle')}
      message={message ?? t('error.load')}
      action={{ label: t('tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
