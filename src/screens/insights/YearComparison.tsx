import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useToday } from '../../context/TodayProvider';
import { mergeConversionFlags } from '../../domain/budget/costs';
import { getYear } from '../../domain/dates';
import { useFormatter } from '../../i18n';
import type { InsightsProps } from './InsightsProps';

interface ChangeRowProps {
  title: string;
  change: number;
  /** The text of `change`, with its sign. */
  signedChangeText: string;
  subtitle: string;
}

function getTrendIcon(change: number): IconName {
  if (change === 0) {
    return 'trending-neutral';
  }
  return change > 0 ? 'trending-up' : 'trending-down';
}

function ChangeRow({ title, change, signedChangeText, subtitle }: ChangeRowProps) {
  const { t } = useTranslation('insights');
  const changeText = change === 0 ? t('comparison.noChange') : signedChangeText;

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
  const { formatMoney, formatSignedMoney, formatNumber, formatYear } = useFormatter();
  const isCurrentYear = insights.period === getYear(useToday());
  const { wentTotals, previousYear, currency } = insights;
  if (!previousYear) {
    return null;
  }
  const year = formatYear(previousYear.year);
  const previous = previousYear.totals;
  const countChange = wentTotals.eventCount - previous.eventCount;
  const spendingChange = wentTotals.actualMinor - previous.actualMinor;
  const { isActualConverted } = mergeConversionFlags([wentTotals, previous]);
  const previousSpending = formatMoney(previous.actualMinor, currency, previous.isActualConverted);

  return (
    <Section
      label={t('comparison.title', { year })}
      footnote={isCurrentYear ? t('comparison.partialYear', { year }) : undefined}
    >
      <RowGroup>
        <ChangeRow
          title={t('events')}
          change={countChange}
          signedChangeText={(countChange > 0 ? '+' : '') + formatNumber(countChange)}
          subtitle={t('comparison.previousValue', {
            value: formatNumber(previous.eventCount),
            year,
          })}
        />
        {(wentTotals.actualMinor > 0 || previous.actualMinor > 0) && (
          <ChangeRow
            title={t('spent')}
            change={spendingChange}
            signedChangeText={formatSignedMoney(spendingChange, currency, isActualConverted)}
            subtitle={t('comparison.previousValue', { value: previousSpending, year })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
