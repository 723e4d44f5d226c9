import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { i18n } from '../i18n';
import { createNotifier } from './notifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const REMINDER_TIME = { date: '2027-03-28', time: '08:00' };
const notifier = createNotifier({
  getCurrentTime: () => new Date('2027-03-01T08:00+01:00'),
  getTimeZone: () => 'Europe/Berlin',
});

function mockSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

async function scheduleReminder() {
  await notifier.schedule(REMINDER_TIME, 2);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(async () => {
  jest.clearAllMocks();
  mockSettings();
  await i18n.changeLanguage('en');
});

describe('schedule', () => {
  test.each([
    ['en', 'You have 2 event(s) today'],
    ['ja', '今日は2件のイベントがあります'],
  ])('reports the event count in language %s', async (language, expectedBody) => {
    await i18n.changeLanguage(language);

    const { notification } = await scheduleReminder();

    expect(notification.body).toBe(expectedBody);
  });

  test('identifies the notification by its date and time', async () => {
    const { notification } = await scheduleReminder();

    expect(notification).toMatchObject({
      id: 'reminder-2027-03-28T08:00',
      data: { date: '2027-03-28' },
    });
  });

  test('creates the channel that the notification uses', async () => {
    const { notification } = await scheduleReminder();

    expect(notifee.createChannel.mock.lastCall).toMatchObject([
      { id: 'daily-reminder', name: 'Daily reminder' },
    ]);
    expect(notification.android.channelId).toBe('daily-reminder');
  });

  test('opens the app when pressed on Android', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.android.pressAction).toEqual({ id: 'default' });
  });

  test('sets one exact trigger at the local time on a daylight-saving day', async () => {
    const { trigger } = await scheduleReminder();

    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse('2027-03-28T06:00:00Z'),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('falls back to an inexact alarm without the exact-alarm permission', async () => {
    mockSettings({ alarm: AndroidNotificationSetting.DISABLED });

    const { trigger } = await scheduleReminder();

    expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  });

  test('skips a time that is not in the future', async () => {
    await notifier.schedule({ date: '2027-03-01', time: '08:00' }, 2);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('scheduleDeadline', () => {
  async function scheduleDeadline() {
    const content = { id: 'deadline-1', title: 'Pay <VIP>', body: 'R&B night', eventId: 'e1' };
    await notifier.scheduleDeadline({ kind: 'deadline', ...REMINDER_TIME, ...content });
    return notifee.createTriggerNotification.mock.lastCall[0];
  }

  test('uses its own channel', async () => {
    expect((await scheduleDeadline()).android.channelId).toBe('deadline');
  });

  test('has the event as its press target', async () => {
    expect((await scheduleDeadline()).data).toEqual({ eventId: 'e1' });
  });

  test.each([
    ['android', { title: 'Pay &lt;VIP&gt;', body: 'R&amp;B night' }],
    ['ios', { title: 'Pay <VIP>', body: 'R&B night' }],
  ])('encodes the text so that %s shows it literally', async (platform, expectedTexts) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(await scheduleDeadline()).toMatchObject(expectedTexts);
  });
});

test('lists the ids of the pending notifications', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['reminder-2027-03-28T08:00']);

  expect(await notifier.listPendingIds()).toEqual(['reminder-2027-03-28T08:00']);
});

test('cancels one pending notification by its id', async () => {
  await notifier.cancel('reminder-2027-03-28T08:00');

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('reminder-2027-03-28T08:00');
});

test('cancels pending notifications but not delivered ones', async () => {
  await notifier.cancelAll();

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith();
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('maps status %s to isGranted %s', async (status, isGranted) => {
    mockSettings({ authorizationStatus: AuthorizationStatus[status] });

    await expect(notifier.getPermissionStatus('dailyReminder')).resolves.toMatchObject({
      isGranted,
    });
  });

  test('is not granted while the channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    await expect(notifier.getPermissionStatus('dailyReminder')).resolves.toMatchObject({
      isGranted: false,
    });
  });

  test('is granted for deadlines while only the reminder channel is blocked', async () => {
    notifee.isChannelBlocked.mockImplementationOnce(async id => id === 'daily-reminder');

    await expect(notifier.getPermissionStatus('deadline')).resolves.toMatchObject({
      isGranted: true,
    });
  });

  test('reports a missing exact-alarm permission', async () => {
    mockSettings({ alarm: AndroidNotificationSetting.DISABLED });

    await expect(notifier.getPermissionStatus('dailyReminder')).resolves.toMatchObject({
      canScheduleExactly: false,
    });
  });

  test('reports the status that follows the prompt', async () => {
    mockSettings({ authorizationStatus: AuthorizationStatus.DENIED });
    notifee.requestPermission.mockImplementationOnce(() => {
      mockSettings({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
    });

    await expect(notifier.requestPermission('dailyReminder')).resolves.toMatchObject({
      isGranted: true,
    });
  });

  test.each([
    ['ios', Linking.openSettings],
    ['android', notifee.openNotificationSettings],
  ])('opens the system settings on %s', async (platform, expectedFunction) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await notifier.openNotificationSettings();

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });
});
