import type { Translation } from '../translation';

export const reminder: Translation<'reminder'> = {
  notificationTitle: '今日の予定',
  notificationBody: '今日は{{eventCount}}件のイベントがあります',
  channelName: '毎日のリマインダー',
  section: 'リマインダー',
  switch: '毎日のリマインダー',
  timeTitle: '通知する時刻',
  explanation: 'その日のイベント数をお知らせします。イベントのない日は通知しません。',
  permissionGranted: '通知は許可されています',
  permissionMissing: '通知はまだ許可されていません',
  permissionDenied: 'Wendの通知が許可されていないため、リマインダーをオフにしました。',
  openSystemSettings: '端末の設定を開く',
  inexactAlarmWarning: '通知が最大1時間遅れることがあります。',
  allowExactAlarms: 'アラームとリマインダーを許可',
  scheduleFailed: 'リマインダーを設定できませんでした。',
};
