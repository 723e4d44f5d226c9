import type { NotificationTarget } from '../domain/reminder/notifications';

export function getNotificationRoute(target: NotificationTarget) {
  return { name: 'eventId' in target ? 'EventDetail' : 'DaySchedule', params: target };
}
