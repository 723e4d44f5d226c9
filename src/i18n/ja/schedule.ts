import type { Translation } from '../translation';

export const schedule: Translation<'schedule'> = {
  addEvent: 'イベントを追加',
  copyDay: 'この日の予定をコピー',
  ends: '終了',
  noEvents: 'イベントなし',
  moreDestinations: '{{name}} ほか{{otherCount}}か所',
  monthLoadFailed: 'イベントのある日を表示できませんでした。',
  empty: {
    went: { title: '記録はありません', message: '＋から思い出を追加できます。' },
    want: { title: '予定はありません', message: '＋から予定を追加できます。' },
  },
};
