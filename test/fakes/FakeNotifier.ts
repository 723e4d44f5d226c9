import { sortBy, uniqBy } from 'es-toolkit';

import type { LocalDate, LocalDateTime } from '../../src/domain/dates';
import {
  getDailyReminderId,
  type DeadlineNotification,
  type NotificationTarget,
} from '../../src/domain/reminder/notifications';
import type { NotificationPermissionStatus, Notifier } from '../../src/interfaces/Notifier';

export interface PendingNotification extends LocalDateTime {
  count: number;
}

/** Records notifications instead of delivering them. */
export class FakeNotifier implements Notifier {
  /** The daily reminders, nearest first. */
  pendingNotifications: PendingNotification[] = [];
  /** Nearest first. */
  pendingDeadlines: DeadlineNotification[] = [];
  permissionStatus: NotificationPermissionStatus = { isGranted: true, canScheduleExactly: true };
  /** Whether the user accepts the prompt while the permission is not granted. */
  grantsPermissionOnRequest = false;
  permissionRequestCount = 0;
  readonly openedSettings: ('notifications' | 'exactAlarms')[] = [];
  private readonly pressListeners = new Set<(target: NotificationTarget) => void>();

  async schedule(time: LocalDateTime, count: number): Promise<void> {
    const notifications = [{ ...time, count }, ...this.pendingNotifications];
    this.pendingNotifications = sortBy(uniqBy(notifications, getDailyReminderId), ['date', 'time']);
  }

  async scheduleDeadline(notification: DeadlineNotification): Promise<void> {
    const notifications = uniqBy([notification, ...this.pendingDeadlines], ({ id }) => id);
    this.pendingDeadlines = sortBy(notifications, ['date', 'time']);
  }

  async listPendingIds(): Promise<string[]> {
    return [
      ...this.pendingNotifications.map(getDailyReminderId),
      ...this.pendingDeadlines.map(({ id }) => id),
    ];
  }

  async cancel(id: string): Promise<void> {
    this.pendingNotifications = this.pendingNotifications.filter(
      notification => getDailyReminderId(notification) !== id,
    );
    this.pendingDeadlines = this.pendingDeadlines.filter(notification => notification.id !== id);
  }

  async cancelAll(): Promise<void> {
    this.pendingNotifications = [];
    this.pendingDeadlines = [];
  }

  async getPermissionStatus(): Promise<NotificationPermissionStatus> {
    return { ...this.permissionStatus };
  }

  async requestPermission(): Promise<NotificationPermissionStatus> {
    this.permissionRequestCount += 1;
    if (this.grantsPermissionOnRequest) {
      this.permissionStatus = { ...this.permissionStatus, isGranted: true };
    }
    return this.getPermissionStatus();
  }

  async openNotificationSettings(): Promise<void> {
    this.openedSettings.push('notifications');
  }

  async openExactAlarmSettings(): Promise<void> {
    this.openedSettings.push('exactAlarms');
  }

  subscribeToPress(listener: (target: NotificationTarget) => void): () => void {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  pressNotification(date: LocalDate): void {
    this.pressListeners.forEach(listener => listener({ date }));
  }

  pressDeadline(eventId: string): void {
    this.pressListeners.forEach(listener => listener({ eventId }));
  }
}
