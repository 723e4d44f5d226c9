import type { LocalDateTime } from '../domain/dates';
import type {
  DeadlineNotification,
  NotificationKind,
  NotificationTarget,
} from '../domain/reminder/notifications';

export interface NotificationPermissionStatus {
  /** Android reports a permission that was never requested as not granted. */
  isGranted: boolean;
  /** False where Android withholds exact alarms, so that a notification may be late. */
  canScheduleExactly: boolean;
}

/** Local notifications for the daily reminder and for checklist deadlines. */
export interface Notifier {
  /**
   * Schedules one non-repeating notification that reports `count` events. Its id is
   * `getDailyReminderId(time)`, and it replaces a pending notification with that id.
   */
  schedule(time: LocalDateTime, count: number): Promise<void>;
  /** Replaces a pending notification that has the same `id`. */
  scheduleDeadline(notification: DeadlineNotification): Promise<void>;
  /** Includes a notification whose time has passed but that is not delivered yet. */
  listPendingIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /**
   * Cancels the pending notifications. Delivered ones stay visible. On Android it resolves before it
   * has finished, and can delete a notification that is scheduled directly afterwards.
   */
  cancelAll(): Promise<void>;
  /** On Android, the user can block each `kind` separately. */
  getPermissionStatus(kind: NotificationKind): Promise<NotificationPermissionStatus>;
  requestPermission(kind: NotificationKind): Promise<NotificationPermissionStatus>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Calls `listener` with the target of each pressed notification, including one that launched
   * the app. Returns the function that unsubscribes.
   */
  subscribeToPress(listener: (target: NotificationTarget) => void): () => void;
}
