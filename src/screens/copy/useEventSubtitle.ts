import { useTranslation } from 'react-i18next';

import type { EventFields } from '../../domain/events/event';
import { useFormatter } from '../../i18n';

/** Returns a function that distinguishes events with one title, as in `Sat 9 Jan 2027 · Want`. */
export function useEventSubtitle() {
  const { t } = useTranslation();
  const { formatDateRangeWithYear } = useFormatter();
  return ({ date, endDate, list }: Pick<EventFields, 'date' | 'endDate' | 'list'>) =>
    `${formatDateRangeWithYear(date, endDate)} · ${t(`list.${list}`)}`;
}
