import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import {
  EMPTY_FILTER,
  hasFilterConditions,
  type EventFilter,
} from '../../domain/eventList/eventListing';
import { useEventPages } from '../../hooks/eventList';
import { spacing, useIsCompactLayout } from '../../theme';
import { RestoreButton } from '../backup/RestoreButton';
import { ImportButtons } from '../exchange/ImportButtons';
import { EmptyIllustration } from './EmptyIllustration';
import { NoMatchState } from './NoMatchState';
import type { EventRows } from './useEventRows';
import type { HomeDispatch } from './homeReducer';

interface FilterProps {
  filter: EventFilter;
  dispatch: HomeDispatch;
}

export type ListPlaceholderProps = FilterProps & Pick<EventRows, 'query'>;

/** Offers imports and a restore only without any event, so that one empty list suggests no data loss. */
function EmptyListAction({ filter, dispatch }: FilterProps) {
  const { t } = useTranslation(['home', 'common']);
  const { data, isPending } = useEventPages(EMPTY_FILTER);
  const otherList = data?.pages[0]?.events.find(event => event.list !== filter.list)?.list;
  if (isPending) {
    return null;
  }
  return otherList ? (
    <Button
      variant="outline"
      label={t('empty.showOtherList', { list: t(`common:list.${otherList}`) })}
      onPress={() => dispatch({ kind: 'selectList', list: otherList })}
    />
  ) : (
    <View style={styles.sources}>
      <ImportButtons />
      <RestoreButton />
    </View>
  );
}

/** What the list shows while it has no rows. */
export function ListPlaceholder({ filter, query, dispatch }: ListPlaceholderProps) {
  const { t } = useTranslation('home');
  const isCompact = useIsCompactLayout();
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <LoadingState />;
  }
  if (hasFilterConditions(filter)) {
    return <NoMatchState filter={filter} isStale={query.isPlaceholderData} dispatch={dispatch} />;
  }
  if (query.isPlaceholderData) {
    return null;
  }
  return (
    <View style={styles.empty}>
      <View>
        <EmptyState
          // In a compact layout, the illustration would push the actions under the "+" button.
          illustration={!isCompact && <EmptyIllustration />}
          title={t('empty.title')}
          message={t(`empty.message.${filter.list ?? 'went'}`)}
        />
      </View>
      <View style={styles.actions}>
        <EmptyListAction filter={filter} dispatch={dispatch} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', marginHorizontal: -spacing.screenMargin },
  sources: { gap: spacing.sm },
  actions: {
    alignItems: 'center',
    marginTop: -spacing.md,
    paddingHorizontal: spacing.screenMargin,
  },
});
