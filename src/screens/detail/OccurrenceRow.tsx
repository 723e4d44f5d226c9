import { useTranslation } from 'react-i18next';

import { EventCosts } from '../../components/EventCosts';
import { Row } from '../../components/Row';
import type { EventSummary } from '../../domain/eventList/eventListing';
import { useFormatter } from '../../i18n';
import { createCostText } from '../../i18n/costText';

export interface OccurrenceRowProps {
  event: EventSummary;
  /** Marks the event that Detail is showing. */
  isCurrent?: boolean;
  onPress: () => void;
}

export function OccurrenceRow({ event, isCurrent = false, onPress }: OccurrenceRowProps) {
  const { t } = useTranslation(['detail', 'common']);
  const formatter = useFormatter();
  const title = formatter.formatDateRangeWithYear(event.date, event.endDate);
  const subtitle = isCurrent ? t('occurrences.current') : t(`common:list.${event.list}`);
  const costTexts = event.costTotals.map(createCostText(formatter).describeCost);

  return (
    <Row
      title={title}
      subtitle={subtitle}
      color={isCurrent ? 'accentText' : undefined}
      aria-label={[title, subtitle, ...costTexts].join(', ')}
      value={<EventCosts totals={event.costTotals} />}
      onPress={onPress}
    />
  );
}
