import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadingState } from '../../components/LoadingState';
import { RetryNotice } from '../../components/RetryNotice';
import { spacing } from '../../theme';
import type { EventRows } from './useEventRows';

export type ListFooterProps = Pick<EventRows, 'query'>;

export function ListFooter({ query }: ListFooterProps) {
  const { t } = useTranslation('home');
  if (query.isError) {
    return (
      <RetryNotice message={t('loadMoreFailed')} onRetry={query.refetch} style={styles.notice} />
    );
  }
  return query.hasNextPage ? <LoadingState /> : null;
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.cardGap },
});
