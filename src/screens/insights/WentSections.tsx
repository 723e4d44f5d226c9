import { useTranslation } from 'react-i18next';

import { FigureRow } from '../../components/FigureRow';
import { NumberBadge } from '../../components/NumberBadge';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useFormatter } from '../../i18n';
import { Breakdowns } from './Breakdowns';
import { ChartCard } from './ChartCard';
import type { InsightsProps } from './InsightsProps';
import { YearComparison } from './YearComparison';

export function WentSections({ insights }: InsightsProps) {
  const { t } = useTranslation('insights');
  const { formatMoney, formatNumber } = useFormatter();
  const { wentTotals, currency } = insights;
  const { distinctCount, mostVisited } = insights.destinations;

  return (
    <>
      <FigureRow
        figures={[
          {
            label: t('figures.events', { count: wentTotals.eventCount }),
            value: formatNumber(wentTotals.eventCount),
          },
          {
            label: t('figures.destinations', { count: distinctCount }),
            value: formatNumber(distinctCount),
          },
          {
            label: t('spent'),
            value: formatMoney(wentTotals.actualMinor, currency, wentTotals.isActualConverted),
          },
        ]}
      />
      <ChartCard insights={insights} />
      <Breakdowns insights={insights} />
      {mostVisited.length > 0 && (
        <Section label={t('mostVisited')}>
          <RowGroup>
            {mostVisited.map(({ name, eventCount }, index) => (
              <Row
                key={name}
                accessible
                leading={
                  <NumberBadge number={index + 1} variant={index === 0 ? 'filled' : 'muted'} />
                }
                title={name}
                value={t('visitCount', { count: eventCount })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <YearComparison insights={insights} />
    </>
  );
}
