import type { LocalDate, LocalDateTime } from '../domain/dates';

export interface NotificationPermissionStatus {
  /** Android reports a permission that was never requested as not granted. */
  isGranted: boolean;
  /** False where Android withholds exact alarms, so that a notification may be late. */
  canScheduleExactly: boolean;
}

/** Local notifications for the daily reminder. */
export interface Notifier {
  /** Schedules one non-repeating notification that reports `count` events. */
  schedule(time: LocalDateTime, count: number): Promise<void>;
  /** Cancels the pending notifications. Delivered ones stay visible. */
  cancelAll(): Promise<void>;
  getPermissionStatus(): Promise<NotificationPermissionStatus>;
  requestPermission(): Promise<NotificationPermissionStatus>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Calls `listener` with the date of each pressed notification, including one that launched the
   * app. Returns the function that unsubscribes.
   */
  subscribeToPress(listener: (date: LocalDate) => void): () => void;
}
