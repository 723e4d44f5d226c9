import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { InsightsPeriod } from '../../domain/insights/insights';
import { useInsights } from '../../hooks/insights';
import { useSessionState } from '../../hooks/useSessionState';
import type { RootScreenProps } from '../../navigation/routes';
import { CostExportSection } from '../exchange/CostExportSection';
import { PeriodSelector } from '../shared/PeriodSelector';
import { CurrencySelector } from './CurrencySelector';
import { InsightsEmptyState } from './InsightsEmptyState';
import { WantSection } from './WantSection';
import { WentSections } from './WentSections';

export function InsightsScreen({ navigation }: RootScreenProps<'Insights'>) {
  const { t } = useTranslation('insights');
  const [period, setPeriod] = useSessionState<InsightsPeriod | null>('insightsPeriod', null);
  const [currency, setCurrency] = useState<string | null>(null);
  const { data: insights, status, refetch } = useInsights({ period, currency });

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        onBack={() => navigation.goBack()}
        trailing={
          insights && (
            <PeriodSelector period={insights.period} years={insights.years} onSelect={setPeriod} />
          )
        }
      />
      {status === 'pending' && <LoadingState />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && (
        // The key resets the scroll position, the selected bar and the expanded lists.
        <ScreenScrollView key={insights.period}>
          <CurrencySelector insights={insights} onSelect={setCurrency} />
          {insights.wentTotals.eventCount > 0 ? (
            <WentSections insights={insights} />
          ) : (
            <InsightsEmptyState insights={insights} onShowAllTime={() => setPeriod('allTime')} />
          )}
          <WantSection insights={insights} />
          {insights.currencies.length > 0 && <CostExportSection />}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
