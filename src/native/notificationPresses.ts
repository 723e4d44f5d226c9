import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import * as z from 'zod';

import type { NotificationTarget } from '../domain/reminder/notifications';
import type { Notifier } from '../interfaces/Notifier';
import { reportError } from './reportError';

const targetSchema = z.union([z.object({ date: z.string() }), z.object({ eventId: z.string() })]);

/**
 * Registers Notifee's event handlers, so it must run while the entry file is evaluated. A press
 * that arrives before the app has subscribed is kept for the next subscriber.
 */
export function createPressSubscriber(): Notifier['subscribeToPress'] {
  const listeners = new Set<(target: NotificationTarget) => void>();
  let pendingTarget: NotificationTarget | null = null;
  let isFirstSubscription = true;

  function dispatchPress(notification: Notification | undefined): void {
    const { data: target } = targetSchema.safeParse(notification?.data);
    if (!target) {
      return;
    }
    if (listeners.size === 0) {
      pendingTarget = target;
    }
    for (const listener of listeners) {
      listener(target);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      dispatchPress(detail.notification);
    }
  }

  async function dispatchInitialPress(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification();
    dispatchPress(initialNotification?.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => {
    handleEvent(event);
  });

  return function subscribeToPress(listener) {
    listeners.add(listener);
    if (pendingTarget !== null) {
      listener(pendingTarget);
      pendingTarget = null;
    } else if (isFirstSubscription && Platform.OS === 'android') {
      // iOS reports the press that launched the app as an event, so only Android needs the query.
      dispatchInitialPress().catch(reportError);
    }
    isFirstSubscription = false;
    return () => {
      listeners.delete(listener);
    };
  };
}
