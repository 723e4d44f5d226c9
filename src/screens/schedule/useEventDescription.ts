import { useTranslation } from 'react-i18next';

import type { DayEvent } from '../../domain/schedule/daySchedule';
import { useFormatter } from '../../i18n';

/** Names the first destination, or the genre of an event without destinations. */
export function useEventDescription({ destinations, genre }: DayEvent): string | null {
  const { t } = useTranslation('schedule');
  const { formatGenreName } = useFormatter();
  const name = destinations[0]?.name;
  if (name === undefined) {
    return genre && formatGenreName(genre);
  }
  const otherCount = destinations.length - 1;
  return otherCount > 0 ? t('moreDestinations', { name, otherCount }) : name;
}
