import { useTranslation } from 'react-i18next';

import type { ChecklistSummary } from '../../domain/checklist/deadlines';
import { useDeadlineDescription } from '../checklist/useDeadlineDescription';
import type { CardFooterProps } from './CardFooter';

const URGENCY_ICONS = {
  overdue: 'alert-circle-outline',
  near: 'alarm',
  later: 'calendar-clock-outline',
} as const;

/** Describes the next open deadline, or else the progress. Null for an event without either. */
export function useChecklistFooter(checklist: ChecklistSummary): CardFooterProps | null {
  const { itemCount, doneCount, nextDeadline } = checklist;
  const { t } = useTranslation('checklist');
  const describeDeadline = useDeadlineDescription();

  if (nextDeadline) {
    const { statusText, urgency, color } = describeDeadline(nextDeadline);
    return { icon: URGENCY_ICONS[urgency], label: nextDeadline.text, value: statusText, color };
  }
  if (itemCount === 0) {
    return null;
  }
  const label = t('cardProgress', { doneCount, count: itemCount });
  return { icon: 'checkbox-marked-circle-outline', label };
}
