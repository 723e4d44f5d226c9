import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Linking, Platform } from 'react-native';

import type { LocalDateTime } from '../domain/dates';
import {
  getDailyReminderId,
  type NotificationKind,
  type NotificationTarget,
} from '../domain/reminder/notifications';
import { toZonedInstant } from '../domain/timeZone';
import { i18n } from '../i18n';
import type { Clock } from '../interfaces/Clock';
import type { NotificationPermissionStatus, Notifier } from '../interfaces/Notifier';
import { COLORS } from '../theme/colors';
import { createPressSubscriber } from './notificationPresses';

interface NotificationContent {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  target: NotificationTarget;
}

const CHANNELS = {
  dailyReminder: { id: 'daily-reminder', nameKey: 'reminder:channelName' },
  deadline: { id: 'deadline', nameKey: 'checklist:notification.channelName' },
} as const;
const GRANTED_STATUSES = [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL];

/** Notifee reports the alarm setting as enabled on iOS and before Android 12. */
function canScheduleExactly(settings: NotificationSettings): boolean {
  return settings.android.alarm === AndroidNotificationSetting.ENABLED;
}

async function getPermissionStatus(kind: NotificationKind): Promise<NotificationPermissionStatus> {
  const settings = await notifee.getNotificationSettings();
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNELS[kind].id);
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

/** Notifee parses the title and the body as HTML on Android. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

function buildNotification({ id, kind, title, body, target }: NotificationContent): Notification {
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: target,
    android: {
      channelId: CHANNELS[kind].id,
      smallIcon: 'ic_notification',
      color: COLORS.light.accent,
      // Without this action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function createNotifier(clock: Clock): Notifier {
  async function createTrigger(time: LocalDateTime, content: NotificationContent): Promise<void> {
    const { id, nameKey } = CHANNELS[content.kind];
    await notifee.createChannel({ id, name: i18n.t(nameKey), sound: 'default' });
    const alarmType = await selectAlarmType();
    const timestamp = toZonedInstant(time, clock.getTimeZone()).getTime();
    // Notifee throws for a past timestamp, and `time` can pass during the calls above.
    if (timestamp <= clock.getCurrentTime().getTime()) {
      return;
    }
    await notifee.createTriggerNotification(buildNotification(content), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: alarmType },
    });
  }

  return {
    getPermissionStatus,
    subscribeToPress: createPressSubscriber(),
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelTriggerNotifications(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    schedule: (time, eventCount) =>
      createTrigger(time, {
        id: getDailyReminderId(time),
        kind: 'dailyReminder',
        title: i18n.t('reminder:notificationTitle'),
        body: i18n.t('reminder:notificationBody', { eventCount }),
        target: { date: time.date },
      }),

    scheduleDeadline: ({ date, time, eventId, ...content }) =>
      createTrigger({ date, time }, { ...content, target: { eventId } }),

    async requestPermission(kind) {
      await notifee.requestPermission();
      return getPermissionStatus(kind);
    },

    // Notifee's method does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
  };
}
