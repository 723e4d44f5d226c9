import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { spacing } from '../../theme';
import type { EventRowSource } from './useEventRows';

export type ListFooterProps = Pick<EventRowSource, 'query'>;

export function ListFooter({ query }: ListFooterProps) {
  const { t } = useTranslation(['home', 'common']);
  if (query.isError) {
    return (
      <Notice
        variant="error"
        message={t('loadMoreFailed')}
        action={{ label: t('common:tryAgain'), onPress: () => void query.refetch() }}
        style={styles.notice}
      />
    );
  }
  return query.hasNextPage ? <LoadingState /> : null;
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.cardGap },
});
