import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/MenuSheet';
import type { EventRecord } from '../../domain/events/event';
import { useShareEventFile } from '../../hooks/exports';
import { useShareAction } from '../shared/useShareAction';

/** Returns the menu action that shares `event` as a calendar file. */
export function useAddToCalendarAction(event: EventRecord): MenuAction {
  const { t } = useTranslation('exchange');
  const { shareFile, isSharing } = useShareAction(useShareEventFile(), {
    success: t('calendar.shareFile'),
    failure: t('event.failed'),
  });

  return {
    label: t('event.action'),
    subtitle: t('event.hint'),
    icon: 'calendar-plus',
    isDisabled: isSharing,
    onPress: () => shareFile(event),
  };
}
