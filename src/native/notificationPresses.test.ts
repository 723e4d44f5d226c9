import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createPressSubscriber } from './notificationPresses';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const notification = { data: { date: '2027-03-28' } };
const listener = jest.fn();

async function emitEvent(registrationName, type = EventType.PRESS) {
  const [handleEvent] = notifee[registrationName].mock.lastCall;
  await handleEvent({ type, detail: { notification } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a press from %s',
  async registrationName => {
    const subscribeToPress = createPressSubscriber();
    subscribeToPress(listener);

    await emitEvent(registrationName);

    expect(listener.mock.calls).toEqual([[{ date: '2027-03-28' }]]);
  },
);

test('ignores an event that is not a press', async () => {
  const subscribeToPress = createPressSubscriber();
  subscribeToPress(listener);

  await emitEvent('onForegroundEvent', EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers an earlier press to the first subscription only', async () => {
  const subscribeToPress = createPressSubscriber();
  await emitEvent('onBackgroundEvent');

  const unsubscribe = subscribeToPress(listener);
  unsubscribe();
  subscribeToPress(listener);

  expect(listener.mock.calls).toEqual([[{ date: '2027-03-28' }]]);
});

test('delivers the press that launched the app on Android', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const subscribeToPress = createPressSubscriber();

  const target = await new Promise(resolve => subscribeToPress(resolve));

  expect(target).toEqual({ date: '2027-03-28' });
});

test('delivers the eventId of a deadline notification', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { data: { eventId: 'e1' } } });
  const subscribeToPress = createPressSubscriber();

  const target = await new Promise(resolve => subscribeToPress(resolve));

  expect(target).toEqual({ eventId: 'e1' });
});

test('queries the initial notification only once', () => {
  const subscribeToPress = createPressSubscriber();

  subscribeToPress(listener);
  subscribeToPress(jest.fn());

  expect(notifee.getInitialNotification).toHaveBeenCalledTimes(1);
});

test('does not query the initial notification on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const subscribeToPress = createPressSubscriber();

  subscribeToPress(listener);

  expect(notifee.getInitialNotification).not.toHaveBeenCalled();
});

test('stops delivering after unsubscribing', async () => {
  const subscribeToPress = createPressSubscriber();
  const unsubscribe = subscribeToPress(listener);

  unsubscribe();
  await emitEvent('onForegroundEvent');

  expect(listener).not.toHaveBeenCalled();
});
