import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { EventSummary } from '../../domain/eventList/eventListing';
import { isTrip } from '../../domain/trips/tripLink';
import { useFormatter } from '../../i18n';
import { useRuleText } from '../recurrence/useRuleText';
import type { CardFooterProps } from './CardFooter';
import { useChecklistFooter } from './useChecklistFooter';

/** The lines under a card's content. A trip's line also holds the progress of its checklist. */
export function useCardFooters(event: EventSummary): CardFooterProps[] {
  const { tripTitle, activityCount, checklist, hiddenDates } = event;
  const { t } = useTranslation(['home', 'trips']);
  const { formatNumber } = useFormatter();
  const { formatRule } = useRuleText();
  const checklistFooter = useChecklistFooter(checklist);
  const isProgressMerged = isTrip(event) && checklist.nextDeadline === null;

  return compact<CardFooterProps | false | null | undefined>([
    tripTitle !== null && {
      icon: 'bag-suitcase-outline',
      label: t('trips:partOfTrip', { title: tripTitle }),
    },
    isTrip(event) && {
      icon: 'format-list-bulleted',
      label: t('trips:activityCount', { count: activityCount }),
      value: isProgressMerged ? checklistFooter?.label : undefined,
    },
    !isProgressMerged && checklistFooter,
    hiddenDates && {
      icon: 'repeat',
      label: formatRule(hiddenDates.rule),
      value: t('card.hiddenDates', { dateCount: formatNumber(hiddenDates.count) }),
    },
  ]);
}
