import type { Translation } from '../translation';

export const home: Translation<'home'> = {
  addEvent: 'イベントを追加',
  header: {
    todayCount: '{{date}} · {{eventCount}}件',
    openToday: '{{summary}}、今日の予定を開く',
    calendar: 'カレンダー',
    insights: 'ふりかえり',
    settings: '設定',
  },
  search: { label: 'イベントを検索', placeholder: 'イベントや#タグを検索', allLists: 'すべて' },
  sort: {
    title: '並び順',
    chip: { date: '日付順', custom: 'カスタム' },
    chipLabel: '並び順：{{mode}}',
    date: '日付順にする',
    dateDescription: { went: '新しい順', want: '近い順' },
    custom: 'カスタム順',
    customDescription: 'イベントを長押ししてドラッグ',
  },
  tags: {
    chip: 'タグ',
    title: 'タグで絞り込む',
    search: 'タグを検索',
    rule: '選んだタグがすべて付いたイベントを表示します。',
    clear: 'クリア',
    add: '#{{name}}で絞り込む',
    remove: '#{{name}}の絞り込みを解除',
    emptyTitle: 'タグはまだありません',
    emptyMessage: 'イベントに「ライブ」「家族」などのタグを付けると、ここで絞り込めます。',
  },
  card: {
    inDays: 'あと{{dayCount}}日',
    repeats: '繰り返し',
    overBudget: '予算オーバー',
  },
  past: {
    message: '終了済み。「行った」へ？',
    move: '移す',
    moveLabel: '{{title}}を「行った」に移す',
    moved: '「行った」に移しました',
  },
  reorder: {
    switchedToCustom: 'カスタム順になりました',
    movedAbove: '{{title}}の上に移動しました',
    movedBelow: '{{title}}の下に移動しました',
    failed: '並び順を保存できませんでした。端末の空き容量を確認してください。',
    restriction: {
      search: '検索中は並べ替えできません',
      filter: '絞り込み中は並べ替えできません',
      allLists: '並べ替えるには「すべて」をオフにしてください',
    },
  },
  gestureHint: 'ダブルタップで編集、長押しで並べ替えができます。',
  onThisDay: {
    title: 'この日の思い出',
    dismiss: '今日は「この日の思い出」を表示しない',
    showMore: 'ほか{{hiddenCount}}件を表示',
    yearsAgo_other: '{{count}}年前',
  },
  position: { showPrevious: '前のイベントを表示', backToTop: '先頭に戻る' },
  empty: {
    title: 'イベントはまだありません\n＋をタップして追加',
    message: {
      went: 'ライブ、旅行、カフェ。写真と使ったお金をまとめて残せます。',
      want: '観たい公演や行きたい場所。予定と予算を立てておけます。',
    },
    showOtherList: '「{{list}}」のイベントを見る',
  },
  noMatch: {
    title: '見つかりませんでした',
    inList: '「{{list}}」にはありません。もう一方のリストにあるかもしれません。',
    inAllLists: '言葉を変えるか、絞り込みを減らしてください。先頭に#を付けるとタグを検索できます。',
    searchAllLists: '両方のリストを検索',
    clear: '条件をクリア',
  },
  loadMoreFailed: 'リストの続きを読み込めませんでした。',
};
