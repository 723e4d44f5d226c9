import type { Translation } from '../translation';

export const schedule: Translation<'schedule'> = {
  addEvent: 'イベントを追加',
  copyDay: 'この日の予定をコピー',
  currentTime: '現在 {{time}}',
  ends: '終了',
  noEvents: 'イベントなし',
  moreDestinations: '{{name}} ほか{{otherCount}}か所',
  previousWeek: '前の週',
  nextWeek: '次の週',
  showMonth: '{{title}}、月を表示',
  showWeek: '週を表示',
  monthLoadFailed: 'イベントのある日を表示できませんでした。',
  empty: {
    went: { title: '記録はありません', message: '＋から思い出を追加できます。' },
    want: { title: '予定はありません', message: '＋から予定を追加できます。' },
  },
};
