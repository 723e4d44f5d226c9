import type { Translation } from '../translation';

export const trips: Translation<'trips'> = {
  activityCount_other: 'アクティビティ{{count}}\u2060件',
  addActivity: 'アクティビティを追加',
  days: '旅行の日程',
  day: '{{dayNumber}}日目',
  beforeTrip: '旅行の前',
  afterTrip: '旅行の後',
  loadFailed: 'アクティビティを読み込めませんでした。',
  partOfTrip: '「{{title}}」の\u2060一\u2060部',
  existing: {
    title: '既存のイベントを追加',
    submitEmpty: 'イベントを選んでください',
    submit_other: '{{count}}件を追加',
    done_other: '「{{title}}」に{{count}}件を追加しました',
    emptyTitle: 'イベントがありません',
    emptyMessage:
      'この期間のイベントがここに表示されます。繰り返しのイベントと、旅行に含まれるものは除きます。',
  },
  listChange: {
    title: '「{{list}}」に移しますか？',
    thisEvent:
      'アクティビティは旅行と同じリストに入ります。「{{title}}」は「{{list}}」にあります。',
    events_other:
      'アクティビティは旅行と同じリストに入るため、{{count}}件が「{{list}}」に移動します。',
    confirm: '移動して追加',
  },
  field: {
    title: '含める旅行',
    loadFailed: '旅行を読み込めませんでした。',
  },
  deletion: {
    keep: 'アクティビティを残す',
    deleted_other: 'アクティビティ{{count}}件も、写真、チケット、費用と一緒に削除されます。',
    kept_other: 'アクティビティ{{count}}件は個別のイベントとして残ります。',
  },
  copy: {
    activities_other: 'アクティビティ{{count}}件も旅行と一緒にコピーされます。',
    joinsTrip:
      'この日付では、コピーしたアクティビティは「{{title}}」の一部として「{{list}}」に入ります。',
  },
  pdf: {
    sheetTitle: 'PDFを書き出す',
    wholeTrip: '旅行全体',
    heading: '旅のしおり',
    emptyDay: 'アクティビティなし',
    noRate: '{{currencies}}の為替レートは未設定です',
    total: '旅行の合計',
  },
};
