import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMatchingEventIds } from '../../hooks/selection';
import { useCountValues } from '../../i18n/useCountValues';
import type { RootScreenProps } from '../../navigation/routes';
import { useIsCompactLayout } from '../../theme';
import { SelectionActions } from './SelectionActions';
import { SelectionList } from './SelectionList';
import { useEventSelection } from './useEventSelection';

/** Home's cards under its search and filters, with actions for several of them at once. */
export function SelectionScreen({ navigation, route }: RootScreenProps<'Selection'>) {
  const { filter } = route.params;
  const { t } = useTranslation('selection');
  const toCountValues = useCountValues();
  const { data: matchingIds, isError, refetch } = useMatchingEventIds(filter);
  const { checkedIds, selectedIds, isAllSelected, toggleEvent, toggleAll } =
    useEventSelection(matchingIds);
  const selectedCount = selectedIds.length;
  const isCompact = useIsCompactLayout();
  const toggleKey = isAllSelected ? 'deselectAll' : 'selectAll';
  const placeholder = isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;

  function closeScreen() {
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader
        title={selectedCount === 0 ? t('title') : t('selectedCount', toCountValues(selectedCount))}
        onClose={closeScreen}
        trailing={
          <Button
            variant="tonal"
            size="compact"
            label={t(isCompact ? `compact.${toggleKey}` : toggleKey)}
            aria-label={t(toggleKey)}
            isDisabled={!matchingIds?.length}
            onPress={toggleAll}
          />
        }
      />
      {matchingIds ? (
        <SelectionList
          filter={filter}
          checkedIds={checkedIds}
          onToggle={toggleEvent}
          onClose={closeScreen}
        />
      ) : (
        placeholder
      )}
      <SelectionActions eventIds={selectedIds} sourceList={filter.list} onFinished={closeScreen} />
    </Screen>
  );
}
