import './NotificationBanner.css';

import { useEffect, useState } from 'react';

import iconUrl from '../../assets/icon.svg';
import type { BrowserNotifier, DeliveredNotification } from './BrowserNotifier';

export interface NotificationBannerProps {
  notifier: BrowserNotifier;
}

/** The system's notification banner. It stays until it is pressed or dismissed. */
export function NotificationBanner({ notifier }: NotificationBannerProps) {
  const [notification, setNotification] = useState<DeliveredNotification | null>(null);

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
          notification.onPress();
        }}
      >
        <img alt="" src={iconUrl} width={38} height={38} />
        <strong>{notification.title}</strong>
        <span>{notification.body}</span>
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
