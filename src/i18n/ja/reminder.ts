import type { Translation } from '../translation';

export const reminder: Translation<'reminder'> = {
  notificationTitle: '今日の予定',
  notificationBody: '今日は{{eventCount}}件のイベントがあります',
  channelName: '毎日のリマインダー',
};
