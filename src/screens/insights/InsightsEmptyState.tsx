import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useToday } from '../../context/TodayProvider';
import { useFormatter } from '../../i18n';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import type { InsightsProps } from './InsightsProps';

export interface InsightsEmptyStateProps extends InsightsProps {
  onShowAllTime: () => void;
}

/** For a period without Went events. */
export function InsightsEmptyState({ insights, onShowAllTime }: InsightsEmptyStateProps) {
  const { t } = useTranslation('insights');
  const { formatYear } = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();

  if (insights.period !== 'allTime' && !insights.isWentListEmpty) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('empty.yearTitle', { year: formatYear(insights.period) })}
        message={t('empty.yearMessage')}
        action={{ label: t('empty.showAllTime'), onPress: onShowAllTime }}
      />
    );
  }
  return (
    <EmptyState
      icon="chart-box-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.addEvent'),
        icon: 'plus',
        onPress: () => navigation.navigate('EventEditor', { list: 'went', date: today }),
      }}
    />
  );
}
