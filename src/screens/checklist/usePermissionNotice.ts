import { useTranslation } from 'react-i18next';

import type { NoticeProps } from '../../components/Notice';
import type { ChecklistItem } from '../../domain/checklist/checklistItem';
import { useNotificationPermission, useRequestNotificationPermission } from '../../hooks/reminders';
import { useExternalApps } from '../shared/useExternalApps';

/**
 * Returns the warning for a permission that the notification of the saved `item` lacks. An unsaved
 * due date gets none, because the permission is requested when it is saved.
 */
export function usePermissionNotice(item: ChecklistItem | undefined): NoticeProps | null {
  const { t } = useTranslation(['checklist', 'reminder']);
  const { openSystemSettings } = useExternalApps();
  const permission = useNotificationPermission('deadline');
  const { mutate: requestPermission } = useRequestNotificationPermission();
  if (!item?.dueDate || item.isDone || !permission) {
    return null;
  }

  // After a restore, the prompt may not have been shown yet, and iOS lists no setting until it has.
  function allowNotifications() {
    requestPermission('deadline', {
      onSettled: status => {
        if (!status?.isGranted) {
          openSystemSettings('notifications');
        }
      },
    });
  }

  const label = t('notification.allow');
  if (!permission.isGranted) {
    return { message: t('notification.blocked'), action: { label, onPress: allowNotifications } };
  }
  if (!permission.canScheduleExactly) {
    const onPress = () => openSystemSettings('exactAlarms');
    return { message: t('reminder:inexactAlarmWarning'), action: { label, onPress } };
  }
  return null;
}
