export const reminder = {
  notificationTitle: 'Today’s schedule',
  notificationBody: 'You have {{eventCount}} event(s) today',
  channelName: 'Daily reminder',
} as const;
