import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useToday } from '../../context/TodayProvider';
import { getYear } from '../../domain/dates';
import { useFormatter } from '../../i18n';
import type { InsightsProps } from './InsightsProps';

interface ChangeRowProps {
  title: string;
  value: number;
  previousValue: number;
  previousYearText: string;
  formatValue: (value: number) => string;
}

function getTrendIcon(change: number): IconName {
  if (change === 0) {
    return 'trending-neutral';
  }
  return change > 0 ? 'trending-up' : 'trending-down';
}

function ChangeRow({ title, value, previousValue, previousYearText, formatValue }: ChangeRowProps) {
  const { t } = useTranslation('insights');
  const change = value - previousValue;
  const plusSign = change > 0 ? '+' : '';
  const changeText = change === 0 ? t('comparison.noChange') : plusSign + formatValue(change);
  const subtitle = t('comparison.previousValue', {
    value: formatValue(previousValue),
    year: previousYearText,
  });

  return (
    <Row
      accessible
      role="group"
      aria-label={[title, changeText, subtitle].join(', ')}
      icon={getTrendIcon(change)}
      tone="teal"
      title={title}
      subtitle={subtitle}
      trailing={<AppText variant="tableStrong">{changeText}</AppText>}
    />
  );
}

export function YearComparison({ insights }: InsightsProps) {
  const { t } = useTranslation('insights');
  const { formatMoney, formatNumber, formatYear } = useFormatter();
  const isCurrentYear = insights.period === getYear(useToday());
  const { wentTotals, previousYear, currency } = insights;
  if (!previousYear) {
    return null;
  }
  const year = formatYear(previousYear.year);

  return (
    <Section
      label={t('comparison.title', { year })}
      footnote={isCurrentYear ? t('comparison.partialYear', { year }) : undefined}
    >
      <RowGroup>
        <ChangeRow
          title={t('events')}
          value={wentTotals.eventCount}
          previousValue={previousYear.totals.eventCount}
          previousYearText={year}
          formatValue={formatNumber}
        />
        {(wentTotals.actualMinor > 0 || previousYear.totals.actualMinor > 0) && (
          <ChangeRow
            title={t('spent')}
            value={wentTotals.actualMinor}
            previousValue={previousYear.totals.actualMinor}
            previousYearText={year}
            formatValue={minor => formatMoney(minor, currency)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
