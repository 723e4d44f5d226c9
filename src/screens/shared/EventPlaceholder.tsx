import type { QueryStatus } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRootNavigation } from '../../navigation/useTypedNavigation';

export interface EventPlaceholderProps {
  title: string;
  /** The status of the event's query. `success` means that the event no longer exists. */
  status: QueryStatus;
  onRetry: () => unknown;
}

/** Replaces a screen whose event is loading, failed to load or was deleted. */
export function EventPlaceholder({ title, status, onRetry }: EventPlaceholderProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={() => navigation.goBack()} />
      {status === 'pending' && <LoadingState />}
      {status === 'error' && <ErrorState onRetry={onRetry} />}
      {status === 'success' && (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('missingEvent.title')}
          message={t('missingEvent.message')}
          action={{ label: t('missingEvent.action'), onPress: () => navigation.popToTop() }}
        />
      )}
    </Screen>
  );
}
