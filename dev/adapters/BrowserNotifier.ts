import { partition } from 'es-toolkit';

import { toInstant, type LocalDateTime } from '../../src/domain/dates';
import { i18n } from '../../src/i18n';
import { FakeNotifier } from '../../test/fakes/FakeNotifier';
import { browserLinkOpener } from './browserLinkOpener';

/** Polling follows a change of the system time, which a single timeout would not. */
const POLL_INTERVAL_MS = 500;

export interface DeliveredNotification {
  title: string;
  body: string;
  onPress: () => void;
}

type DeliveryListener = (notification: DeliveredNotification) => void;

function isDue({ date, time }: LocalDateTime): boolean {
  return toInstant(date, time) <= new Date();
}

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
    const [dueReminders, futureReminders] = partition(this.pendingNotifications, isDue);
    const [dueDeadlines, futureDeadlines] = partition(this.pendingDeadlines, isDue);
    this.pendingNotifications = futureReminders;
    this.pendingDeadlines = futureDeadlines;
    if (!this.permissionStatus.isGranted) {
      return;
    }
    for (const { date, count } of dueReminders) {
      this.deliveryListener?.({
        title: i18n.t('reminder:notificationTitle'),
        body: i18n.t('reminder:notificationBody', { eventCount: count }),
        onPress: () => this.pressNotification(date),
      });
    }
    for (const { title, body, eventId } of dueDeadlines) {
      this.deliveryListener?.({ title, body, onPress: () => this.pressDeadline(eventId) });
    }
  }
}
