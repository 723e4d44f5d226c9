import { useTranslation } from 'react-i18next';

import { BudgetSummary } from '../../components/BudgetSummary';
import { Row } from '../../components/Row';
import type { EventSummary } from '../../domain/eventList/eventListing';
import { useFormatter } from '../../i18n';

export interface OccurrenceRowProps {
  event: EventSummary;
  /** Marks the event that Detail is showing. */
  isCurrent?: boolean;
  onPress: () => void;
}

export function OccurrenceRow({ event, isCurrent = false, onPress }: OccurrenceRowProps) {
  const { t } = useTranslation(['detail', 'common']);
  const { formatDateRangeWithYear, formatMoney } = useFormatter();
  const [firstTotal, ...otherTotals] = event.costTotals;
  const title = formatDateRangeWithYear(event.date, event.endDate);
  const subtitle = isCurrent ? t('occurrences.current') : t(`common:list.${event.list}`);
  const actualTexts = event.costTotals.map(total => formatMoney(total.actualMinor, total.currency));

  return (
    <Row
      title={title}
      subtitle={subtitle}
      color={isCurrent ? 'accentText' : undefined}
      aria-label={[title, subtitle, ...actualTexts].join(', ')}
      value={
        firstTotal && <BudgetSummary total={firstTotal} otherCurrencyCount={otherTotals.length} />
      }
      onPress={onPress}
    />
  );
}
