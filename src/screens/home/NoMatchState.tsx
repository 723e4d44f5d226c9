import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { EventFilter } from '../../domain/eventList/eventListing';
import type { MatchingAlternative } from '../../domain/eventList/filterAlternatives';
import { useMatchingAlternatives } from '../../hooks/filters';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';
import type { HomeDispatch } from './homeReducer';

export interface NoMatchStateProps {
  filter: EventFilter;
  /** The empty result is that of the previous filter, and `filter` may have matches. */
  isStale: boolean;
  dispatch: HomeDispatch;
}

/** Stays at the top of the list. Alternatives replace the icon, so that they are above the keyboard. */
export function NoMatchState({ filter, isStale, dispatch }: NoMatchStateProps) {
  const { t } = useTranslation(['home', 'common']);
  const { formatNumber } = useFormatter();
  const { data: alternatives = [], isPending } = useMatchingAlternatives(filter, {
    enabled: !isStale,
  });

  function formatAlternative(alternative: MatchingAlternative): string {
    const eventCount = formatNumber(alternative.eventCount);
    const list = t(filter.list === 'went' ? 'common:list.want' : 'common:list.went');
    if (alternative.kind !== 'tag') {
      return t(`noMatch.${alternative.kind}`, { eventCount, list });
    }
    const key = alternative.filter.list === filter.list ? 'noMatch.tag' : 'noMatch.tagInOtherList';
    return t(key, { eventCount, list, name: alternative.tagName });
  }

  if (isPending) {
    return null;
  }
  return (
    <View style={styles.container}>
      {alternatives.length > 0 ? (
        <EmptyState title={t('noMatch.title')} />
      ) : (
        <EmptyState icon="magnify" title={t('noMatch.title')} message={t('noMatch.hint')} />
      )}
      <View style={styles.actions}>
        {alternatives.map(alternative => (
          <Button
            key={formatAlternative(alternative)}
            variant="tonal"
            size="compact"
            label={formatAlternative(alternative)}
            onPress={() => dispatch({ kind: 'applyAlternative', filter: alternative.filter })}
          />
        ))}
        <Button
          variant="text"
          size="compact"
          label={t('noMatch.clear')}
          onPress={() => dispatch({ kind: 'clearConditions' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
  actions: { alignItems: 'center', gap: spacing.sm, marginTop: -spacing.md },
});
