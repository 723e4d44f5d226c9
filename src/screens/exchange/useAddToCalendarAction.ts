import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/MenuSheet';
import type { EventRecord } from '../../domain/events/event';
import { isDated } from '../../domain/events/eventDates';
import { useShareEventFile } from '../../hooks/exports';
import { useShareAction } from '../shared/useShareAction';

/** Returns the menu action that shares `event` as a calendar file, or null for a Someday event. */
export function useAddToCalendarAction(event: EventRecord): MenuAction | null {
  const { t } = useTranslation('exchange');
  const { shareFile, isSharing } = useShareAction(useShareEventFile(), {
    success: t('calendar.shareFile'),
    failure: t('event.failed'),
  });

  if (!isDated(event)) {
    return null;
  }
  return {
    label: t('event.action'),
    subtitle: t('event.hint'),
    icon: 'calendar-plus',
    isDisabled: isSharing,
    onPress: () => shareFile(event),
  };
}
