import { partition } from 'es-toolkit';

import { toInstant } from '../../src/domain/dates';
import { FakeNotifier, type PendingNotification } from '../../test/fakes/FakeNotifier';
import { browserLinkOpener } from './browserLinkOpener';

/** Polling follows a change of the system time, which a single timeout would not. */
const POLL_INTERVAL_MS = 500;

type DeliveryListener = (notification: PendingNotification) => void;

/** Delivers pending notifications to `NotificationBanner` while the page is open. */
export class BrowserNotifier extends FakeNotifier {
  private deliveryListener: DeliveryListener | null = null;

  constructor(isGranted: boolean) {
    super();
    this.permissionStatus = { isGranted, canScheduleExactly: true };
  }

  override openNotificationSettings(): Promise<void> {
    return browserLinkOpener.openAppSettings();
  }

  subscribeToDelivery(listener: DeliveryListener): () => void {
    this.deliveryListener = listener;
    const intervalId = setInterval(() => this.deliverDueNotifications(), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }

  private deliverDueNotifications(): void {
    const [dueNotifications, futureNotifications] = partition(
      this.pendingNotifications,
      ({ date, time }) => toInstant(date, time) <= new Date(),
    );
    this.pendingNotifications = futureNotifications;
    if (this.permissionStatus.isGranted) {
      dueNotifications.forEach(notification => this.deliveryListener?.(notification));
    }
  }
}
