import type { Translation } from '../translation';

export const detail: Translation<'detail'> = {
  title: 'イベント',
  notes: 'メモ',
  copy: 'コピー',
  moreActions: 'その他の操作',
  moveTo: '「{{list}}」に移す',
  openPhoto: '写真を開く（{{number}}/{{total}}）',
  dayCount_other: '{{count}}日間',
  endsNextDay: '{{times}}（翌日）',
  seeDay: 'この日の予定を見る',
  seeFirstDay: '初日の予定を見る',
  repeatsUntil: '{{date}}まで',
  repeatsWithoutEnd: '終了日なし',
  tiles: { cost: '＋支出', photo: '＋写真', checklistItem: '＋やること', attachment: '＋チケット' },
  reschedule: {
    pastMessage: '予定の日付が過ぎています',
    newDate: '日付を変更',
    chooseDate: '日付を選ぶ',
    saved: '「{{title}}」を「{{date}}」に変更しました',
  },
  summary: {
    spent: '支出',
    left: '残り{{amount}}',
    over: '{{amount}}オーバー',
    onBudget: '予算どおり',
  },
  costs: {
    title: '費用',
    columns: { budget: '予算', actual: '実費', difference: '差額' },
    total: '合計',
    rowLabel: '{{label}}、予算 {{budget}}、実費 {{actual}}、差額 {{difference}}',
    blankActuals_other: '実費が未入力の項目が{{count}}件あります。',
  },
  occurrences: {
    title: 'ほかの日程',
    showAll: '全{{total}}件の日程を見る',
    sheetTitle: 'すべての日程',
    current: 'このイベント',
    loadFailed: 'ほかの日程を読み込めませんでした。',
  },
};
