import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../context/TodayProvider';
import { type EventSummary } from '../../domain/eventList/eventListing';
import { useFormatter } from '../../i18n';
import { createCostText } from '../../i18n/costText';
import { createScheduleText } from '../../i18n/scheduleText';
import type { CardFooterProps } from './CardFooter';
import { useCardFooters } from './useCardFooters';

export interface EventCardTextOptions {
  event: EventSummary;
  isYearShown: boolean;
  isListShown: boolean;
}

export interface EventCardText {
  date: string;
  countdown: string | null;
  listName: string | null;
  tag: string | null;
  footers: CardFooterProps[];
  accessibleLabel: string;
}

export function useEventCardText(options: EventCardTextOptions): EventCardText {
  const { event, isYearShown, isListShown } = options;
  const { t } = useTranslation(['home', 'common']);
  const formatter = useFormatter();
  const today = useToday();
  const footers = useCardFooters(event);

  const isWant = event.list === 'want';
  const formatDates = isYearShown ? formatter.formatDateRangeWithYear : formatter.formatDateRange;
  const time = isWant && event.startTime ? formatter.formatTime(event.startTime) : null;
  const date = compact([formatDates(event.date, event.endDate), time]).join(' · ');
  const countdown = isWant ? createScheduleText(formatter).formatCountdown(event, today) : null;
  const listName = isListShown ? t(`common:list.${event.list}`) : null;
  const tag = event.firstTagName === null ? null : `#${event.firstTagName}`;
  const accessibleLabel = compact([
    event.title,
    listName,
    date,
    countdown,
    event.isRepeating && t('card.repeats'),
    tag,
    ...event.costTotals.map(createCostText(formatter).describeCost),
    ...footers.flatMap(({ label, value }) => [label, value]),
  ]).join(', ');

  return { date, countdown, listName, tag, footers, accessibleLabel };
}
