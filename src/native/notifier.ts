import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { LocalDateTime } from '../domain/dates';
import { getDailyReminderId } from '../domain/reminder/notifications';
import { toZonedInstant } from '../domain/timeZone';
import { i18n } from '../i18n';
import type { Clock } from '../interfaces/Clock';
import type { NotificationPermissionStatus, Notifier } from '../interfaces/Notifier';
import { COLORS } from '../theme/colors';
import { createPressSubscriber } from './notificationPresses';

const CHANNEL_ID = 'daily-reminder';
const GRANTED_STATUSES = [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL];

/** Notifee reports the alarm setting as enabled on iOS and before Android 12. */
function canScheduleExactly(settings: NotificationSettings): boolean {
  return settings.android.alarm === AndroidNotificationSetting.ENABLED;
}

async function getPermissionStatus(): Promise<NotificationPermissionStatus> {
  const settings = await notifee.getNotificationSettings();
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return {
    isGranted: GRANTED_STATUSES.includes(settings.authorizationStatus) && !isChannelBlocked,
    canScheduleExactly: canScheduleExactly(settings),
  };
}

/** Without the exact-alarm permission, Notifee discards an exact trigger and reports no error. */
async function selectAlarmType(): Promise<AlarmType> {
  return canScheduleExactly(await notifee.getNotificationSettings())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

function buildNotification(time: LocalDateTime, eventCount: number): Notification {
  return {
    id: getDailyReminderId(time),
    title: i18n.t('reminder:notificationTitle'),
    body: i18n.t('reminder:notificationBody', { eventCount }),
    data: { date: time.date },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: COLORS.light.accent,
      // Without this action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function createNotifier(clock: Clock): Notifier {
  return {
    getPermissionStatus,
    subscribeToPress: createPressSubscriber(),
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelTriggerNotifications(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async schedule(time, count) {
      const name = i18n.t('reminder:channelName');
      await notifee.createChannel({ id: CHANNEL_ID, name, sound: 'default' });
      const alarmType = await selectAlarmType();
      const timestamp = toZonedInstant(time, clock.getTimeZone()).getTime();
      // Notifee throws for a past timestamp, and `time` can pass during the calls above.
      if (timestamp <= clock.getCurrentTime().getTime()) {
        return;
      }
      await notifee.createTriggerNotification(buildNotification(time, count), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type: alarmType },
      });
    },

    async requestPermission() {
      await notifee.requestPermission();
      return getPermissionStatus();
    },

    // Notifee's method does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
  };
}
