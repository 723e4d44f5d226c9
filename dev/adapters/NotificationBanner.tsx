import './NotificationBanner.css';

import { useEffect, useState } from 'react';

import { i18n } from '../../src/i18n';
import type { PendingNotification } from '../../test/fakes/FakeNotifier';
import iconUrl from '../../assets/icon.svg';
import type { BrowserNotifier } from './BrowserNotifier';

export interface NotificationBannerProps {
  notifier: BrowserNotifier;
}

/** The system's notification banner. It stays until it is pressed or dismissed. */
export function NotificationBanner({ notifier }: NotificationBannerProps) {
  const [notification, setNotification] = useState<PendingNotification | null>(null);

  useEffect(() => notifier.subscribeToDelivery(setNotification), [notifier]);

  if (!notification) {
    return null;
  }

  return (
    <div className="notification" role="alert" data-testid="notification">
      <button
        className="notification-content"
        onClick={() => {
          setNotification(null);
          notifier.pressNotification(notification.date);
        }}
      >
        <img alt="" src={iconUrl} width={38} height={38} />
        <strong>{i18n.t('reminder:notificationTitle')}</strong>
        <span>{i18n.t('reminder:notificationBody', { eventCount: notification.count })}</span>
      </button>
      <button
        className="notification-dismiss"
        aria-label="Dismiss notification"
        onClick={() => setNotification(null)}
      >
        ×
      </button>
    </div>
  );
}
