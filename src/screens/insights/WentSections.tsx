import { useTranslation } from 'react-i18next';

import { FigureRow } from '../../components/FigureRow';
import { useFormatter } from '../../i18n';
import { PlacesSection } from '../places/PlacesSection';
import { Breakdowns } from './Breakdowns';
import { ChartCard } from './ChartCard';
import type { InsightsProps } from './InsightsProps';
import { YearComparison } from './YearComparison';

export function WentSections({ insights }: InsightsProps) {
  const { t } = useTranslation('insights');
  const { formatMoney, formatNumber } = useFormatter();
  const { wentTotals, currency, places, period } = insights;

  return (
    <>
      <FigureRow
        figures={[
          {
            label: t('figures.events', { count: wentTotals.eventCount }),
            value: formatNumber(wentTotals.eventCount),
          },
          {
            label: t('figures.destinations', { count: places.length }),
            value: formatNumber(places.length),
          },
          {
            label: t('spent'),
            value: formatMoney(wentTotals.actualMinor, currency, wentTotals.isActualConverted),
          },
        ]}
      />
      <ChartCard insights={insights} />
      <Breakdowns insights={insights} />
      {places.length > 0 && <PlacesSection places={places} period={period} />}
      <YearComparison insights={insights} />
    </>
  );
}
