import type { Translation } from '../translation';

export const selection: Translation<'selection'> = {
  open: '選択',
  openDescription: 'まとめて移動、タグ付け、削除',
  title: '選択',
  selectedCount: '{{formattedCount}}件選択',
  selectAll: '全選択',
  deselectAll: '全解除',
  compact: { selectAll: '全選択', deselectAll: '全解除' },
  empty: { title: 'イベントがありません', action: 'リストに戻る' },
  countFailed: '選択したイベントの件数を確認できませんでした。',
  move: {
    action: '移動',
    title: 'イベントを移動',
    confirm_other: '{{formattedCount}}件を「{{list}}」に移す',
    nothingTitle: '移動できません',
    activities_other: 'アクティビティ{{formattedCount}}件も旅行と一緒に移動します。',
    loneActivities_other: 'アクティビティ{{formattedCount}}件は、単独では移動しません。',
    someday_other: '「いつか」の{{formattedCount}}件は、日付がないため移動しません。',
  },
  genre: {
    action: 'ジャンル',
    done_other: '{{formattedCount}}件を「{{name}}」に変更しました',
    unchanged: 'すでに「{{name}}」になっています',
  },
  tag: {
    action: 'タグ',
    title_other: '{{formattedCount}}件にタグを追加',
    name: 'タグ名',
    confirm: 'タグを追加',
    done_other: '{{formattedCount}}件に#{{name}}を追加',
    unchanged: 'すでに#{{name}}が付いています',
  },
  deletion: {
    title_other: '{{formattedCount}}件を削除しますか？',
    photos_other: '写真{{formattedCount}}枚を削除します。',
    attachments_other: 'チケット{{formattedCount}}枚を削除します。',
    occurrences: '繰り返しの予定は、選択した日付だけを削除します。',
    confirm_other: '{{formattedCount}}件を削除',
    done_other: '{{formattedCount}}件を削除しました',
  },
};
