import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/MenuSheet';
import { useSnackbar } from '../../components/Snackbar';
import type { EventRecord } from '../../domain/events/event';
import { useShareEventFile } from '../../hooks/exchange/useShareEventFile';

/** Returns the menu action that shares `event` as a calendar file. */
export function useAddToCalendarAction(event: EventRecord): MenuAction {
  const { t } = useTranslation(['exchange', 'common']);
  const { showSnackbar } = useSnackbar();
  const { mutate, isPending } = useShareEventFile();

  function shareEvent() {
    mutate(event, {
      onSuccess: isShared => {
        if (isShared) {
          showSnackbar({ message: t('calendar.shareFile') });
        }
      },
      onError: () =>
        showSnackbar({
          message: t('event.failed'),
          action: { label: t('common:tryAgain'), onPress: shareEvent },
        }),
    });
  }

  return {
    label: t('event.action'),
    subtitle: t('event.hint'),
    icon: 'calendar-plus',
    isDisabled: isPending,
    onPress: shareEvent,
  };
}
